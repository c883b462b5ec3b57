import { startChat } from './conversationTestKit';

async function createConversations(chat, questions) {
  const ids = [];
  for (const question of questions) {
    chat.getChat().startConversation();
    ids.push(await chat.completeTurn(question));
  }
  return ids;
}

function searchHistory(chat, query) {
  return chat.getChat().searchHistory(query, new AbortController().signal);
}

test('lists the most recently continued conversation first after a restart', async () => {
  const chat = await startChat();
  const [firstId] = await createConversations(chat, ['Apples', 'Pears']);
  chat.getChat().openConversation(firstId);
  await chat.completeTurn('More');

  const getChat = chat.restart().stores.chatConversation.getState;
  getChat().loadMoreHistory();

  expect(getChat().history.map(entry => entry.title)).toEqual([
    'Apples',
    'Pears',
  ]);
});

test('reads no conversation or message at launch', async () => {
  const chat = await startChat();
  await chat.completeTurn('Hello');
  let getString;

  chat.restart(
    services => (getString = jest.spyOn(services.storage, 'getString')),
  );

  expect(
    getString.mock.calls.flat().filter(key => /conversation|message/.test(key)),
  ).toEqual([]);
});

test('opens a long conversation one page at a time', async () => {
  const chat = await startChat();
  for (let index = 0; index < 15; index += 1) {
    await chat.completeTurn(`Question ${index}`);
  }
  chat.getChat().openConversation(chat.getChat().conversation.id);
  expect(chat.getChat().messages).toHaveLength(20);

  chat.getChat().loadOlderMessages();

  expect(chat.getChat().messages).toHaveLength(30);
});

test('opens the rest of a conversation when one message is invalid JSON', async () => {
  const chat = await startChat();
  const id = await chat.completeTurn('Hello', 'Hi');
  const key = `message/${id}/${chat.getChat().messages[0].id}`;

  const { messages } = chat.reopenAfterRestart(id, services =>
    services.storage.setString(key, '{"id":'),
  );

  expect(messages.map(message => message.text)).toEqual(['Hi']);
});

test('keeps the draft of a conversation across a restart', async () => {
  const chat = await startChat();
  const id = await chat.completeTurn('Hello');

  chat.getChat().setDraft('Unsent');

  expect(chat.reopenAfterRestart(id).draft).toBe('Unsent');
});

test('finds text in a message regardless of case and accents', async () => {
  const chat = await startChat();
  await chat.completeTurn('Where to?', 'Try the Café Lumière.');

  expect(await searchHistory(chat, 'cafe lumiere')).toMatchObject([
    { excerpt: 'Try the Café Lumière.' },
  ]);
});

test('finds a conversation by its new title', async () => {
  const chat = await startChat();
  const [id] = await createConversations(chat, ['Apples', 'Pears']);

  chat.getChat().renameConversation(id, ' Orchard plan ');

  expect(await searchHistory(chat, 'orchard')).toMatchObject([
    { conversation: { id, title: 'Orchard plan' } },
  ]);
});

test('leaves no record of a conversation that is deleted mid-reply', async () => {
  const { engine, getChat, services } = await startChat();
  const reply = engine.queueManualReply();
  const sending = getChat().sendMessage('Secret');
  await reply.emitTokens(['One', 'two']);
  const { id } = getChat().conversation;

  await getChat().deleteConversation(id);
  await sending;

  expect(services.storage.getAllKeys().filter(key => key.includes(id))).toEqual(
    [],
  );
});

test('deletes all of 120 conversations', async () => {
  const chat = await startChat();
  await createConversations(chat, Array(120).fill('Hello'));

  await chat.getChat().deleteAllConversations();

  expect(
    chat.services.storage
      .getAllKeys()
      .filter(key => /conversation|message/.test(key)),
  ).toEqual([]);
});
