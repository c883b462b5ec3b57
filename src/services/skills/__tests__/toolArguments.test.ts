import { captureError } from '../../../../test/helpers/skillManifests';
import { parseToolArguments } from '../toolArguments';

const PARAMETERS = {
  type: 'object',
  properties: {
    city: { type: 'string' },
    days: { type: 'integer', minimum: 1, maximum: 7 },
    unit: { type: 'string', enum: ['c', 'f'] },
    tags: { type: 'array', items: { type: 'string' } },
  },
  required: ['city'],
};

function parseValue(value) {
  return parseToolArguments(JSON.stringify(value), PARAMETERS);
}

test('converts a scalar that differs from its type only by quotes', () => {
  expect(parseValue({ city: 10115, days: '3', tags: [1] })).toEqual({
    city: '10115',
    days: 3,
    tags: ['1'],
  });
});

test('treats null as an omitted argument', () => {
  expect(parseValue({ city: 'Oslo', days: null })).toEqual({ city: 'Oslo' });
});

test('drops an argument that the tool does not declare', () => {
  expect(parseValue({ city: 'Oslo', history: 'private' })).toEqual({
    city: 'Oslo',
  });
});

test('applies the default of an omitted argument', () => {
  const parameters = {
    type: 'object',
    properties: { days: { type: 'integer', default: 3 } },
  };

  expect(parseToolArguments('', parameters)).toEqual({ days: 3 });
});

test.each([
  [{}, 'city'],
  [{ city: 'Oslo', days: 8 }, 'days'],
  [{ city: 'Oslo', days: 'soon' }, 'days'],
  [{ city: 'Oslo', unit: 'k' }, 'unit'],
  [{ city: 'Oslo', tags: [{}] }, 'tags[0]'],
  [['Oslo'], 'arguments'],
])('tells the model which part of %j is invalid', (value, field) => {
  expect(captureError(() => parseValue(value))).toMatchObject({
    code: 'toolArgumentsInvalid',
    message: expect.stringContaining(`${field}:`),
  });
});

test('refuses arguments that are not JSON', () => {
  expect(
    captureError(() => parseToolArguments('{city:', PARAMETERS)).code,
  ).toBe('toolArgumentsInvalid');
});
