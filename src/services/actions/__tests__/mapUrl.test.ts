import fc from 'fast-check';
import { createMapUrl } from '../mapUrl';

test.each([
  ['android', 'geo:0,0?q=Caf%C3%A9%20%26%20Bar%20%231'],
  ['ios', 'https://maps.apple.com/?q=Caf%C3%A9%20%26%20Bar%20%231'],
] as const)('encodes "Café & Bar #1" intact on %s', (platform, expectedUrl) => {
  expect(createMapUrl('Café & Bar #1', platform)).toBe(expectedUrl);
});

test('escapes parentheses, which mark a label in a geo URI', () => {
  expect(createMapUrl('Bar (old town)', 'android')).toBe(
    'geo:0,0?q=Bar%20%28old%20town%29',
  );
});

test('keeps any query inside the q parameter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), query => {
      expect([...new URL(createMapUrl(query, 'ios')).searchParams]).toEqual([
        ['q', query.trim()],
      ]);
    }),
    { seed: 1 },
  );
});

test('replaces a lone surrogate', () => {
  expect(createMapUrl('Bar \ud83d', 'android')).toBe(
    'geo:0,0?q=Bar%20%EF%BF%BD',
  );
});
