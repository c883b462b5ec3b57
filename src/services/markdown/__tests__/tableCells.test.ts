import { measureColumns, splitTableRow } from '../tableCells';

test('keeps an escaped pipe inside its cell', () => {
  expect(splitTableRow('| a \\| b | | c |')).toEqual(['a | b', '', 'c']);
});

test('reads the alignment and the longest cell of each column', () => {
  expect(measureColumns(['A | B | C', ':-- | :-: | --:', 'long | 12'])).toEqual(
    [
      { alignment: 'left', characterCount: 4 },
      { alignment: 'center', characterCount: 2 },
      { alignment: 'right', characterCount: 1 },
    ],
  );
});
