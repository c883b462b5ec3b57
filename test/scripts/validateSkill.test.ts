import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createManifest, createTool } from '../helpers/skillManifests';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'validate-skill-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function validateFile(name, content) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/validateSkill.mts', path],
    { encoding: 'utf8' },
  );
}

test("prints a valid skill's name and exits with 0", () => {
  expect(
    validateFile('skill.json', JSON.stringify(createManifest())),
  ).toMatchObject({ status: 0, stdout: 'Valid skill: Recipe card\n' });
});

test('prints the failing field and exits with 1', () => {
  const manifest = createManifest({ tools: [createTool({ name: undefined })] });

  expect(validateFile('skill.json', JSON.stringify(manifest))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('tools[0].name'),
  });
});

test('refuses a SKILL.md file whose script lies beside it', () => {
  mkdirSync(join(directory, 'scripts'));
  writeFileSync(join(directory, 'scripts/index.html'), '');

  const result = validateFile(
    'SKILL.md',
    '---\nname: dice\ndescription: Rolls dice.\n---\nCall run_js.',
  );

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('needs a script'),
  });
});
