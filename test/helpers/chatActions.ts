import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush, type RenderedApp, type User } from './renderApp';

/** Presses the topmost button of that name, and renders what follows without a timer. */
export async function pressButton(
  user: User,
  name: string | RegExp,
): Promise<void> {
  await user.press(screen.getAllByRole('button', { name }).at(-1)!);
  await actAndFlush();
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function sendMessage(
  user: User,
  text: string,
  fieldLabel = 'Message',
): Promise<void> {
  enterText(fieldLabel, text);
  await pressButton(user, 'Send');
}

/** One whole turn in AI Chat. */
export async function completeTurn(
  { user, engine }: RenderedApp,
  question: string,
  answer: string,
): Promise<void> {
  engine.queueReply(answer);
  await sendMessage(user, question);
  await screen.findByRole('button', { name: 'Send' });
}

/** Sends a message, and returns its reply to be fed token by token. */
export async function startManualReply(
  { user, engine }: RenderedApp,
  question = 'Count to ten',
) {
  const reply = engine.queueManualReply();
  await sendMessage(user, question);
  return reply;
}
