import { screen } from '@testing-library/react-native';
import {
  completeTurn,
  enterText,
  pressButton,
} from '../../../../test/helpers/chatActions';
import {
  actAndFlush,
  openTask,
  pressTile,
  renderTask,
} from '../../../../test/helpers/renderApp';
import { installModel } from '../../../../test/helpers/testServices';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../../test/helpers/windowSize';
import { createModelRecords } from '../../../services/models/modelRecords';
import { decodeUtf8 } from '../../../utils/text';

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(PHONE_WINDOW);
});
afterEach(() => jest.useRealTimers());

/** Two saved conversations, and a new one open. */
async function renderWithHistory() {
  const app = await renderTask('AI Chat');
  await completeTurn(app, 'Trains', 'They run on rails.');
  await pressButton(app.user, 'New conversation');
  await completeTurn(app, 'Coffee', 'Try the café nearby.');
  await pressButton(app.user, 'New conversation');
  return app;
}

async function chooseMenuAction(user, action) {
  await pressButton(user, 'History');
  await pressButton(user, 'Options for Trains');
  await pressButton(user, action);
}

test('a conversation opens from the history', async () => {
  const { user } = await renderWithHistory();

  await pressButton(user, 'History');
  await pressButton(user, 'Trains');

  expect(screen.getByText('They run on rails.')).toBeOnTheScreen();
});

test('on a tablet the history stands beside the conversation', async () => {
  setWindowSize(TABLET_WINDOW);
  const { user } = await renderWithHistory();

  await pressButton(user, 'Trains');

  expect(screen.getByText('They run on rails.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Coffee' })).toBeOnTheScreen();
});

test('search finds the text of a message and leaves out the rest', async () => {
  const { user } = await renderWithHistory();
  await pressButton(user, 'History');

  await actAndFlush(() => enterText('Search conversations', 'cafe'));

  expect(await screen.findByText('Try the café nearby.')).toBeOnTheScreen();
  expect(screen.queryByText('Trains')).not.toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  const { user } = await renderWithHistory();
  await pressButton(user, 'History');

  await actAndFlush(() => enterText('Search conversations', 'zebra'));

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a renamed conversation is listed under its new title', async () => {
  const { user } = await renderWithHistory();
  await chooseMenuAction(user, 'Rename');

  enterText('Title', ' Railways ');
  await pressButton(user, 'Save');

  expect(screen.getByRole('button', { name: 'Railways' })).toBeOnTheScreen();
});

test('a blank title cannot be saved', async () => {
  const { user } = await renderWithHistory();
  await chooseMenuAction(user, 'Rename');

  enterText('Title', ' ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a conversation is deleted after a confirmation', async () => {
  const { user } = await renderWithHistory();
  await chooseMenuAction(user, 'Delete');
  expect(screen.getByRole('button', { name: 'Trains' })).toBeOnTheScreen();

  await pressButton(user, 'Delete');

  expect(
    screen.queryByRole('button', { name: 'Trains' }),
  ).not.toBeOnTheScreen();
});

test('export shares the conversation as a Markdown file', async () => {
  const { user, services } = await renderWithHistory();

  await chooseMenuAction(user, 'Export as Markdown');

  expect(services.sharing.files).toMatchObject([
    { path: 'temporary/Trains.md', mimeType: 'text/markdown' },
  ]);
  expect(
    decodeUtf8(await services.fileSystem.readBytes('temporary/Trains.md')),
  ).toContain('They run on rails.');
});

test('a conversation is readable with no model on the phone', async () => {
  const app = await renderWithHistory();
  const { user } = await app.restart(({ storage }) =>
    createModelRecords(storage).remove(app.model.id),
  );
  await pressTile(user, 'AI Chat');

  await pressButton(user, 'History');
  await pressButton(user, 'Trains');

  expect(screen.getByText('They run on rails.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('a conversation continues with another model', async () => {
  const app = await (
    await renderWithHistory()
  ).restart(services => installModel(services, 'gemma-3-1b'));
  await openTask(app.user, 'AI Chat', 'Gemma 3 1B');
  await pressButton(app.user, 'History');
  await pressButton(app.user, 'Trains');

  await completeTurn(app, 'And trams?', 'They do too.');

  expect(
    app.engine.requests[0].prompt.messages.map(message => message.text),
  ).toEqual(['Trains', 'They run on rails.', 'And trams?']);
});
