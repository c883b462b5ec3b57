import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/helpers/chatActions';
import { renderApp, renderTask } from '../../../test/helpers/renderApp';
import { createTestServices } from '../../../test/helpers/testServices';

afterEach(() => jest.restoreAllMocks());

test('hides the splash screen when Home is ready', async () => {
  const { services } = await renderApp();

  expect(services.display.isSplashVisible).toBe(false);
});

test('makes no request and no engine call at launch', async () => {
  const { services, engine } = await renderApp();

  expect([...services.transport.requests, ...engine.calls]).toEqual([]);
});

test('returns to Home from a screen that failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  function BrokenCameraView(): never {
    throw new Error('Render failure');
  }
  const { user } = await renderTask('Ask Image', {
    services: createTestServices({ CameraView: BrokenCameraView }),
  });
  await pressButton(user, 'Take a photo');

  await pressButton(user, 'Back to Home');

  expect(screen.getByRole('heading', { name: 'Cloche' })).toBeOnTheScreen();
});
