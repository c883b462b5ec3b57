import { DRAFT_PAUSE_MS } from '../idlePrefill';
import { createWords, startChat } from './conversationTestKit';

async function startVisibleChat() {
  const chat = await startChat();
  const visibility = new AbortController();
  chat.getChat().prefillWhileVisible(visibility.signal);
  async function getPrefilledTexts() {
    await jest.advanceTimersByTimeAsync(DRAFT_PAUSE_MS);
    return chat.engine.prefills.at(-1)?.messages.map(message => message.text);
  }
  return { ...chat, visibility, getPrefilledTexts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('prefills the last answer while the user reads it', async () => {
  const { completeTurn, getPrefilledTexts } = await startVisibleChat();

  await completeTurn('Hello', 'Hi');

  expect(await getPrefilledTexts()).toEqual(['Hello', 'Hi', '']);
});

test('prefills the finished words of a long draft', async () => {
  const { getChat, getPrefilledTexts } = await startVisibleChat();

  getChat().setDraft(`${createWords('word', 50)} unfini`);

  expect(await getPrefilledTexts()).toEqual([createWords('word', 50)]);
});

test('prefills again when Thinking is toggled', async () => {
  const { completeTurn, getPrefilledTexts, stores, engine } =
    await startVisibleChat();
  await completeTurn('Hello');
  await getPrefilledTexts();

  stores.settings.getState().updateSettings({ isThinkingEnabled: true });
  await getPrefilledTexts();

  expect(engine.prefills.map(prompt => prompt.isThinkingEnabled)).toEqual([
    false,
    true,
  ]);
});

test('does not prefill once the screen is hidden', async () => {
  const { completeTurn, getPrefilledTexts, visibility } =
    await startVisibleChat();

  visibility.abort();
  await completeTurn('Hello');

  expect(await getPrefilledTexts()).toBeUndefined();
});

test('does not prefill in the background', async () => {
  const { getChat, getPrefilledTexts, services } = await startVisibleChat();

  services.lifecycle.setForeground(false);
  getChat().setDraft(createWords('word', 50));

  expect(await getPrefilledTexts()).toBeUndefined();
});
