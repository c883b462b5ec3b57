import bundledCatalog from '../../../data/catalog.json';
import { createCatalogModel, parseCatalog, validateCatalog } from '../catalog';

const [, entry] = bundledCatalog;

function getRejection(text) {
  try {
    parseCatalog(text);
  } catch (error) {
    return error;
  }
  throw new Error('Expected parseCatalog to throw');
}

function createEntries(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...entry,
    id: `model-${index}`,
  }));
}

test('accepts the bundled catalog', () => {
  expect(validateCatalog(bundledCatalog)).toHaveLength(bundledCatalog.length);
});

test('every bundled file is addressed by its own digest', () => {
  const files = bundledCatalog.flatMap(model => model.files);

  expect(
    files.filter(file => !file.url.endsWith(`/blobs/sha256:${file.sha256}`)),
  ).toEqual([]);
});

test('accepts 500 entries', () => {
  expect(validateCatalog(createEntries(500))).toHaveLength(500);
});

test('refuses 501 entries and names the limit', () => {
  expect(getRejection(JSON.stringify(createEntries(501)))).toMatchObject({
    code: 'catalogTooLong',
    values: { entryCount: 501, limit: 500 },
  });
});

test.each([
  ['<!doctype html><html></html>', 'catalogIsWebPage'],
  ['[{"id": ', 'catalogNotJson'],
  ['', 'catalogNotJson'],
  ['{"models": []}', 'catalogNotList'],
  ['[]', 'catalogNotList'],
])('refuses the body %j as %s', (text, code) => {
  expect(getRejection(text).code).toBe(code);
});

test.each([
  '../settings',
  'a/b',
  '.hidden',
  'Upper',
  '',
  'imported-1',
  'a'.repeat(65),
])('refuses the id %j', id => {
  expect(getRejection(JSON.stringify([{ ...entry, id }])).values).toEqual({
    position: 1,
    field: 'id',
  });
});

test.each([
  [
    'files.0.url',
    { files: [{ ...entry.files[0], url: 'http://models.example/a' }] },
  ],
  [
    'files.0.url',
    {
      files: [
        { ...entry.files[0], url: 'https://good.example@evil.example/a' },
      ],
    },
  ],
  ['files.0.sha256', { files: [{ ...entry.files[0], sha256: undefined }] }],
  ['files', { files: [entry.files[1]] }],
  ['files', { files: [entry.files[0], entry.files[0]] }],
  ['sizeBytes', { sizeBytes: 1 }],
  ['tasks.0', { tasks: ['painting'] }],
])('names the entry and the field %s', (field, changes) => {
  const text = JSON.stringify([bundledCatalog[0], { ...entry, ...changes }]);

  expect(getRejection(text)).toMatchObject({
    code: 'catalogInvalidEntry',
    values: { position: 2, field },
  });
});

test('refuses a duplicate id', () => {
  expect(getRejection(JSON.stringify([entry, entry])).values).toEqual({
    position: 2,
    field: 'id',
  });
});

test('reads an upper-case digest as the same digest', () => {
  const [file] = entry.files;
  const [parsed] = validateCatalog([
    { ...entry, files: [{ ...file, sha256: file.sha256.toUpperCase() }] },
  ]);

  expect(parsed.files[0].sha256).toBe(file.sha256);
});

test('ignores a file path that a catalog supplies', () => {
  const [parsed] = validateCatalog([
    { ...entry, files: [{ ...entry.files[0], path: '../mmkv' }] },
  ]);

  expect(
    createCatalogModel(parsed, '2026-01-01T00:00:00.000Z').files[0].path,
  ).toBe(`models/${entry.id}.weights.gguf`);
});
