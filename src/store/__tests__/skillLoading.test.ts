import {
  createJsonResponse,
  createRedirect,
} from '../../../dev/hosts/hostHandler';
import {
  createHttpTool,
  createManifest,
  createTool,
} from '../../../test/helpers/skillManifests';
import {
  listRequestedHosts,
  serveUrl,
} from '../../../test/helpers/skillRuntime';
import { startRuntime } from '../../../test/helpers/testRuntime';

const SKILL_URL = 'https://skills.example/recipe.json';
const MARKDOWN = '---\nname: haiku\ndescription: Writes haiku.\n---\n';

function setUp() {
  const runtime = startRuntime();
  const getSkills = runtime.stores.skills.getState;
  const preview = (link, redirectHosts = []) =>
    getSkills().previewSkill(link, {
      redirectHosts,
      signal: new AbortController().signal,
    });
  function previewManifest(manifest, url = SKILL_URL) {
    serveUrl(runtime.services, url, createJsonResponse(manifest));
    return preview(url);
  }
  async function install(manifest, changes = {}) {
    const { skill } = await previewManifest(manifest);
    getSkills().installSkill({ skill: { ...skill, ...changes } });
    return skill;
  }
  return { ...runtime, getSkills, preview, previewManifest, install };
}

function listLoadedSkills({ stores }) {
  return stores.skills
    .getState()
    .loadSkills()
    .filter(skill => skill.source === 'url');
}

describe('finding the file', () => {
  test('finds the file of a GitHub page that was pasted with trailing spaces', async () => {
    const { services, preview } = setUp();
    serveUrl(
      services,
      'https://raw.githubusercontent.com/ada/skills/main/recipe.json',
      createJsonResponse(createManifest()),
    );

    const { skill } = await preview(
      'https://github.com/ada/skills/blob/main/recipe.json  ',
    );

    expect(skill.name).toBe('Recipe card');
  });

  test('finds SKILL.md in a directory that has an index page', async () => {
    const { services, preview } = setUp();
    serveUrl(services, 'https://skills.example/proofreader/', {
      status: 200,
      body: '<html>',
    });

    expect(
      (await preview('https://skills.example/proofreader/')).skill.url,
    ).toBe('https://skills.example/proofreader/SKILL.md');
  });

  test.each([100, 200_000])(
    'says that the link returned a web page of %i bytes',
    async byteCount => {
      const { services, preview } = setUp();
      serveUrl(services, 'https://skills.example/page', {
        status: 200,
        headers: { 'content-type': 'text/html' },
        body: '<html>'.padEnd(byteCount),
      });

      await expect(
        preview('https://skills.example/page'),
      ).rejects.toMatchObject({ code: 'skillFileIsHtml' });
    },
  );

  test('says that nothing is at the link', async () => {
    await expect(
      setUp().preview('https://skills.example/nothing'),
    ).rejects.toMatchObject({ code: 'skillNotFound' });
  });

  test('contacts the real host of a link with an @ in its path', async () => {
    const { services, previewManifest } = setUp();

    await previewManifest(
      createManifest(),
      'https://example.com/npm/skill@1.0.0/manifest.json',
    );

    expect(listRequestedHosts(services)).toEqual(['example.com']);
  });

  test('makes no request for a link whose user name imitates a host', async () => {
    const { services, preview } = setUp();

    await expect(
      preview('https://good.example@evil.example/'),
    ).rejects.toMatchObject({ values: { host: 'evil.example' } });
    expect(services.transport.requests).toEqual([]);
  });

  test.each([
    ['http://skills.example/weather.json', 'insecureUrl'],
    ['https://other.example/weather.json', 'skillLinkRedirects'],
  ])('does not follow a redirect to %s', async (location, code) => {
    const { services, preview } = setUp();
    serveUrl(services, SKILL_URL, createRedirect(location));

    await expect(preview(SKILL_URL)).rejects.toMatchObject({ code });
    expect(services.transport.requests).toHaveLength(1);
  });

  test('accepts a file of exactly 64 KB', async () => {
    const { services, preview } = setUp();
    serveUrl(services, SKILL_URL, {
      status: 200,
      body: JSON.stringify(createManifest()).padEnd(65_536),
    });

    expect((await preview(SKILL_URL)).skill.name).toBe('Recipe card');
  });

  test('counts the size limit in bytes', async () => {
    await expect(
      setUp().previewManifest(
        createManifest({ instructions: 'é'.repeat(33_000) }),
      ),
    ).rejects.toMatchObject({ code: 'skillTooLarge' });
  });
});

