import { createDeferred } from '../../../../dev/standIns/deferred';
import nightWalk from '../../../../docs/examples/night-walk.json';
import { createManifest } from '../../../../test/helpers/skillManifests';
import {
  createToolReply,
  startSkillRuntime,
} from '../../../../test/helpers/skillRuntime';
import { flushPromises } from '../../../../test/helpers/testRuntime';
import { MAX_TOOL_CALL_COUNT } from '../../../services/conversations/generateReply';

const HAIKU = createManifest({
  name: 'haiku',
  description: 'Writes haiku.',
  instructions: 'Five, seven, five.',
  tools: [],
});
const PLANNER = createManifest({
  tools: [
    {
      name: 'plan',
      description: 'Plan',
      kind: 'device',
      action: 'create_calendar_event',
    },
  ],
});

afterEach(() => jest.useRealTimers());

describe('prompt', () => {
  test('declares the tools of the enabled skills only', async () => {
    const { getSkills } = await startSkillRuntime(createManifest());

    getSkills().setSkillEnabled('wikipedia', false);

    expect(
      getSkills()
        .createToolProvider()
        .declarations.map(tool => tool.name),
    ).toEqual(['show_map', 'show_summary', 'show_recipe']);
  });

  test("lists a skill's description without its instructions", async () => {
    const { instructions } = (await startSkillRuntime(HAIKU))
      .getSkills()
      .createToolProvider();

    expect(instructions).toContain('Writes haiku.');
    expect(instructions).not.toContain('Five, seven, five.');
  });

  test('stays the same during a day, so that it stays cached', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
    const { getSkills } = await startSkillRuntime(PLANNER);
    const morningPrompt = JSON.stringify(getSkills().createToolProvider());

    jest.setSystemTime(new Date(2027, 0, 11, 18));

    expect(morningPrompt).toContain('Monday, 2027-01-11');
    expect(JSON.stringify(getSkills().createToolProvider())).toBe(
      morningPrompt,
    );
  });
});

describe('instructions', () => {
  test.each([
    ['read_skill', { name: 'Haiku' }],
    ['haiku', {}],
  ])('are returned by the call %s(%j)', async (name, toolArguments) => {
    const { callTool, getToolMessage } = await startSkillRuntime(HAIKU);

    await callTool(name, toolArguments);

    expect(getToolMessage().text).toBe('Five, seven, five.');
  });
});

describe('invalid calls', () => {
  test('does not run the tool of a skill that is off', async () => {
    const { services, callTool, getSkills, getToolMessage } =
      await startSkillRuntime();
    getSkills().setSkillEnabled('wikipedia', false);

    await callTool('search_wikipedia', { query: 'Eiffel Tower' });

    expect(getToolMessage().toolPayload.error.code).toBe('toolUnknown');
    expect(services.transport.requests).toEqual([]);
  });

  test('tells the model which argument is missing', async () => {
    const { callTool, getToolMessage } =
      await startSkillRuntime(createManifest());

    await callTool('show_recipe');

    expect(getToolMessage()).toMatchObject({
      status: 'error',
      text: expect.stringContaining('title:'),
    });
  });

  test('answers without tools after an unknown tool on every step', async () => {
    const { engine, getConversation } = await startSkillRuntime();
    engine.scripts = [
      ({ prompt }) =>
        prompt.tools ? createToolReply('teleport') : { text: 'Answer' },
    ];

    await getConversation().sendMessage('Question');

    const { messages } = getConversation();
    expect(messages.filter(message => message.status === 'error')).toHaveLength(
      MAX_TOOL_CALL_COUNT,
    );
    expect(messages.at(-1).text).toBe('Answer');
  });
});

describe('device tools', () => {
  async function requestAction(manifest, name, toolArguments) {
    const runtime = await startSkillRuntime(manifest);
    await runtime.callTool(name, toolArguments);
    const { id } = runtime.getToolMessage();
    const getRequest = () => runtime.getSkills().approvals[id]?.request;
    async function confirm() {
      await runtime.getSkills().confirmAction(id, getRequest().action);
      await flushPromises();
    }
    return { ...runtime, getRequest, confirm };
  }

  test('runs an action only after its confirmation', async () => {
    const { services, confirm } = await requestAction(
      nightWalk,
      'light_the_way',
    );
    expect(services.deviceControls.isFlashlightOn).toBe(false);

    await confirm();

    expect(services.deviceControls.isFlashlightOn).toBe(true);
  });

  test('records the outcome of an action that was running at a stop', async () => {
    const { services, confirm, getConversation, getToolMessage } =
      await requestAction(nightWalk, 'light_the_way');
    const nativeCall = createDeferred();
    services.deviceControls.setFlashlight = () => nativeCall.promise;
    const confirmation = confirm();

    getConversation().stopReply();
    await flushPromises();
    nativeCall.resolve('done');
    await confirmation;

    expect(getToolMessage()).toMatchObject({
      status: 'done',
      toolPayload: { request: { status: 'done' } },
    });
  });

  test('tells the model that the user cancelled', async () => {
    const { getSkills, getToolMessage } = await requestAction(
      nightWalk,
      'light_the_way',
    );

    getSkills().cancelAction(getToolMessage().id);
    await flushPromises();

    expect(JSON.parse(getToolMessage().text).status).toBe('cancelled');
  });

  test("fills the action's arguments from the template", async () => {
    const { getRequest } = await requestAction(nightWalk, 'find_station', {
      place: 'Café & Bar #1',
    });

    expect(getRequest().action).toEqual({
      kind: 'map',
      query: 'train station near Café & Bar #1',
    });
  });

  test('keeps the question open after a failure that the user can remedy', async () => {
    const { services, confirm, getRequest } = await requestAction(
      nightWalk,
      'find_station',
      { place: 'Oslo' },
    );
    services.network.setStatus({ isOnline: false });

    await confirm();

    expect(getRequest().status).toBe('offline');
  });

  test('creates no event for a date that cannot be parsed', async () => {
    const { services, confirm, getRequest } = await requestAction(
      PLANNER,
      'plan',
      { title: 'Lunch', datetime: 'soonish' },
    );

    await confirm();

    expect(getRequest()).toMatchObject({
      status: 'waiting',
      action: { start: 'soonish' },
    });
    expect(services.deviceControls.calendarEvents).toEqual([]);
  });
});
