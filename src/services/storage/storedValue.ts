import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../../types/platform';
import { parseJson } from '../../utils/json';

export interface StoredValue<Value> {
  /** Undefined when the key is missing or its content fails the schema. */
  read(): Value | undefined;
  write(value: Value): void;
  remove(): void;
}

/** Copies invalid content to the first free `invalid/<n>/<key>`, so that a write cannot destroy it. */
function preserveInvalidContent(
  storage: KeyValueStorage,
  key: string,
  content: string,
): void {
  let copyIndex = 0;
  while (storage.getString(`invalid/${copyIndex}/${key}`) !== undefined) {
    copyIndex += 1;
  }
  storage.setString(`invalid/${copyIndex}/${key}`, content);
}

/** One JSON record under one key, validated on every read. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  return {
    read() {
      const content = storage.getString(key);
      return content === undefined ? undefined : parseJson(content, schema);
    },
    write(value) {
      const content = storage.getString(key);
      if (content !== undefined && parseJson(content, schema) === undefined) {
        preserveInvalidContent(storage, key, content);
      }
      storage.setString(key, JSON.stringify(value));
    },
    remove: () => storage.remove(key),
  };
}
