import { screen } from '@testing-library/react-native';
import {
  completeTurn,
  pressButton,
  sendMessage,
  startManualReply,
} from '../helpers/chatActions';
import {
  actAndFlush,
  openTask,
  pressTile,
  renderApp,
  renderTask,
} from '../helpers/renderApp';
import { createTestServices, installModel } from '../helpers/testServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('check 1: on a fresh install, AI Chat links to Models', async () => {
  const { user } = await renderApp();
  await pressTile(user, 'AI Chat');
  expect(screen.getByText('Download a model to start')).toBeOnTheScreen();

  await pressButton(user, 'Go to Models');

  expect(screen.getByRole('heading', { name: 'Models' })).toBeOnTheScreen();
});

test('check 1: on a fresh install, AI Chat has no conversations', async () => {
  const { user } = await renderApp();
  await pressTile(user, 'AI Chat');

  await pressButton(user, 'History');

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
});

test('check 3: reopening AI Chat skips the reload, and the reply starts within 2 s', async () => {
  const app = await renderTask('AI Chat');
  const { user, engine } = app;
  await completeTurn(app, 'Hello', 'Hi.');
  await pressButton(user, 'Back');
  Object.assign(engine.delays, { loadMs: 30_000, firstTokenMs: 1000 });

  await openTask(user, 'AI Chat');
  expect(screen.queryByText(/Loading/)).not.toBeOnTheScreen();
  engine.queueReply('Still here.');
  const sendTimeMs = jest.now();
  await sendMessage(user, 'Are you there?');
  await actAndFlush(() =>
    jest.advanceTimersByTimeAsync(sendTimeMs + 2000 - jest.now()),
  );

  expect(screen.getByText('Still here.')).toBeOnTheScreen();
  expect(engine.loads).toHaveLength(1);
});

test('check 4: the Thinking toggle is disabled, with a hint, for a model that cannot think', async () => {
  await renderTask('AI Chat', { catalogId: 'gemma-3-1b' });

  expect(screen.getByRole('switch', { name: 'Thinking' })).toBeDisabled();
  expect(
    screen.getByText("Gemma 3 1B doesn't support Thinking."),
  ).toBeOnTheScreen();
});

test('check 4: after a switch to Gemma 4, Thinking shows collapsible reasoning and then the answer', async () => {
  const services = createTestServices();
  installModel(services, 'gemma-4-e2b');
  const app = await renderTask('AI Chat', {
    services,
    catalogId: 'gemma-3-1b',
  });
  await pressButton(app.user, /^Change model/);
  await pressButton(app.user, /^Gemma 4 E2B/);
  await app.user.press(screen.getByRole('switch', { name: 'Thinking' }));

  const reply = await startManualReply(app, 'What is 17 × 3?');
  await actAndFlush(() => reply.emitTokens(['Triple seventeen.'], 'reasoning'));
  expect(app.engine.requests[0].prompt.isThinkingEnabled).toBe(true);
  expect(await screen.findByText('Triple seventeen.')).toBeOnTheScreen();

  await actAndFlush(() =>
    reply.emitTokens(['It is 51.']).then(() => reply.finish()),
  );
  expect(await screen.findByText('It is 51.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reasoning' })).toBeCollapsed();

  await pressButton(app.user, 'Reasoning');
  expect(screen.getByText('Triple seventeen.')).toBeOnTheScreen();
});
