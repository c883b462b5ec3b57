import { parseRangeInput } from '../parseRangeInput';

const TEMPERATURE_RANGE = { min: 0, max: 2, fractionDigits: 2 };
const TOKEN_RANGE = { min: 16, max: 4096, fractionDigits: 0 };

test.each(['0.7', '0,7', '.7', ',7', ' 0.70 ', '+0.7', '０．７', '0.701'])(
  'reads %j as 0.7',
  text => {
    expect(parseRangeInput(text, TEMPERATURE_RANGE)).toBe(0.7);
  },
);

test.each(['', ' ', '.', '-', 'abc', '0x1', 'Infinity', '1.2.3'])(
  'finds no number in %j',
  text => {
    expect(parseRangeInput(text, TEMPERATURE_RANGE)).toBeNull();
  },
);

test.each([
  ['1e9', 2],
  ['1e999', 2],
  ['-1', 0],
])('clamps %j to %d', (text, expectedValue) => {
  expect(parseRangeInput(text, TEMPERATURE_RANGE)).toBe(expectedValue);
});

test.each(['2,048', '2.048', '2 048', '2047.6'])(
  'reads %j as the integer 2048',
  text => {
    expect(parseRangeInput(text, TOKEN_RANGE)).toBe(2048);
  },
);
