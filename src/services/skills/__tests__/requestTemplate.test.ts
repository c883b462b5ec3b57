import fc from 'fast-check';
import { captureError } from '../../../../test/helpers/skillManifests';
import { buildToolRequest } from '../requestTemplate';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };
const URL_FRAGMENTS = [
  '/',
  '//',
  '\\',
  '@',
  ':',
  '.',
  '?',
  '#',
  '&',
  '=',
  '%2f',
  '%2e',
  '\t',
  '\r\n',
  '\ud83d',
  '。',
  '$&',
  '{b}',
  'evil.example',
  'https://',
];
const argumentArbitrary = fc
  .oneof(
    fc.string({ unit: fc.constantFrom(...URL_FRAGMENTS) }),
    fc.string({ unit: 'binary' }),
  )
  .filter(text => text !== '.' && text !== '..');

function buildRequest(url, toolArguments, changes = {}) {
  return buildToolRequest(
    { method: 'GET', url, headers: {}, ...changes },
    toolArguments,
  );
}

test('no argument value changes the host of a request', () => {
  const templateArbitrary = fc.constantFrom(
    'https://api.example/{a}',
    'https://api.example/{a}/{b}',
    'https://api.example?{a}',
    'https://api.example/skill@1.0.0/{a}?q={b}',
  );
  const valueArbitrary = fc.oneof(
    argumentArbitrary,
    fc.array(argumentArbitrary),
    fc.object({ values: [argumentArbitrary] }),
    fc.double(),
  );

  fc.assert(
    fc.property(
      templateArbitrary,
      valueArbitrary,
      valueArbitrary,
      (template, a, b) => {
        // Node's parser is independent of the one that the app uses.
        expect(new URL(buildRequest(template, { a, b }).url)).toMatchObject({
          origin: 'https://api.example',
          username: '',
          hash: '',
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every text argument arrives intact in its own path segment and query parameter', () => {
  fc.assert(
    fc.property(argumentArbitrary, argumentArbitrary, (a, b) => {
      const url = new URL(
        buildRequest('https://api.example/v1/{a}/info?q={b}', { a, b }).url,
      );

      expect(url.pathname.split('/').map(decodeURIComponent)).toEqual([
        '',
        'v1',
        a.toWellFormed(),
        'info',
      ]);
      expect([...url.searchParams]).toEqual([['q', b.toWellFormed()]]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('refuses an argument that would leave the path of the template', () => {
  expect(
    captureError(() =>
      buildRequest('https://api.example/public/{a}/info', { a: '..' }),
    ).code,
  ).toBe('toolArgumentsInvalid');
});

test('omits the query parameter of an absent argument', () => {
  expect(
    buildRequest('https://api.example/?q={a}&days={b}&unit=c', { a: 'Oslo' })
      .url,
  ).toBe('https://api.example/?q=Oslo&unit=c');
});

test('fills a JSON body with typed values and with text that stays text', () => {
  const body = { count: '{a}', note: 'For {b}', absent: '{c}' };

  const request = buildRequest(
    'https://api.example/',
    { a: 2, b: '", "admin": "{a}' },
    { method: 'POST', body },
  );

  expect(JSON.parse(request.body)).toEqual({
    count: 2,
    note: 'For ", "admin": "{a}',
  });
});

test('posts the arguments when the template has no body', () => {
  expect(
    buildRequest('https://api.example/', { a: 2 }, { method: 'POST' }).body,
  ).toBe('{"a":2}');
});
