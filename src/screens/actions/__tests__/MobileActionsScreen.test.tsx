import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../test/helpers/chatActions';
import { renderCalls } from '../../../../test/helpers/commandReplies';
import {
  FLASHLIGHT_ON,
  renderAfterCommand,
} from '../../../../test/helpers/commandScreens';
import { actAndFlush, renderTask } from '../../../../test/helpers/renderApp';
import {
  PHONE_WINDOW,
  setWindowSize,
} from '../../../../test/helpers/windowSize';

const LUNCH = renderCalls([
  'create_calendar_event',
  { title: 'Lunch', datetime: '2040-05-04T12:30:00' },
]);

beforeEach(() => setWindowSize(PHONE_WINDOW));

test('prefills the prompt when the screen opens', async () => {
  const { engine } = await renderTask('Mobile Actions');

  expect(engine.prefills).toHaveLength(1);
});

test('sends a suggestion to the model', async () => {
  const { user, engine } = await renderTask('Mobile Actions');

  await pressButton(user, 'Find coffee');

  expect(engine.requests[0].prompt.messages[1].text).toMatch(
    /Show coffee shops on the map$/,
  );
});

test('shows a cancelled action without running it', async () => {
  const { user, services } = await renderAfterCommand(FLASHLIGHT_ON);

  await pressButton(user, 'Cancel');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(services.deviceControls.isFlashlightOn).toBe(false);
});

test('says when the device does not allow an action', async () => {
  const { user, services } = await renderAfterCommand(
    renderCalls(['open_wifi_settings']),
  );
  services.deviceControls.result = 'unavailable';

  await pressButton(user, 'Open page');

  expect(
    screen.getByText("This action isn't available on this device."),
  ).toBeOnTheScreen();
});

test('explains a denied permission and opens the system settings', async () => {
  const { user, services } = await renderAfterCommand(LUNCH);
  services.permissions.results.calendar = 'denied';

  await pressButton(user, 'Create event');
  await pressButton(user, 'Open settings');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('shows "Needs internet" for a map search while offline', async () => {
  const { user, services } = await renderAfterCommand(
    renderCalls(['show_map', { query: 'Rome' }]),
  );
  await actAndFlush(() => services.network.setStatus({ isOnline: false }));

  await pressButton(user, 'Open map');

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
});

test('shows the start and the end of an event before it is created', async () => {
  await renderAfterCommand(LUNCH);

  expect(screen.getByText('Fri 4 May 2040, 12:30')).toBeOnTheScreen();
  expect(screen.getByText('Fri 4 May 2040, 13:30')).toBeOnTheScreen();
});

test('runs the action with the corrected field', async () => {
  const { user, services } = await renderAfterCommand(
    renderCalls(['show_map', { query: 'Rome' }]),
  );

  await pressButton(user, 'Edit details');
  enterText('Search for', 'Paris');
  await pressButton(user, 'Done');
  await pressButton(user, 'Open map');

  expect(services.links.openedUrls).toEqual(['geo:0,0?q=Paris']);
});

test('asks for the time of an event whose date does not exist', async () => {
  await renderAfterCommand(
    renderCalls([
      'create_calendar_event',
      { title: 'Lunch', datetime: '2040-02-31T12:30:00' },
    ]),
  );

  expect(screen.getByText(/^When is it\?/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create event' })).toBeNull();
});

test.each([
  ['no action', '[]'],
  ['a malformed call', '<start_function_call>call:turn_on'],
])(
  'gives a hint and no card for %s, whatever the words of the command',
  async (_description, modelOutput) => {
    await renderAfterCommand(modelOutput);

    expect(screen.getByText("That isn't something I can do")).toBeOnTheScreen();
    expect(screen.queryByText(/Confirm action|start_function_call/)).toBeNull();
  },
);

test('retries a command after a generation error', async () => {
  const { user } = await renderAfterCommand({
    error: new Error('Decode failed'),
  });

  await pressButton(user, 'Retry');

  expect(
    await screen.findByRole('button', { name: 'Turn on' }),
  ).toBeOnTheScreen();
});
