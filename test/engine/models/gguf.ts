import { appendFileSync, writeFileSync } from 'node:fs';

const VERSION = 3;
const ALIGNMENT_BYTES = 32;
const VALUE_TYPES = { u32: 4, i32: 5, f32: 6, bool: 7, string: 8, array: 9 };
const TENSOR_TYPES = { f32: 0, q8: 8 };

type Scalar = string | number | boolean;
type ScalarType = Exclude<keyof typeof VALUE_TYPES, 'array'>;

/** A bare number is written as u32; another type, and an array, names its type. */
export type Metadata = Record<
  string,
  Scalar | { type: ScalarType; value: Scalar | Scalar[] }
>;

export interface Tensor {
  name: string;
  shape: number[];
  type: keyof typeof TENSOR_TYPES;
  data: Uint8Array;
}

function encodeU32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeU64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeScalar(type: ScalarType, value: Scalar): Buffer {
  switch (type) {
    case 'string': {
      const bytes = Buffer.from(String(value));
      return Buffer.concat([encodeU64(bytes.length), bytes]);
    }
    case 'bool':
      return Buffer.of(Number(value));
    case 'f32':
      return Buffer.from(Float32Array.of(Number(value)).buffer);
    default:
      return encodeU32(Number(value));
  }
}

function inferType(value: Scalar): ScalarType {
  if (typeof value === 'string') {
    return 'string';
  }
  return typeof value === 'boolean' ? 'bool' : 'u32';
}

function encodeValue(entry: Metadata[string]): Buffer[] {
  const { type, value } =
    typeof entry === 'object'
      ? entry
      : { type: inferType(entry), value: entry };
  if (!Array.isArray(value)) {
    return [encodeU32(VALUE_TYPES[type]), encodeScalar(type, value)];
  }
  return [
    encodeU32(VALUE_TYPES.array),
    encodeU32(VALUE_TYPES[type]),
    encodeU64(value.length),
    Buffer.concat(value.map(item => encodeScalar(type, item))),
  ];
}

function alignLength(length: number): number {
  return Math.ceil(length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function encodeHeader(metadata: Metadata, tensors: Tensor[]): Buffer {
  const parts = [
    Buffer.from('GGUF'),
    encodeU32(VERSION),
    encodeU64(tensors.length),
    encodeU64(Object.keys(metadata).length),
  ];
  for (const [key, value] of Object.entries(metadata)) {
    parts.push(encodeScalar('string', key), ...encodeValue(value));
  }
  let offset = 0;
  for (const { name, shape, type, data } of tensors) {
    parts.push(
      encodeScalar('string', name),
      encodeU32(shape.length),
      ...shape.map(encodeU64),
      encodeU32(TENSOR_TYPES[type]),
      encodeU64(offset),
    );
    offset += alignLength(data.length);
  }
  return Buffer.concat(parts);
}

export interface GgufFile {
  metadata: Metadata;
  tensors: Tensor[];
}

export function writeGguf(path: string, { metadata, tensors }: GgufFile): void {
  writeFileSync(path, '');
  const header = encodeHeader(metadata, tensors);
  for (const data of [header, ...tensors.map(tensor => tensor.data)]) {
    appendFileSync(path, Buffer.concat([data], alignLength(data.length)));
  }
}

export function prefixKeys(prefix: string, metadata: Metadata): Metadata {
  return Object.fromEntries(
    Object.entries(metadata).map(([key, value]) => [`${prefix}.${key}`, value]),
  );
}
