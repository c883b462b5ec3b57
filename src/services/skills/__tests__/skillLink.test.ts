import { captureError } from '../../../../test/helpers/skillManifests';
import { resolveSkillLink } from '../skillLink';

const RAW = 'https://raw.githubusercontent.com/ada/skills';

test.each([
  ['  https://skills.example/a.json \n', 'https://skills.example/a.json'],
  ['<https://skills.example/a.json>', 'https://skills.example/a.json'],
  ['skills.example/a.json', 'https://skills.example/a.json'],
  [
    'HTTPS://Skills.Example/a.json?token=1#top',
    'https://skills.example/a.json?token=1',
  ],
  [
    'https://example.com/npm/skill@1.0.0/manifest.json',
    'https://example.com/npm/skill@1.0.0/manifest.json',
  ],
  [
    'https://github.com/ada/skills/blob/main/haiku/SKILL.md?plain=1#L3',
    `${RAW}/main/haiku/SKILL.md`,
  ],
  [
    'https://github.com/ada/skills/raw/refs/heads/main/a.json',
    `${RAW}/refs/heads/main/a.json`,
  ],
  [
    'https://github.com/ada/skills/tree/main/haiku/',
    `${RAW}/main/haiku/SKILL.md`,
  ],
  ['https://github.com/ada/skills', `${RAW}/HEAD/SKILL.md`],
  ['https://github.com/ada/skills.git', `${RAW}/HEAD/SKILL.md`],
  [
    'https://gist.github.com/ada/0a1b2c',
    'https://gist.githubusercontent.com/ada/0a1b2c/raw',
  ],
])('resolves %j to %s', (link, expected) => {
  expect(resolveSkillLink(link)[0]).toBe(expected);
});

test('tries a link without an extension as a file, then as a directory', () => {
  expect(resolveSkillLink('https://skills.example/haiku/')).toEqual([
    'https://skills.example/haiku/',
    'https://skills.example/haiku/SKILL.md',
    'https://skills.example/haiku/manifest.json',
  ]);
});

test.each([
  ['http://skills.example/a.json', 'insecureUrl'],
  ['https://good.example@evil.example/', 'urlWithCredentials'],
  ['my skill', 'invalidUrl'],
  ['', 'invalidUrl'],
])('refuses %j with %s', (link, code) => {
  expect(captureError(() => resolveSkillLink(link)).code).toBe(code);
});
