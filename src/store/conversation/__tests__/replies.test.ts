import { getNoticeError } from '../../../../test/helpers/testRuntime';
import { CHECKPOINT_INTERVAL_MS } from '../../../services/storage/checkpoints';
import { createWords, startChat } from './conversationTestKit';

afterEach(() => jest.useRealTimers());

test('stores reasoning apart from the answer', async () => {
  const { stores, completeTurn, getChat } = await startChat();
  stores.settings.getState().updateSettings({ isThinkingEnabled: true });

  await completeTurn('2 + 2?', { reasoning: 'Add them.', text: '4' });

  expect(getChat().messages[1]).toMatchObject({
    reasoning: 'Add them.',
    text: '4',
    status: 'done',
  });
});

test('does not feed reasoning into the next turn', async () => {
  const { stores, completeTurn, engine } = await startChat();
  stores.settings.getState().updateSettings({ isThinkingEnabled: true });
  await completeTurn('2 + 2?', { reasoning: 'Add them.', text: '4' });

  await completeTurn('And 3 + 3?');

  expect(engine.requests[1].prompt.messages[1]).toEqual({
    role: 'assistant',
    text: '4',
  });
});

test('keeps thinking off for a model without support', async () => {
  const { stores, completeTurn, engine } = await startChat({
    catalogId: 'gemma-3-1b',
  });
  stores.settings.getState().updateSettings({ isThinkingEnabled: true });

  await completeTurn('Hello');

  expect(engine.requests[0].prompt.isThinkingEnabled).toBe(false);
});

test('keeps the partial text of a stopped reply', async () => {
  const { engine, getChat } = await startChat();
  const reply = engine.queueManualReply();
  const sending = getChat().sendMessage('Count');
  await reply.emitTokens(['One, ', 'two']);

  getChat().stopReply();
  await sending;

  expect(getChat().messages[1]).toMatchObject({
    text: 'One, two',
    status: 'stopped',
  });
});

test('lets no token of a stopped reply enter the next one', async () => {
  const { engine, getChat, getTexts, completeTurn } = await startChat();
  const firstReply = engine.queueManualReply();
  const sending = getChat().sendMessage('First');
  await firstReply.emitTokens(['Old']);
  getChat().stopReply();
  await sending;

  await Promise.all([
    completeTurn('Second', 'New'),
    firstReply.emitTokens([' late']),
  ]);

  expect(getTexts()).toEqual(['First', 'Old', 'Second', 'New']);
});

test('joins an unanswered question to the next, so that roles alternate', async () => {
  const { getChat, completeTurn, getLastPromptTexts } = await startChat();
  const sending = getChat().sendMessage('First');
  getChat().stopReply();
  await sending;

  await completeTurn('Second');

  expect(getLastPromptTexts()).toEqual(['First\n\nSecond']);
});

test('keeps the prompt and the partial text when the process dies mid-reply', async () => {
  jest.useFakeTimers();
  const { engine, getChat, reopenAfterRestart } = await startChat();
  const reply = engine.queueManualReply();
  void getChat().sendMessage('Count');
  await reply.emitTokens(['One']);
  await jest.advanceTimersByTimeAsync(CHECKPOINT_INTERVAL_MS);
  await reply.emitTokens([', two']);

  const { messages } = reopenAfterRestart(getChat().conversation.id);

  expect(messages).toMatchObject([
    { text: 'Count' },
    { text: 'One, two', status: 'stopped' },
  ]);
});

test('saves a reply that ends while another conversation is open', async () => {
  const { engine, getChat } = await startChat();
  const reply = engine.queueManualReply();
  const sending = getChat().sendMessage('Count');
  const { id } = getChat().conversation;
  getChat().startConversation();

  await reply.emitTokens(['One']);
  await reply.finish();
  await sending;

  expect(getChat().messages).toEqual([]);
  expect(getChat().readAllMessages(id)[1]).toMatchObject({
    text: 'One',
    status: 'done',
  });
});

test('records a generation error with the text that came before it', async () => {
  const { completeTurn, getChat } = await startChat();

  await completeTurn('Count', {
    text: 'One two',
    error: new Error('Decode failed'),
  });

  expect(getChat().messages[1]).toMatchObject({
    text: 'One two',
    status: 'error',
    error: { code: 'generationFailed' },
  });
});

test('regenerating replaces the last reply', async () => {
  const { completeTurn, engine, getChat, getTexts } = await startChat();
  await completeTurn('Hello', 'First try');
  engine.queueReply('Second try');

  await getChat().regenerateReply();

  expect(getTexts()).toEqual(['Hello', 'Second try']);
});

test('editing a message discards the turns after it', async () => {
  const { completeTurn, getChat } = await startChat();
  const id = await completeTurn('First');
  await completeTurn('Second');

  await getChat().editMessage(getChat().messages[0].id, 'Edited');

  const questions = getChat()
    .readAllMessages(id)
    .filter(message => message.role === 'user');
  expect(questions.map(message => message.text)).toEqual(['Edited']);
});

test('an edit that exceeds the context discards nothing', async () => {
  const { completeTurn, getChat, getTexts } = await startChat({
    modelChanges: { contextLength: 512 },
  });
  await completeTurn('First');

  const isAccepted = await getChat().editMessage(
    getChat().messages[0].id,
    createWords('word', 600),
  );

  expect(isAccepted).toBe(false);
  expect(getTexts()).toEqual(['First', 'Answer']);
});

test('refuses a message that exceeds the context and keeps it as the draft', async () => {
  const { getChat, stores } = await startChat({
    modelChanges: { contextLength: 512 },
  });
  const text = createWords('word', 600);
  getChat().setDraft(text);

  await getChat().sendMessage(text);

  expect(getNoticeError({ stores }).code).toBe('promptTooLong');
  expect(getChat()).toMatchObject({ draft: text, conversation: null });
});

test('keeps the draft when the message cannot be saved', async () => {
  const { getChat, stores, services } = await startChat();
  getChat().setDraft('Hello');
  services.storage.isWriteFailing = true;

  await getChat().sendMessage('Hello');

  expect(getNoticeError({ stores }).code).toBe('saveFailed');
  expect(getChat().draft).toBe('Hello');
});

test('never cuts a title inside an emoji', async () => {
  const { completeTurn, getChat } = await startChat();

  await completeTurn(`a${'😀'.repeat(80)}`);

  expect(getChat().conversation.title).toBe(`a${'😀'.repeat(58)}…`);
});
