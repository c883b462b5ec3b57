import { fireEvent, screen } from '@testing-library/react-native';
import {
  completeTurn,
  enterText,
  pressButton,
  sendMessage,
} from '../../../../test/helpers/chatActions';
import {
  actAndFlush,
  openTask,
  renderTask,
} from '../../../../test/helpers/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openParameters() {
  const app = await renderTask('AI Chat', {
    modelChanges: { recommendedParams: { temperature: 1.2 } },
  });
  await pressButton(app.user, 'Parameters');
  return app;
}

test.each([
  ['0,7', '0.7'],
  ['', '1.2'],
  ['.', '1.2'],
  ['1e9', '2'],
  ['-1', '0'],
])('a temperature typed as %j becomes %s', async (typedText, expectedText) => {
  await openParameters();

  enterText('Temperature value', typedText);
  fireEvent(screen.getByLabelText('Temperature value'), 'blur');

  expect(screen.getByLabelText('Temperature value')).toHaveDisplayValue(
    expectedText,
  );
});

test('a typed parameter reaches the model without leaving its field', async () => {
  const app = await openParameters();
  enterText('Top-k value', '7');
  await pressButton(app.user, 'Done');

  await completeTurn(app, 'Hello', 'Hi.');

  expect(app.engine.requests[0].params).toMatchObject({
    temperature: 1.2,
    topK: 7,
  });
});

test('a slider sets its parameter without floating-point noise', async () => {
  await openParameters();

  fireEvent(
    screen.getByLabelText('Temperature'),
    'slidingComplete',
    0.35000002,
  );

  expect(screen.getByLabelText('Temperature value')).toHaveDisplayValue('0.35');
});

test('a screen reader can move a slider without a drag', async () => {
  const { user } = await openParameters();

  fireEvent(screen.getByLabelText('Temperature'), 'valueChange', 0.4);
  await pressButton(user, 'Done');

  expect(screen.getByRole('button', { name: 'Parameters' })).toHaveTextContent(
    '0.4',
  );
});

test('parameters survive a restart', async () => {
  const app = await openParameters();
  enterText('Temperature value', '0.3');

  const { user } = await app.restart();
  await openTask(user, 'AI Chat');

  expect(screen.getByRole('button', { name: 'Parameters' })).toHaveTextContent(
    '0.3',
  );
});

test('Reset restores the recommended value, also in the field being edited', async () => {
  const { user } = await openParameters();
  enterText('Temperature value', '0.3');

  await pressButton(user, 'Reset');

  expect(screen.getByLabelText('Temperature value')).toHaveDisplayValue('1.2');
});

test('the system prompt leads the next request', async () => {
  const app = await renderTask('AI Chat');
  await pressButton(app.user, 'System prompt');
  enterText('Instructions', 'Answer in French.');
  await pressButton(app.user, 'Done');

  await completeTurn(app, 'Hello', 'Bonjour.');

  expect(app.engine.requests[0].prompt.messages[0]).toMatchObject({
    role: 'system',
    text: 'Answer in French.',
  });
});

test('reopening the screen evaluates the conversation ahead of the next message', async () => {
  const app = await renderTask('AI Chat');
  await completeTurn(app, 'Hello', 'Hi there.');
  await pressButton(app.user, 'Back');
  app.engine.prefills.length = 0;

  await openTask(app.user, 'AI Chat');
  await actAndFlush();

  expect(JSON.stringify(app.engine.prefills)).toContain('Hi there.');
});

test('a long message can be stopped while its length is checked', async () => {
  const { user, engine } = await renderTask('AI Chat');
  const longMessage = 'word '.repeat(2000).trim();
  engine.holdNext('countTokens');
  await sendMessage(user, longMessage);

  await pressButton(user, 'Stop');

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
