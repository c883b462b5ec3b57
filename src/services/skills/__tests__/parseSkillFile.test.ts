import { readdirSync, readFileSync } from 'node:fs';
import {
  captureError,
  createManifest,
} from '../../../../test/helpers/skillManifests';
import { parseSkillFile } from '../parseSkillFile';

const MARKDOWN =
  '---\nname: haiku\ndescription: Writes haiku.\n---\n\n# Haiku\n\nThree lines.\n\n---\n\nNo rhyme.\n';

function createMarkdown(frontMatter) {
  return `---\nname: haiku\n${frontMatter}\n---\nThree lines.`;
}

test('reads the name, the description and the instructions of a SKILL.md file', () => {
  expect(parseSkillFile(MARKDOWN)).toEqual({
    name: 'haiku',
    description: 'Writes haiku.',
    version: '',
    instructions: '# Haiku\n\nThree lines.\n\n---\n\nNo rhyme.',
    tools: [],
  });
});

test.each([
  ['a byte order mark', `\uFEFF${MARKDOWN}`],
  ['CRLF line endings', MARKDOWN.replaceAll('\n', '\r\n')],
  ['leading blank lines', `\n\n${MARKDOWN}`],
  ['a licence comment', `<!-- MIT -->\n${MARKDOWN}`],
  [
    'spaces after the delimiters',
    MARKDOWN.replace('---\n', '--- \n').replace('haiku.\n---', 'haiku.\n--- '),
  ],
  ['capitalized keys', MARKDOWN.replace('name:', 'Name:')],
])('reads a SKILL.md file with %s like a clean one', (_description, text) => {
  expect(parseSkillFile(text)).toEqual(parseSkillFile(MARKDOWN));
});

test.each([
  ['description: Use when: the user asks', 'Use when: the user asks'],
  ['description: Use when: the user\n  asks', 'Use when: the user asks'],
  ['description: "Quoted: text"', 'Quoted: text'],
  ['description: "Haiku" means verse', '"Haiku" means verse'],
  ['description: [beta] Writes haiku', '[beta] Writes haiku'],
  ['description: *Short* poems', '*Short* poems'],
  ['description: >\n  Two\n\n  lines\nlicense: MIT', 'Two lines'],
])('reads the front matter entry %j', (entry, expected) => {
  expect(parseSkillFile(createMarkdown(entry)).description).toBe(expected);
});

test('keeps a version under metadata as it is written', () => {
  expect(
    parseSkillFile(
      createMarkdown('description: Haiku\nmetadata:\n  version: 1.10'),
    ).version,
  ).toBe('1.10');
});

test('names a missing front matter field', () => {
  expect(
    captureError(() => parseSkillFile(createMarkdown('license: MIT'))).values
      .field,
  ).toBe('description');
});

test('reads a manifest with a byte order mark', () => {
  expect(parseSkillFile(`\uFEFF${JSON.stringify(createManifest())}`)).toEqual(
    createManifest(),
  );
});

test.each([
  [' \n', 'skillFileEmpty'],
  ['<!DOCTYPE html><p>Hello', 'skillFileIsHtml'],
  ['# Haiku', 'skillFormatUnknown'],
  ['{"name": "Haiku",}', 'skillJsonInvalid'],
  ['// Haiku\n{}', 'skillJsonInvalid'],
  ['---\nname: haiku\nThree lines.', 'skillFrontMatterUnclosed'],
])('refuses %j with %s', (text, code) => {
  expect(captureError(() => parseSkillFile(text)).code).toBe(code);
});

test('accepts the examples in the docs, which cover every kind of tool', () => {
  const names = readdirSync('docs/examples', { recursive: true }).filter(name =>
    /\.(json|md)$/.test(name),
  );

  const manifests = names.map(name =>
    parseSkillFile(readFileSync(`docs/examples/${name}`, 'utf8')),
  );

  expect(new Set(manifests.map(({ tools }) => tools[0]?.kind))).toEqual(
    new Set(['http', 'card', 'device', undefined]),
  );
});
