import { createStoredValue } from '../../src/services/storage/storedValue';
import { gardenStateSchema } from '../../src/types/garden';
import type { AppServices } from '../../src/types/services';
import { getTimestamp } from '../../src/utils/timestamp';

export function seedGarden({ storage, clock }: AppServices): void {
  createStoredValue(storage, 'garden', gardenStateSchema).write({
    plots: [
      { plant: 'sunflower', stage: 3, watered: false },
      { plant: 'rose', stage: 3, watered: false },
      { plant: 'lavender', stage: 3, watered: false },
      { plant: 'strawberry', stage: 1, watered: true },
      { plant: 'tulip', stage: 2, watered: true },
      { plant: 'pumpkin', stage: 0, watered: false },
      { plant: 'carrot', stage: 0, watered: false },
      { stage: 0, watered: false },
      { stage: 0, watered: false },
    ],
    harvestScore: 12,
    harvestTally: [
      { plant: 'sunflower', count: 6 },
      { plant: 'daisy', count: 3 },
      { plant: 'carrot', count: 3 },
    ],
    lastPlotNumbers: [7],
    updatedAt: getTimestamp(clock),
  });
}
