import type { Tensor } from './gguf';

const Q8_BLOCK_LENGTH = 32;
const Q8_BLOCK_BYTES = 34;
/** Scales of a Q8_0 block as float16 bits: 2^-11 and 2^-18. */
const Q8_SCALES = { normal: 0x1000, attenuated: 0x0040 };

type Shape = [rowLength: number, ...rest: number[]];

export interface TensorBuilder {
  tensors: Tensor[];
  addValues(name: string, shape: Shape, values: Float32Array): void;
  addConstant(name: string, shape: Shape, value?: number): void;
  /** Float32. Returns the values, which the caller may change. */
  addRandom(name: string, shape: Shape, scale?: number): Float32Array;
  /** Q8_0. An attenuated row is 128 times smaller than the others. */
  addQuantized(
    name: string,
    shape: Shape,
    isRowAttenuated?: (rowIndex: number) => boolean,
  ): void;
}

/** Xorshift32, uniform from -1 to 1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
}

function countElements(shape: Shape): number {
  return shape.reduce((product, size) => product * size);
}

export function createTensorBuilder(seed: number): TensorBuilder {
  const getRandom = createRandom(seed);
  const tensors: Tensor[] = [];

  function addValues(name: string, shape: Shape, values: Float32Array): void {
    const data = new Uint8Array(values.buffer);
    tensors.push({ name, shape, type: 'f32', data });
  }

  return {
    tensors,
    addValues,
    addConstant(name, shape, value = 1) {
      addValues(
        name,
        shape,
        new Float32Array(countElements(shape)).fill(value),
      );
    },
    addRandom(name, shape, scale = Math.sqrt(3 / shape[0])) {
      const values = new Float32Array(countElements(shape)).map(
        () => getRandom() * scale,
      );
      addValues(name, shape, values);
      return values;
    },
    addQuantized(name, shape, isRowAttenuated = () => false) {
      const blockCount = countElements(shape) / Q8_BLOCK_LENGTH;
      const data = Buffer.alloc(blockCount * Q8_BLOCK_BYTES);
      for (let block = 0; block < blockCount; block++) {
        const start = block * Q8_BLOCK_BYTES;
        const rowIndex = Math.floor((block * Q8_BLOCK_LENGTH) / shape[0]);
        const scale = isRowAttenuated(rowIndex) ? 'attenuated' : 'normal';
        data.writeUInt16LE(Q8_SCALES[scale], start);
        for (let index = 2; index < Q8_BLOCK_BYTES; index++) {
          data[start + index] = getRandom() * 127;
        }
      }
      tensors.push({ name, shape, type: 'q8', data });
    },
  };
}
