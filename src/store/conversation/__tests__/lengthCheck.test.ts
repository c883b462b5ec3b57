import { flushPromises } from '../../../../test/helpers/testRuntime';
import { createWords, startChat } from './conversationTestKit';

const LONG_MESSAGE = createWords('word', 400);

/** Sends a long message while Prompt Lab holds the engine. */
async function sendBehindPromptRun() {
  const chat = await startChat();
  const promptRun = chat.engine.queueManualReply();
  chat.stores.promptLab.getState().updateDraft({ input: 'Hello' });
  void chat.stores.promptLab.getState().runDraft();
  await promptRun.emitTokens(['One']);
  chat.getChat().setDraft(LONG_MESSAGE);
  void chat.getChat().sendMessage(LONG_MESSAGE);
  await flushPromises();
  return { ...chat, promptRun };
}

test('shows that a long message waits for its length check', async () => {
  const { getChat } = await sendBehindPromptRun();

  expect(getChat().isCheckingLength).toBe(true);
});

test('a stop during the length check keeps the message as the draft', async () => {
  const { getChat, promptRun } = await sendBehindPromptRun();

  getChat().stopReply();
  await promptRun.finish();
  await flushPromises();

  expect(getChat()).toMatchObject({
    isCheckingLength: false,
    messages: [],
    draft: LONG_MESSAGE,
  });
});
