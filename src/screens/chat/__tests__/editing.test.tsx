import { screen } from '@testing-library/react-native';
import {
  completeTurn,
  enterText,
  pressButton,
} from '../../../../test/helpers/chatActions';
import { renderTask } from '../../../../test/helpers/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two turns, with the editor open on `question` and holding "Edited question". */
async function startEditing(question) {
  const app = await renderTask('AI Chat');
  await completeTurn(app, 'First question', 'First answer');
  await completeTurn(app, 'Second question', 'Second answer');
  await pressButton(app.user, question);
  await pressButton(app.user, 'Edit and resend');
  enterText('Your message', 'Edited question');
  app.engine.queueReply('New answer');
  return app;
}

test('the last message is resent without a confirmation', async () => {
  const { user } = await startEditing('Second question');

  await pressButton(user, 'Resend');

  expect(await screen.findByText('New answer')).toBeOnTheScreen();
  expect(screen.queryByText('Second answer')).not.toBeOnTheScreen();
});

test('resending an earlier message discards the later turns after a confirmation', async () => {
  const { user } = await startEditing('First question');

  await pressButton(user, 'Resend');
  await pressButton(user, 'Discard and resend');

  expect(await screen.findByText('New answer')).toBeOnTheScreen();
  expect(screen.queryByText(/^(First|Second) answer$/)).not.toBeOnTheScreen();
  expect(screen.queryByText('Second question')).not.toBeOnTheScreen();
});

test('cancelling the confirmation keeps the later turns', async () => {
  const { user } = await startEditing('First question');

  await pressButton(user, 'Resend');
  await pressButton(user, 'Cancel');

  expect(screen.getByText('Second answer')).toBeOnTheScreen();
});

test('an edit is still there after its sheet was closed', async () => {
  const { user } = await startEditing('First question');

  await pressButton(user, 'Close');
  await pressButton(user, 'First question');
  await pressButton(user, 'Edit and resend');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(
    'Edited question',
  );
});
