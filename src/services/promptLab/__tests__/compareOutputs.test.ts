import { compareOutputs } from '../compareOutputs';

function listMarked(left, right) {
  return compareOutputs(left, right).map(segments =>
    segments
      .filter(segment => segment.isDifferent)
      .map(segment => segment.text),
  );
}

test('marks the words that differ, as whole phrases', () => {
  expect(
    listMarked(
      'Send it. That keeps us on track.',
      'Hi! Send it. We stay on track.',
    ),
  ).toEqual([['That keeps us'], ['Hi!', 'We stay']]);
});

test('marks nothing in equal outputs', () => {
  expect(listMarked('Same text', 'Same text')).toEqual([[], []]);
});

test('marks all of an output that is compared with an empty one', () => {
  expect(listMarked('', 'Some text')).toEqual([[], ['Some text']]);
});

test('compares Chinese by character', () => {
  expect(listMarked('今天很冷', '今天很热')).toEqual([['冷'], ['热']]);
});

test('keeps the white space of each output', () => {
  const outputs = ['a  b\n\n  c', 'a b d'];

  expect(
    compareOutputs(...outputs).map(segments =>
      segments.map(segment => segment.text).join(''),
    ),
  ).toEqual(outputs);
});

test('finds the shared phrase of two unrelated outputs of 4,096 words', () => {
  const createText = prefix =>
    Array.from({ length: 2048 }, (_, index) => `${prefix}${index}`).join(' ');

  const [segments] = compareOutputs(
    `${createText('a')} under the glass ${createText('b')}`,
    `${createText('c')} under the glass ${createText('d')}`,
  );

  expect(segments.filter(segment => !segment.isDifferent)).toEqual([
    { text: ' under the glass ', isDifferent: false },
  ]);
});
