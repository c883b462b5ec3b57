import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/helpers/chatActions';
import {
  actAndFlush,
  pressTile,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';

test.each([
  'Agent Skills',
  'AI Chat',
  'Ask Image',
  'Audio Scribe',
  'Prompt Lab',
  'Mobile Actions',
  'Tiny Garden',
])('%s links to Models on a fresh install', async tileName => {
  const { user } = await renderApp();
  await pressTile(user, tileName);
  expect(screen.getByText('Download a model to start')).toBeOnTheScreen();

  await pressButton(user, 'Go to Models');

  expect(
    screen.getByRole('button', { name: 'Refresh catalog' }),
  ).toBeOnTheScreen();
});

test('asks for a model once its download has finished', async () => {
  const { user, services } = await renderApp();
  await actAndFlush(() => services.network.setStatus({ isMetered: true }));
  await pressButton(user, 'Download Gemma 4 E2B');
  await pressButton(user, 'Wait for Wi-Fi');
  await pressTile(user, 'AI Chat');

  await actAndFlush(() => services.network.setStatus({ isMetered: false }));

  expect(
    screen.getByRole('button', { name: 'Choose a model' }),
  ).toBeOnTheScreen();
});

test('offers another model after a load has failed', async () => {
  const { user, engine } = await renderTask('AI Chat');
  await pressButton(user, 'Change model, Gemma 4 E2B');
  await pressButton(user, 'Download Gemma 3 1B');
  await pressButton(user, 'Download');
  engine.failNext('load');

  await pressButton(user, 'Gemma 3 1B');
  await pressButton(user, 'Close');

  expect(
    screen.getByRole('button', { name: 'Choose another model' }),
  ).toBeOnTheScreen();
});

test('follows the first download instead of asking for one', async () => {
  const { user, services } = await renderApp();
  services.transport.addFault({ kind: 'stall', offsetBytes: 1e9 });
  await pressButton(user, 'Download Gemma 4 E2B');
  await pressButton(user, 'Download');

  await pressTile(user, 'AI Chat');

  expect(screen.getByText('Your model is on its way')).toBeOnTheScreen();
});
