import { z } from 'zod';
import type { KeyValueStorage } from '../../types/platform';
import { engineOverridesSchema } from '../../types/settings';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

const interruptedLoadSchema = z.object({
  modelId: z.string(),
  settings: engineOverridesSchema.required(),
});
export type InterruptedLoad = z.infer<typeof interruptedLoadSchema>;

/** Exists only while a native load runs, so finding it at launch means that the load killed the process. */
export function createLoadMarker(
  storage: KeyValueStorage,
): StoredValue<InterruptedLoad> {
  return createStoredValue(storage, 'loadMarker', interruptedLoadSchema);
}

export async function runWithLoadMarker<Result>(
  storage: KeyValueStorage,
  load: InterruptedLoad,
  nativeLoad: () => Promise<Result>,
): Promise<Result> {
  const loadMarker = createLoadMarker(storage);
  try {
    loadMarker.write(load);
  } catch {
    // The marker only explains a crash, so a full disk must not prevent the load.
  }
  return nativeLoad().finally(loadMarker.remove);
}
