import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, sendMessage } from '../../../../test/helpers/chatActions';
import { renderCalls } from '../../../../test/helpers/commandReplies';
import {
  HARVEST,
  PLANT,
  sendGardenCommand,
  WATER,
} from '../../../../test/helpers/commandScreens';
import { actAndFlush, renderTask } from '../../../../test/helpers/renderApp';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../../test/helpers/windowSize';

beforeEach(() => setWindowSize(PHONE_WINDOW));
afterEach(() => jest.useRealTimers());

test('plays the moves of one command in order, each with a haptic', async () => {
  const app = await renderTask('Tiny Garden');

  await sendGardenCommand(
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
  await sendGardenCommand(app, 'plant the top row', PLANT);

  await sendGardenCommand(app, 'harvest', [
    'harvest_plots',
    { plots: [1, 2, 9] },
  ]);

  expect(
    screen.getByText("Plots 1 and 2 aren't ripe yet. Plot 9 is empty."),
  ).toBeOnTheScreen();
});

test('grows a plant without artwork of its own under its name', async () => {
  const app = await renderTask('Tiny Garden');

  await sendGardenCommand(app, 'an orchid in the centre', [
    'plant_seed',
    { seed: 'Orchid', plots: [5] },
  ]);

  expect(
    screen.getByRole('img', { name: 'Plot 5: orchid, seed' }),
  ).toBeOnTheScreen();
});

test('gives a hint for a command that the model does not understand', async () => {
  const app = await renderTask('Tiny Garden');

  await sendGardenCommand(app, 'sing a song');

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

  await sendGardenCommand(app, 'plant the top row', PLANT);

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
    await sendGardenCommand(app, 'plant the top row', PLANT);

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

  await sendGardenCommand(app, 'plant the top row', PLANT);
  await sendGardenCommand(app, 'water it', WATER);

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
    await sendGardenCommand(app, 'next', call);
  }
  const score = within(screen.getByLabelText('Harvest score: 3'));

  expect(score.getByText('0')).toBeOnTheScreen();
  expect(await score.findByText('3')).toBeOnTheScreen();
});
