import {
  createJsonResponse,
  createRedirect,
} from '../../../../dev/hosts/hostHandler';
import { createManifest } from '../../../../test/helpers/skillManifests';
import {
  listRequestedHosts,
  serveUrl,
  SKILL_URL,
  startSkillLoading,
} from '../../../../test/helpers/skillRuntime';

const MARKDOWN = '---\nname: haiku\ndescription: Writes haiku.\n---\n';

describe('finding the file', () => {
  test('finds the file of a GitHub page that was pasted with trailing spaces', async () => {
    const { services, previewLink } = startSkillLoading();
    serveUrl(
      services,
      'https://raw.githubusercontent.com/ada/skills/main/recipe.json',
      createJsonResponse(createManifest()),
    );

    const { skill } = await previewLink(
      'https://github.com/ada/skills/blob/main/recipe.json  ',
    );

    expect(skill.name).toBe('Recipe card');
  });

  test('finds SKILL.md in a directory that has an index page', async () => {
    const { services, previewLink } = startSkillLoading();
    serveUrl(services, 'https://skills.example/proofreader/', {
      status: 200,
      body: '<html>',
    });

    expect(
      (await previewLink('https://skills.example/proofreader/')).skill.url,
    ).toBe('https://skills.example/proofreader/SKILL.md');
  });

  test.each([100, 200_000])(
    'says that the link returned a web page of %i bytes',
    async byteCount => {
      const { services, previewLink } = startSkillLoading();
      serveUrl(services, 'https://skills.example/page', {
        status: 200,
        headers: { 'content-type': 'text/html' },
        body: '<html>'.padEnd(byteCount),
      });

      await expect(
        previewLink('https://skills.example/page'),
      ).rejects.toMatchObject({ code: 'skillFileIsHtml' });
    },
  );

  test('says that nothing is at the link', async () => {
    await expect(
      startSkillLoading().previewLink('https://skills.example/nothing'),
    ).rejects.toMatchObject({ code: 'skillNotFound' });
  });

  test('contacts the real host of a link with an @ in its path', async () => {
    const { services, previewManifest } = startSkillLoading();

    await previewManifest(
      createManifest(),
      'https://example.com/npm/skill@1.0.0/manifest.json',
    );

    expect(listRequestedHosts(services)).toEqual(['example.com']);
  });

  test('makes no request for a link whose user name imitates a host', async () => {
    const { services, previewLink } = startSkillLoading();

    await expect(
      previewLink('https://good.example@evil.example/'),
    ).rejects.toMatchObject({ values: { host: 'evil.example' } });
    expect(services.transport.requests).toEqual([]);
  });

  test.each([
    ['http://skills.example/weather.json', 'insecureUrl'],
    ['https://other.example/weather.json', 'skillLinkRedirects'],
  ])('does not follow a redirect to %s', async (location, code) => {
    const { services, previewLink } = startSkillLoading();
    serveUrl(services, SKILL_URL, createRedirect(location));

    await expect(previewLink(SKILL_URL)).rejects.toMatchObject({ code });
    expect(services.transport.requests).toHaveLength(1);
  });

  test('accepts a file of exactly 64 KB', async () => {
    const { services, previewLink } = startSkillLoading();
    serveUrl(services, SKILL_URL, {
      status: 200,
      body: JSON.stringify(createManifest()).padEnd(65_536),
    });

    expect((await previewLink(SKILL_URL)).skill.name).toBe('Recipe card');
  });

  test('counts the size limit in bytes', async () => {
    await expect(
      startSkillLoading().previewManifest(
        createManifest({ instructions: 'é'.repeat(33_000) }),
      ),
    ).rejects.toMatchObject({ code: 'skillTooLarge' });
  });
});

describe('scripts', () => {
  test('refuses a skill whose default script exists', async () => {
    await expect(
      startSkillLoading().previewLink('https://skills.example/dice'),
    ).rejects.toMatchObject({
      code: 'skillNeedsScript',
      values: { path: 'scripts/index.html' },
    });
  });

  test.each([
    ['Call `run_js` with `count.html`.', 'count.html'],
    ['Run python scripts/count.py.', 'count.py'],
  ])(
    'refuses a skill that says %j when that script exists',
    async (instructions, fileName) => {
      const { services, previewLink } = startSkillLoading();
      serveUrl(services, 'https://skills.example/haiku/SKILL.md', {
        status: 200,
        body: MARKDOWN + instructions,
      });
      serveUrl(services, `https://skills.example/haiku/scripts/${fileName}`, {
        status: 206,
        body: '#',
      });

      await expect(
        previewLink('https://skills.example/haiku'),
      ).rejects.toMatchObject({ code: 'skillNeedsScript' });
    },
  );

  test('accepts a text-only skill that mentions run_js', async () => {
    const { services, previewLink } = startSkillLoading();
    serveUrl(services, 'https://skills.example/haiku/SKILL.md', {
      status: 200,
      body: `${MARKDOWN}Never call run_js.`,
    });

    expect((await previewLink('https://skills.example/haiku')).skill.name).toBe(
      'haiku',
    );
  });
});
