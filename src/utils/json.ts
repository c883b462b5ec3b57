import type { ZodType } from 'zod';

/** Undefined when `json` is malformed or fails `schema`. */
export function parseJson<Value>(
  json: string,
  schema: ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
