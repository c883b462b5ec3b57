import { screen } from '@testing-library/react-native';
import { DEV_CATALOG } from '../../dev/hosts/devCatalog';
import { pressButton } from '../helpers/chatActions';
import { getRangeStarts } from '../helpers/modelLibrary';
import { actAndFlush, pressTile, renderApp } from '../helpers/renderApp';
import { createTestServices, installModel } from '../helpers/testServices';

test('check 2: a download resumes after airplane mode and becomes ready', async () => {
  const { user, services } = await renderApp();
  services.transport.addFault({ kind: 'stall', offsetBytes: 2e9 });
  await pressTile(user, 'Models');
  await pressButton(user, 'Download Gemma 4 E2B');
  await pressButton(user, 'Download');

  await actAndFlush(() => services.network.setStatus({ isOnline: false }));
  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  services.transport.requests.length = 0;
  await actAndFlush(() => services.network.setStatus({ isOnline: true }));

  expect(getRangeStarts(services)[0]).toBeGreaterThan(1.9e9);
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('check 12: with 4 GB of memory, a model that needs 6000 MB is disabled and shows the reason', async () => {
  const services = createTestServices();
  services.device.totalMemoryBytes = 4e9;
  services.config.bundledCatalog = [
    { ...DEV_CATALOG[1], name: 'Big model', minRamMB: 6000 },
  ];
  installModel(services, 'qwen-3-0.6b');
  const { user } = await renderApp(services);

  await pressTile(user, 'AI Chat');

  expect(screen.getByRole('button', { name: 'Big model' })).toBeDisabled();
  expect(screen.getByText(/needs 6\.0 GB memory/)).toBeOnTheScreen();
  expect(
    screen.getByText('This phone can spare 2.8 GB for a model.'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Download Big model' }),
  ).toBeNull();
});
