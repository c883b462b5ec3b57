import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/helpers/chatActions';
import {
  openTask,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

async function relaunchAfterCrashDuringLoad() {
  const services = createTestServices();
  services.device.platform = 'ios';
  installModel(services);
  const app = await renderApp(services);
  app.engine.holdNext('load');
  await openTask(app.user, 'AI Chat');
  return app.restart(({ device }) => (device.platform = 'ios'));
}

test('recommends a smaller model on a phone with less memory', async () => {
  const services = createTestServices();
  services.device.totalMemoryBytes = 4e9;

  await renderApp(services);

  expect(
    screen.getByRole('button', { name: 'Download Qwen3 1.7B' }),
  ).toBeOnTheScreen();
});

test('recommends nothing once a model is ready', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'Download Gemma 4 E2B');
  await pressButton(user, 'Download');

  expect(screen.queryByText('Recommended for this phone')).toBeNull();
  expect(screen.getByText('1 ready')).toBeOnTheScreen();
});

test('the banner shows the loaded model and the free storage', async () => {
  const { user } = await renderTask('AI Chat');

  await pressButton(user, 'Back');

  expect(screen.getByText('Gemma 4 E2B')).toBeOnTheScreen();
  expect(screen.getByText('43.4 GB free · 4.6 GB models')).toBeOnTheScreen();
});

test('explains a crash during a load and loads nothing by itself', async () => {
  const { engine } = await relaunchAfterCrashDuringLoad();

  expect(
    screen.getByText('Cloche closed while loading Gemma 4 E2B'),
  ).toBeOnTheScreen();
  expect(engine.loads).toEqual([]);
});

test.each([
  ['Load on the CPU', { backend: 'cpu', contextLength: 4096 }],
  ['Use a smaller context', { backend: 'gpu', contextLength: 2048 }],
])(
  'after a crash, "%s" loads with %j',
  async (buttonName, expectedSettings) => {
    const { user, engine } = await relaunchAfterCrashDuringLoad();

    await pressButton(user, buttonName);

    expect(engine.loads).toMatchObject([expectedSettings]);
  },
);
