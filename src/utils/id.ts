import { customAlphabet } from 'nanoid/non-secure';

const createRandomSuffix = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  6,
);
const SEQUENCE_MODULUS = 36 ** 4;
let sequence = 0;

/** A unique id that is safe in a file name and sorts by creation order. */
export function createId(timeMs: number): string {
  sequence = (sequence + 1) % SEQUENCE_MODULUS;
  const timePart = Math.floor(timeMs).toString(36).padStart(9, '0');
  return (
    timePart + sequence.toString(36).padStart(4, '0') + createRandomSuffix()
  );
}
