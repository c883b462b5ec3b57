import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/chatActions';
import { FLASHLIGHT_ON, renderAfterCommand } from '../helpers/commandScreens';
import { PHONE_WINDOW, setWindowSize } from '../helpers/windowSize';

beforeEach(() => setWindowSize(PHONE_WINDOW));

test('check 9: the torch turns on after the command is confirmed', async () => {
  const { user, services } = await renderAfterCommand(FLASHLIGHT_ON);
  expect(services.deviceControls.isFlashlightOn).toBe(false);

  await pressButton(user, 'Turn on');

  expect(services.deviceControls.isFlashlightOn).toBe(true);
  expect(screen.getByText('Flashlight is on')).toBeOnTheScreen();
});
