import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, sendMessage } from '../helpers/chatActions';
import { renderCalls } from '../helpers/commandReplies';
import { actAndFlush, renderTask } from '../helpers/renderApp';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../helpers/windowSize';

const TOP_ROW = [1, 2, 3];
const PLANT = ['plant_seed', { seed: 'sunflower', plots: TOP_ROW }];
const WATER = ['water_plots', { plots: TOP_ROW }];
const HARVEST = ['harvest_plots', { plots: TOP_ROW }];

async function sendCommand({ user, engine }, command, ...calls) {
  engine.queueReply(renderCalls(...calls));
  await sendMessage(user, command, 'Plant, water or harvest');
}

beforeEach(() => setWindowSize(PHONE_WINDOW));
afterEach(() => jest.useRealTimers());

test('check 10: planting, watering three times and harvesting the top row scores 3', async () => {
  const app = await renderTask('Tiny Garden');

  await sendCommand(app, 'plant sunflowers in the top row', PLANT);
  for (let count = 0; count < 3; count += 1) {
    await sendCommand(app, 'water it', WATER);
  }
  await sendCommand(app, 'harvest', HARVEST);

  expect(screen.getByLabelText('Harvest score: 3')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('img', { name: /^Plot [123]: empty$/ }),
  ).toHaveLength(3);
});

test('plays the moves of one command in order, each with a haptic', async () => {
  const app = await renderTask('Tiny Garden');

  await sendCommand(
    app,
    'plant the top row, water it 3 times, then harvest',
    PLANT,
    WATER,
    WATER,
    WATER,
    HARVEST,
  );

  expect(
    await screen.findByRole('img', {
      name: 'Plot 1: sunflower, ready to pick, watered',
    }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('img', { name: 'sunflower: 3 harvested' }),
  ).toBeOnTheScreen();
  expect(app.services.haptics.triggeredKinds.slice(-5)).toEqual([
    'light',
    'light',
    'light',
    'light',
    'success',
  ]);
});

test('gives the reason for each plot that refuses a move', async () => {
  const app = await renderTask('Tiny Garden');
  await sendCommand(app, 'plant the top row', PLANT);

  await sendCommand(app, 'harvest', ['harvest_plots', { plots: [1, 2, 9] }]);

  expect(
    screen.getByText("Plots 1 and 2 aren't ripe yet. Plot 9 is empty."),
  ).toBeOnTheScreen();
});

test('grows a plant without artwork of its own under its name', async () => {
  const app = await renderTask('Tiny Garden');

  await sendCommand(app, 'an orchid in the centre', [
    'plant_seed',
    { seed: 'Orchid', plots: [5] },
  ]);

  expect(
    screen.getByRole('img', { name: 'Plot 5: orchid, seed' }),
  ).toBeOnTheScreen();
});

test('gives a hint for a command that the model does not understand', async () => {
  const app = await renderTask('Tiny Garden');

  await sendCommand(app, 'sing a song');

  expect(screen.getByText("The garden didn't follow that")).toBeOnTheScreen();
});

test('announces the result to a screen reader', async () => {
  const app = await renderTask('Tiny Garden');
  const reply = app.engine.queueManualReply();
  await sendMessage(app.user, 'plant the top row', 'Plant, water or harvest');

  await actAndFlush(() =>
    reply.emitTokens([renderCalls(PLANT)]).then(() => reply.finish()),
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Planted sunflowers in the top row. 3 more waterings to go.',
  );
});

test('suggests watering what was planted', async () => {
  const app = await renderTask('Tiny Garden');

  await sendCommand(app, 'plant the top row', PLANT);

  expect(
    screen.getByRole('button', { name: 'Water the top row' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Reset garden', 'Plot 1: empty'],
  ['Cancel', 'Plot 1: sunflower, seed'],
])(
  'answering the reset question with "%s" leaves "%s"',
  async (answer, expectedDescription) => {
    const app = await renderTask('Tiny Garden');
    await sendCommand(app, 'plant the top row', PLANT);

    await pressButton(app.user, 'Start over');
    await pressButton(app.user, answer);

    expect(
      screen.getByRole('img', { name: expectedDescription }),
    ).toBeOnTheScreen();
  },
);

test('keeps earlier commands beside the garden on a tablet', async () => {
  setWindowSize(TABLET_WINDOW);
  const app = await renderTask('Tiny Garden');

  await sendCommand(app, 'plant the top row', PLANT);
  await sendCommand(app, 'water it', WATER);

  expect(
    screen.getByText('Planted sunflowers in the top row'),
  ).toBeOnTheScreen();
});

test('explains the rules in the help sheet', async () => {
  const { user } = await renderTask('Tiny Garden');

  await pressButton(user, 'How to play');

  expect(
    screen.getByText(/^Each watering grows a plant by one stage/),
  ).toBeOnTheScreen();
});

test('counts a harvest in the visible score once it has flown there', async () => {
  jest.useFakeTimers();
  const app = await renderTask('Tiny Garden');
  for (const call of [PLANT, WATER, WATER, WATER, HARVEST]) {
    await sendCommand(app, 'next', call);
  }
  const score = within(screen.getByLabelText('Harvest score: 3'));

  expect(score.getByText('0')).toBeOnTheScreen();
  expect(await score.findByText('3')).toBeOnTheScreen();
});
