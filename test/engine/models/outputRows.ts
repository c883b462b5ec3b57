import { isAlphanumeric, type Token } from './vocabulary';

/** Views of a matrix's rows, by token text. */
export function indexRows(
  matrix: Float32Array,
  vocabulary: Token[],
): (text: string) => Float32Array {
  const width = matrix.length / vocabulary.length;
  return text => {
    const id = vocabulary.findIndex(token => token.text === text);
    return matrix.subarray(id * width, (id + 1) * width);
  };
}

/** A zero row keeps its token out of greedy output, so the model never ends its turn. */
export function restrictToAlphanumeric(
  output: Float32Array,
  vocabulary: Token[],
): void {
  const getRow = indexRows(output, vocabulary);
  vocabulary
    .filter(token => !isAlphanumeric(token))
    .forEach(token => getRow(token.text).fill(0));
}

/** Opposite rows for "a" and "b": one of them always wins, so a random drafter is often right. */
export function restrictToTwoLetters(
  output: Float32Array,
  vocabulary: Token[],
): void {
  const getRow = indexRows(output, vocabulary);
  // Most rows favour one letter whatever the prompt; this one splits them evenly.
  const row = getRow('m').slice();
  output.fill(0);
  getRow('a').set(row);
  getRow('b').set(row.map(value => -value));
}
