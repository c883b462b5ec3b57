import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { savePromptRun } from '../../../../dev/samples/promptLab';
import { enterText, pressButton } from '../../../../test/helpers/chatActions';
import {
  actAndFlush,
  openTask,
  pressTile,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';
import { createTestServices } from '../../../../test/helpers/testServices';
import {
  PHONE_WINDOW,
  setWindowSize,
} from '../../../../test/helpers/windowSize';

const PARAMS = { temperature: 0, topK: 40, topP: 0.95, maxTokens: 512 };

beforeAll(() => setWindowSize(PHONE_WINDOW));

function renderLab(...runs) {
  const services = createTestServices();
  runs.forEach(changes => savePromptRun(services, changes));
  return renderTask('Prompt Lab', { services });
}

async function startStreamingRun({ user, engine }) {
  const reply = engine.queueManualReply();
  enterText('Your text', 'Send it now');
  await pressButton(user, 'Run');
  await actAndFlush(() => reply.emitTokens(['Please']));
  return reply;
}

async function chooseMenuAction(user, action) {
  await pressButton(user, /^Run 1,/);
  await pressButton(user, 'More actions');
  await pressButton(user, action);
}

async function compareFirstRuns(user) {
  await pressButton(user, 'Saved runs');
  await pressButton(user, 'Compare two runs');
  await user.press(screen.getByRole('checkbox', { name: /^Run 1,/ }));
  await user.press(screen.getByRole('checkbox', { name: /^Run 2,/ }));
  await pressButton(user, 'Compare');
}

test('Run is disabled while the text is blank', async () => {
  await renderLab();

  enterText('Your text', '  \n');

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

test('an example selects its template and fills the text', async () => {
  const { user } = await renderLab();

  await pressButton(user, 'Write a small function');

  expect(screen.getByLabelText('Your task')).toHaveDisplayValue(
    /reads the same backwards/,
  );
});

test('the exact prompt is what the model receives', async () => {
  const { user, engine } = await renderLab();
  enterText('Your text', 'Send it now');
  await pressButton(user, 'Tone: Friendly');
  await user.press(screen.getByRole('radio', { name: 'Formal' }));
  await pressButton(user, 'Run');

  await pressButton(user, 'Exact prompt');

  const [{ text }] = engine.requests[0].prompt.messages;
  expect(text).toMatch(/formal[^]*Send it now$/);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('counts the tokens of the prompt after a pause in typing', async () => {
  await renderLab();

  enterText('Your text', 'Send it now');

  expect(await screen.findByText(/^\d+ tokens$/)).toBeOnTheScreen();
});

test('runs with a temperature that was typed with a decimal comma', async () => {
  const { user, engine } = await renderLab();
  enterText('Your text', 'Send it now');
  await pressButton(user, 'Parameters');
  enterText('Temperature value', '0,7');
  await pressButton(user, 'Done');

  await pressButton(user, 'Run');

  expect(engine.requests[0].params.temperature).toBe(0.7);
});

test('Stop keeps the partial output and says that it was stopped', async () => {
  const app = await renderLab();
  await startStreamingRun(app);

  await pressButton(app.user, 'Stop');

  expect(screen.getByText('Please')).toBeOnTheScreen();
  expect(screen.getByText('Stopped')).toBeOnTheScreen();
});

test('a run goes on while the user is on another screen', async () => {
  const app = await renderLab();
  const reply = await startStreamingRun(app);

  await pressButton(app.user, 'Back');
  await actAndFlush(() =>
    reply.emitTokens([' send it']).then(() => reply.finish()),
  );
  await openTask(app.user, 'Prompt Lab');

  expect(screen.getByText('Please send it')).toBeOnTheScreen();
});

test('the text survives a restart', async () => {
  const app = await renderLab();
  enterText('Your text', 'Half a thought');

  await openTask((await app.restart()).user, 'Prompt Lab');

  expect(screen.getByLabelText('Your text')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('says when the text is too long for the model', async () => {
  const { user } = await renderLab();
  enterText('Your text', 'word '.repeat(5000));

  await pressButton(user, 'Run');

  expect(screen.getByText(/too long for Gemma 4 E2B/)).toBeOnTheScreen();
});

test('says when the output reached its token limit', async () => {
  const { user } = await renderLab({ isTruncated: true });

  await pressButton(user, /^Run 1,/);

  expect(screen.getByText(/reached its token limit/)).toBeOnTheScreen();
});

test('repeats a saved run as a new run', async () => {
  const { user, engine } = await renderLab({ params: PARAMS });
  await pressButton(user, /^Run 1,/);

  await pressButton(user, 'Repeat run');

  expect(engine.requests[0].params).toEqual(PARAMS);
  expect(screen.getByText('Run 2')).toBeOnTheScreen();
});

test('puts a saved run back into the editor', async () => {
  const { user } = await renderLab({ template: 'code', input: 'Sort a list' });

  await chooseMenuAction(user, 'Edit prompt and parameters');

  expect(screen.getByLabelText('Your task')).toHaveDisplayValue('Sort a list');
});

test('asks before a saved run replaces text that was never run', async () => {
  const { user } = await renderLab({});
  enterText('Your text', 'Half a thought');

  await chooseMenuAction(user, 'Edit prompt and parameters');

  expect(screen.getByText('Replace your text?')).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue('Half a thought', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('deletes a run after a confirmation', async () => {
  const { user } = await renderLab({});

  await chooseMenuAction(user, 'Delete run');
  await pressButton(user, 'Delete');

  expect(screen.queryByText('Run 1')).toBeNull();
});

test('a comparison marks only the parameters that differ', async () => {
  const { user } = await renderLab(
    { params: PARAMS },
    { params: { ...PARAMS, topK: 5 } },
  );

  await compareFirstRuns(user);

  expect(
    screen
      .getAllByLabelText(/, differs$/)
      .map(element => element.props.children),
  ).toEqual(['top-k 40', 'top-k 5']);
});

test('a comparison marks the words that differ', async () => {
  const { user } = await renderLab(
    { output: 'A red rose' },
    { output: 'A white rose' },
  );

  await compareFirstRuns(user);

  expect(within(screen.getByLabelText('Run 2')).getByText('white')).toHaveProp(
    'style',
    { backgroundColor: expect.any(String) },
  );
});

test('a saved run opens after its model was deleted', async () => {
  const services = createTestServices();
  savePromptRun(services, { output: 'Still here' });
  const { user } = await renderApp(services);
  await pressTile(user, 'Prompt Lab');

  await pressButton(user, 'Saved runs');
  await pressButton(user, /^Run 1,/);

  expect(screen.getByText('Still here')).toBeOnTheScreen();
});

test('announces a run once, when it ends', async () => {
  const app = await renderLab();
  AccessibilityInfo.announceForAccessibility.mockClear();
  const reply = await startStreamingRun(app);

  await actAndFlush(() => reply.finish());

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Run 1 finished.'],
  ]);
});
