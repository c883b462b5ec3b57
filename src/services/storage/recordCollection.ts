import { z, type ZodType } from 'zod';
import type { KeyValueStorage } from '../../types/platform';
import { createStoredValue, type StoredValue } from './storedValue';

export interface RecordCollection<Item> {
  /** In insertion order. Includes the ids of invalid records, whose files must be kept. */
  getIds(): string[];
  /** Undefined for a missing or invalid record. */
  read(id: string): Item | undefined;
  /** The valid records among `ids`, or in the whole collection. */
  readMany(ids?: string[]): Item[];
  save(item: Item): void;
  /** Makes `id` the last in the order. */
  moveToEnd(id: string): void;
  remove(...ids: string[]): void;
}

// One predicate costs far less than a schema per element on a long index.
const indexSchema = z.custom<string[]>(
  value => Array.isArray(value) && value.every(id => typeof id === 'string'),
);

/** Stores each record under `<name>/<id>` and their order under `index/<name>`. Reads nothing until asked. */
export function createRecordCollection<Item extends { id: string }>(
  storage: KeyValueStorage,
  name: string,
  schema: ZodType<Item>,
): RecordCollection<Item> {
  const keyPrefix = `${name}/`;
  const indexKey = `index/${name}`;
  const index = createStoredValue(storage, indexKey, indexSchema);

  function getRecord(id: string): StoredValue<Item> {
    return createStoredValue(storage, keyPrefix + id, schema);
  }

  function scanIds(): string[] {
    const keys = storage.getAllKeys().filter(key => key.startsWith(keyPrefix));
    return keys.map(key => key.slice(keyPrefix.length)).sort();
  }

  function getIds(): string[] {
    return storage.getString(indexKey) === undefined
      ? []
      : (index.read() ?? scanIds());
  }

  function moveToEnd(id: string): void {
    const ids = getIds();
    if (ids.at(-1) !== id) {
      index.write([...ids.filter(otherId => otherId !== id), id]);
    }
  }

  return {
    getIds,
    moveToEnd,
    read: id => getRecord(id).read(),
    readMany: (ids = getIds()) => ids.flatMap(id => getRecord(id).read() ?? []),
    save(item) {
      // The index is written first: an id without a record is skipped, while a record without an id is lost.
      if (storage.getString(keyPrefix + item.id) === undefined) {
        moveToEnd(item.id);
      }
      getRecord(item.id).write(item);
    },
    remove(...ids) {
      if (ids.length === 0) {
        return;
      }
      const removedIds = new Set(ids);
      const remainingIds = getIds().filter(id => !removedIds.has(id));
      ids.forEach(id => getRecord(id).remove());
      if (remainingIds.length === 0) {
        index.remove();
        return;
      }
      try {
        index.write(remainingIds);
      } catch {
        // An id without a record is skipped, and on a full disk the caller must go on to delete the files.
      }
    },
  };
}