describe('scripts', () => {
  test('refuses a skill whose default script exists', async () => {
    await expect(
      setUp().preview('https://skills.example/dice'),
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
      const { services, preview } = setUp();
      serveUrl(services, 'https://skills.example/haiku/SKILL.md', {
        status: 200,
        body: MARKDOWN + instructions,
      });
      serveUrl(services, `https://skills.example/haiku/scripts/${fileName}`, {
        status: 206,
        body: '#',
      });

      await expect(
        preview('https://skills.example/haiku'),
      ).rejects.toMatchObject({ code: 'skillNeedsScript' });
    },
  );

  test('accepts a text-only skill that mentions run_js', async () => {
    const { services, preview } = setUp();
    serveUrl(services, 'https://skills.example/haiku/SKILL.md', {
      status: 200,
      body: `${MARKDOWN}Never call run_js.`,
    });

    expect((await preview('https://skills.example/haiku')).skill.name).toBe(
      'haiku',
    );
  });
});

describe('adding and updating', () => {
  test('stores nothing for a preview', async () => {
    const runtime = setUp();

    await runtime.previewManifest(createManifest());

    expect(listLoadedSkills(runtime.restart())).toEqual([]);
  });

  test('keeps an added skill after a restart', async () => {
    const runtime = setUp();

    const skill = await runtime.install(createManifest());

    expect(listLoadedSkills(runtime.restart())).toEqual([skill]);
  });

  test('keeps a built-in skill off after a restart', () => {
    const { getSkills, restart } = setUp();

    getSkills().setSkillEnabled('map', false);

    expect(
      restart()
        .stores.skills.getState()
        .loadSkills()
        .map(skill => skill.enabled),
    ).toEqual([true, false, true]);
  });

  test('reports a failed save and adds nothing', async () => {
    const runtime = setUp();
    const preview = await runtime.previewManifest(createManifest());
    runtime.services.storage.isWriteFailing = true;

    runtime.getSkills().installSkill(preview);

    expect(runtime.stores.notices.getState().notice.error.code).toBe(
      'saveFailed',
    );
    expect(listLoadedSkills(runtime)).toEqual([]);
  });

  test.each([
    ['search_wikipedia', 'skillToolNameTaken'],
    ['read_skill', 'skillToolNameReserved'],
  ])('refuses the tool name %s', async (name, code) => {
    await expect(
      setUp().previewManifest(
        createManifest({ tools: [createTool({ name })] }),
      ),
    ).rejects.toMatchObject({ code, values: { field: 'tools[0].name' } });
  });

  test('refuses a tool name of a skill that is off', async () => {
    const { install, previewManifest } = setUp();
    await install(createManifest(), { enabled: false });

    await expect(
      previewManifest(
        createManifest({ name: 'Cookbook' }),
        'https://skills.example/cookbook.json',
      ),
    ).rejects.toMatchObject({ values: { skillName: 'Recipe card' } });
  });

  test('refuses the name of a built-in skill', async () => {
    await expect(
      setUp().previewManifest(createManifest({ name: 'wikipedia' })),
    ).rejects.toMatchObject({ code: 'skillNameTaken' });
  });

  test('updates a skill in place and keeps its switch', async () => {
    const runtime = setUp();
    const { id } = await runtime.install(createManifest(), { enabled: false });

    await runtime.install(createManifest({ version: '2.0.0' }));

    expect(listLoadedSkills(runtime)).toMatchObject([
      { id, version: '2.0.0', enabled: false },
    ]);
  });

  test('allows no new domain with an update', async () => {
    const { install } = setUp();
    await install(
      createManifest({ tools: [createHttpTool('https://old.example/')] }),
      { allowedDomains: ['old.example'] },
    );

    const skill = await install(
      createManifest({ tools: [createHttpTool('https://new.example/')] }),
    );

    expect(skill.allowedDomains).toEqual(['old.example']);
  });

  test('passes no consent to a skill of the same name from another URL', async () => {
    const { install, previewManifest } = setUp();
    await install(createManifest(), { allowedDomains: ['api.example'] });

    const preview = await previewManifest(
      createManifest(),
      'https://other.example/recipe.json',
    );

    expect(preview).toMatchObject({
      skill: { allowedDomains: [] },
      previousSkill: { url: SKILL_URL },
    });
  });
});
