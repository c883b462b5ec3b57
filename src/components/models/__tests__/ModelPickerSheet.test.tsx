import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/helpers/chatActions';
import {
  actAndFlush,
  pressTile,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

const CHAT_BAR = { name: 'Change model, Gemma 4 E2B' };

async function openPicker(tileName = 'AI Chat') {
  const services = createTestServices();
  installModel(services);
  const app = await renderApp(services);
  await pressTile(app.user, tileName);
  return app;
}

async function startHeldLoad() {
  const app = await openPicker();
  const load = app.engine.holdNext('load');
  await pressButton(app.user, 'Gemma 4 E2B');
  return { ...app, load };
}

test('lists only the models that are tagged for the task', async () => {
  await openPicker('Audio Scribe');

  expect(screen.getByRole('button', { name: 'Gemma 4 E4B' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Qwen3 1.7B' })).toBeNull();
});

test('shows the percentage of a download that was started in it', async () => {
  const { user, services } = await openPicker();
  services.transport.addFault({ kind: 'stall', offsetBytes: 1 });

  await pressButton(user, 'Download Gemma 3 1B');
  await pressButton(user, 'Download');

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('opens the task only when the load has finished', async () => {
  const { load } = await startHeldLoad();
  expect(
    screen.getByRole('progressbar', { name: 'Loading Gemma 4 E2B' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', CHAT_BAR)).toBeNull();

  await actAndFlush(() => load.resolve());

  expect(screen.getByRole('button', CHAT_BAR)).toBeOnTheScreen();
});

test('does not open the task when it was closed during the load', async () => {
  const { user, load } = await startHeldLoad();
  await pressButton(user, 'Close');

  await actAndFlush(() => load.resolve());

  expect(screen.queryByRole('button', CHAT_BAR)).toBeNull();
});

test('Cancel ends the load at once', async () => {
  const { user } = await startHeldLoad();

  await pressButton(user, 'Cancel');

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('offers Cancel and Retry after 90 s', async () => {
  const { engine } = await openPicker();
  engine.holdNext('load');
  // Fake timers would also run 90 s of animation frames, so only this timer is fired.
  const setTimer = jest.spyOn(globalThis, 'setTimeout');
  fireEvent.press(screen.getByRole('button', { name: 'Gemma 4 E2B' }));
  await actAndFlush();
  const [fireTimer] = setTimer.mock.calls.find(
    ([, delayMs]) => delayMs === 90_000,
  );
  setTimer.mockRestore();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await actAndFlush(fireTimer);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('explains a failed load, and Retry opens the task', async () => {
  const { user, engine } = await openPicker();
  engine.failNext('load');
  await pressButton(user, 'Gemma 4 E2B');
  expect(screen.getByText(/Gemma 4 E2B couldn't be loaded/)).toBeOnTheScreen();

  await pressButton(user, 'Retry');

  expect(screen.getByRole('button', CHAT_BAR)).toBeOnTheScreen();
});

test('switches the model from a task’s app bar', async () => {
  const services = createTestServices();
  installModel(services, 'gemma-3-1b');
  const { user } = await renderTask('AI Chat', { services });

  await pressButton(user, CHAT_BAR.name);
  await pressButton(user, 'Gemma 3 1B');

  expect(
    screen.getByRole('button', { name: 'Change model, Gemma 3 1B' }),
  ).toBeOnTheScreen();
});
