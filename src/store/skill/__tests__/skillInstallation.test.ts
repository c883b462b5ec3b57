import {
  createHttpTool,
  createManifest,
  createTool,
} from '../../../../test/helpers/skillManifests';
import {
  SKILL_URL,
  startSkillLoading,
} from '../../../../test/helpers/skillRuntime';
import { getNoticeError } from '../../../../test/helpers/testRuntime';

function listLoadedSkills({ stores }) {
  return stores.skills
    .getState()
    .loadSkills()
    .filter(skill => skill.source === 'url');
}

test('stores nothing for a preview', async () => {
  const runtime = startSkillLoading();

  await runtime.previewManifest(createManifest());

  expect(listLoadedSkills(runtime.restart())).toEqual([]);
});

test('keeps an added skill after a restart', async () => {
  const runtime = startSkillLoading();

  const skill = await runtime.installManifest(createManifest());

  expect(listLoadedSkills(runtime.restart())).toEqual([skill]);
});

test('keeps a built-in skill off after a restart', () => {
  const { getSkills, restart } = startSkillLoading();

  getSkills().setSkillEnabled('map', false);

  expect(
    restart()
      .stores.skills.getState()
      .loadSkills()
      .map(skill => skill.enabled),
  ).toEqual([true, false, true]);
});

test('reports a failed save and adds nothing', async () => {
  const runtime = startSkillLoading();
  const preview = await runtime.previewManifest(createManifest());
  runtime.services.storage.isWriteFailing = true;

  runtime.getSkills().installSkill(preview);

  expect(getNoticeError(runtime).code).toBe('saveFailed');
  expect(listLoadedSkills(runtime)).toEqual([]);
});

test.each([
  ['search_wikipedia', 'skillToolNameTaken'],
  ['read_skill', 'skillToolNameReserved'],
])('refuses the tool name %s', async (name, code) => {
  await expect(
    startSkillLoading().previewManifest(
      createManifest({ tools: [createTool({ name })] }),
    ),
  ).rejects.toMatchObject({ code, values: { field: 'tools[0].name' } });
});

test('refuses a tool name of a skill that is off', async () => {
  const { installManifest, previewManifest } = startSkillLoading();
  await installManifest(createManifest(), { enabled: false });

  await expect(
    previewManifest(
      createManifest({ name: 'Cookbook' }),
      'https://skills.example/cookbook.json',
    ),
  ).rejects.toMatchObject({ values: { skillName: 'Recipe card' } });
});

test('refuses the name of a built-in skill', async () => {
  await expect(
    startSkillLoading().previewManifest(createManifest({ name: 'wikipedia' })),
  ).rejects.toMatchObject({ code: 'skillNameTaken' });
});

test('updates a skill in place and keeps its switch', async () => {
  const runtime = startSkillLoading();
  const { id } = await runtime.installManifest(createManifest(), {
    enabled: false,
  });

  await runtime.installManifest(createManifest({ version: '2.0.0' }));

  expect(listLoadedSkills(runtime)).toMatchObject([
    { id, version: '2.0.0', enabled: false },
  ]);
});

test('allows no new domain with an update', async () => {
  const { installManifest } = startSkillLoading();
  await installManifest(
    createManifest({ tools: [createHttpTool('https://old.example/')] }),
    { allowedDomains: ['old.example'] },
  );

  const skill = await installManifest(
    createManifest({ tools: [createHttpTool('https://new.example/')] }),
  );

  expect(skill.allowedDomains).toEqual(['old.example']);
});

test('passes no consent to a skill of the same name from another URL', async () => {
  const { installManifest, previewManifest } = startSkillLoading();
  await installManifest(createManifest(), { allowedDomains: ['api.example'] });

  const preview = await previewManifest(
    createManifest(),
    'https://other.example/recipe.json',
  );

  expect(preview).toMatchObject({
    skill: { allowedDomains: [] },
    previousSkill: { url: SKILL_URL },
  });
});
