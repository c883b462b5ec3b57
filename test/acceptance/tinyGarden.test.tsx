import { screen } from '@testing-library/react-native';
import {
  HARVEST,
  PLANT,
  sendGardenCommand,
  WATER,
} from '../helpers/commandScreens';
import { renderTask } from '../helpers/renderApp';
import { PHONE_WINDOW, setWindowSize } from '../helpers/windowSize';

beforeEach(() => setWindowSize(PHONE_WINDOW));

test('check 10: planting, watering three times and harvesting the top row scores 3', async () => {
  const app = await renderTask('Tiny Garden');

  await sendGardenCommand(app, 'plant sunflowers in the top row', PLANT);
  for (let count = 0; count < 3; count += 1) {
    await sendGardenCommand(app, 'water it', WATER);
  }
  await sendGardenCommand(app, 'harvest', HARVEST);

  expect(screen.getByLabelText('Harvest score: 3')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('img', { name: /^Plot [123]: empty$/ }),
  ).toHaveLength(3);
});
