import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyMove, createEmptyGarden } from '../services/garden/gardenRules';
import {
  describeGarden,
  GARDEN_VOCABULARY,
} from '../services/garden/gardenVocabulary';
import { createStoredValue } from '../services/storage/storedValue';
import {
  gardenStateSchema,
  type GardenMove,
  type GardenState,
  type GardenStep,
} from '../types/garden';
import { getTimestamp } from '../utils/timestamp';
import { createCommandLog, type CommandLogState } from './commandLog';
import { reportFailure } from './reportFailure';
import type { StoreContext } from './storeContext';

export interface GardenStoreState extends CommandLogState<GardenStep> {
  garden: GardenState;
  /** Empties the plots, the score and the log. */
  resetGarden(): void;
}

export function createGardenStore(
  context: StoreContext,
): StoreApi<GardenStoreState> {
  const { storage, clock } = context.services;
  const storedGarden = createStoredValue(storage, 'garden', gardenStateSchema);

  return createStore<GardenStoreState>((set, get, store) => {
    function saveGarden(garden: GardenState): void {
      storedGarden.write(garden);
      set({ garden });
    }

    /** Saves once, so that a command applies in full or not at all. */
    function applyMoves(moves: GardenMove[]): GardenStep[] {
      let garden = { ...get().garden, updatedAt: getTimestamp(clock) };
      const steps = moves.map(move => {
        const step = applyMove(garden, move);
        garden = step.garden;
        return step;
      });
      saveGarden(garden);
      return steps;
    }

    return {
      garden: storedGarden.read() ?? createEmptyGarden(getTimestamp(clock)),
      ...createCommandLog(context, store, {
        vocabulary: GARDEN_VOCABULARY,
        describeState: () => describeGarden(get().garden),
        applyCalls: applyMoves,
      }),
      resetGarden() {
        reportFailure(context.notices, () => {
          saveGarden(createEmptyGarden(getTimestamp(clock)));
          get().clearEntries();
        });
      },
    };
  });
}
