import type { KeyValueStorage } from '../../src/types/platform';

export interface MemoryStorage extends KeyValueStorage {
  /** While true, `setString` throws, as on a full disk. */
  isWriteFailing: boolean;
  /** A copy, in the form that `createMemoryStorage` takes. */
  getEntries(): Record<string, string>;
}

export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const storage: MemoryStorage = {
    isWriteFailing: false,
    getEntries: () => Object.fromEntries(entries),
    getString: key => entries.get(key),
    setString(key, value) {
      if (storage.isWriteFailing) {
        throw new Error(`ENOSPC: cannot write key=${key}`);
      }
      entries.set(key, value);
    },
    remove: key => void entries.delete(key),
    getAllKeys: () => [...entries.keys()],
    clear: () => entries.clear(),
  };
  return storage;
}
