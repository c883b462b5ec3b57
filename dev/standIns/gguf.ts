import { Buffer } from 'buffer';

export type GgufMetadata = Record<string, string | number | boolean>;

const MAGIC = 'GGUF';
const VALUE_TYPES = { uint32: 4, boolean: 7, string: 8 };

function encodeInteger(value: number, byteCount: 4 | 8): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUInt32LE(value, 0);
  return bytes;
}

function encodeString(text: string): Buffer[] {
  return [encodeInteger(Buffer.byteLength(text), 8), Buffer.from(text)];
}

function encodeValue(value: GgufMetadata[string]): Buffer[] {
  switch (typeof value) {
    case 'string':
      return [encodeInteger(VALUE_TYPES.string, 4), ...encodeString(value)];
    case 'number':
      return [encodeInteger(VALUE_TYPES.uint32, 4), encodeInteger(value, 4)];
    case 'boolean':
      return [
        encodeInteger(VALUE_TYPES.boolean, 4),
        Buffer.from([Number(value)]),
      ];
  }
}

/** A valid GGUF file with `metadata` and no tensors. */
export function createGgufBytes(
  metadata: GgufMetadata,
  version = 3,
): Uint8Array {
  const entries = Object.entries(metadata);
  return Uint8Array.from(
    Buffer.concat([
      Buffer.from(MAGIC),
      encodeInteger(version, 4),
      encodeInteger(0, 8),
      encodeInteger(entries.length, 8),
      ...entries.flatMap(([key, value]) => [
        ...encodeString(key),
        ...encodeValue(value),
      ]),
    ]),
  );
}

/** Reads what `createGgufBytes` writes, as llama.rn reports it: every value is a string. */
export function readGgufHeader(bytes: Uint8Array): Record<string, string> {
  let offset = 0;

  function readBytes(byteCount: number): Buffer {
    offset += byteCount;
    if (offset > bytes.length) {
      throw new Error(`Truncated GGUF header: length=${bytes.length}`);
    }
    return Buffer.from(bytes.subarray(offset - byteCount, offset));
  }

  function readInteger(byteCount: 4 | 8): number {
    return readBytes(byteCount).readUInt32LE(0);
  }

  function readValue(valueType: number): string {
    if (valueType === VALUE_TYPES.string) {
      return readBytes(readInteger(8)).toString();
    }
    return String(
      valueType === VALUE_TYPES.boolean
        ? readBytes(1)[0] === 1
        : readInteger(4),
    );
  }

  if (readBytes(4).toString() !== MAGIC) {
    throw new Error(`Expected magic=${MAGIC}`);
  }
  const header: Record<string, string> = { version: String(readInteger(4)) };
  readInteger(8); // Tensor count.
  for (
    let remainingCount = readInteger(8);
    remainingCount > 0;
    remainingCount -= 1
  ) {
    const key = readValue(VALUE_TYPES.string);
    header[key] = readValue(readInteger(4));
  }
  return header;
}
