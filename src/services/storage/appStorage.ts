import { DIRECTORIES } from '../../config/directories';
import type { KeyValueStorage } from '../../types/platform';
import type { AppServices } from '../../types/services';
import { toAppError } from '../../utils/appError';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

/**
 * Records the schema version of a fresh install, and returns a view of
 * `storage` that ignores writes after `closeSignal` aborts. Work that ends late
 * then cannot bring back deleted data.
 */
export function openAppStorage(
  storage: KeyValueStorage,
  closeSignal: AbortSignal,
): KeyValueStorage {
  if (storage.getString(SCHEMA_VERSION_KEY) === undefined) {
    storage.setString(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  }

  function applyChange(change: () => void): void {
    try {
      if (!closeSignal.aborted) {
        change();
      }
    } catch (cause) {
      throw toAppError(cause, 'saveFailed');
    }
  }

  return {
    getString: key => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    setString: (key, value) => applyChange(() => storage.setString(key, value)),
    remove: key => applyChange(() => storage.remove(key)),
    clear: () => applyChange(() => storage.clear()),
  };
}

export async function deleteStoredData({
  storage,
  fileSystem,
}: AppServices): Promise<void> {
  storage.clear();
  await Promise.all(
    Object.values(DIRECTORIES).map(directory => fileSystem.remove(directory)),
  );
}
