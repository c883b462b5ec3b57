import { flushPromises } from '../../../../test/helpers/testRuntime';
import { createWords, startChat } from './conversationTestKit';

/** Turns of about 100 tokens. */
async function runTurns(chat, turnCount) {
  for (let index = 0; index < turnCount; index += 1) {
    await chat.completeTurn(
      `Q${index} ${createWords('ask', 19)}`,
      `A${index} ${createWords('say', 71)}`,
    );
    await flushPromises();
  }
}

function getFirstWords(prompt) {
  return prompt.messages.map(message => message.text.split(' ')[0]);
}

test('drops whole oldest turns when the context is full', async () => {
  const chat = await startChat({ modelChanges: { contextLength: 512 } });

  await runTurns(chat, 10);

  expect(getFirstWords(chat.engine.requests[9].prompt)).toEqual([
    'Q6',
    'A6',
    'Q7',
    'A7',
    'Q8',
    'A8',
    'Q9',
  ]);
});

test('records the first message that the model still sees', async () => {
  const chat = await startChat({ modelChanges: { contextLength: 512 } });

  await runTurns(chat, 10);

  const { conversation, messages } = chat.getChat();
  expect(
    messages.find(message => message.id === conversation.firstContextMessageId)
      .text,
  ).toMatch(/^Q6/);
});

test('drops turns in large steps, so that most prompts start like the previous one', async () => {
  const chat = await startChat({ modelChanges: { contextLength: 2048 } });

  await runTurns(chat, 30);

  const firstQuestions = new Set(
    chat.engine.requests.map(request => getFirstWords(request.prompt)[0]),
  );
  expect([...firstQuestions]).toEqual(['Q0', 'Q8', 'Q16']);
});

test('keeps the system prompt when turns are dropped', async () => {
  const chat = await startChat({ modelChanges: { contextLength: 512 } });
  chat.stores.settings.getState().updateSettings({ systemPrompt: 'Be brief.' });

  await runTurns(chat, 10);

  expect(chat.getLastPromptTexts()[0]).toBe('Be brief.');
});

test('prefills the same turns that the next send keeps', async () => {
  const chat = await startChat({ modelChanges: { contextLength: 512 } });
  chat.getChat().prefillWhileVisible(chat.context.disposeSignal);

  await runTurns(chat, 10);

  const prefilledHistories = chat.engine.prefills
    .slice(0, 9)
    .map(prompt => getFirstWords(prompt).slice(0, -1));
  const sentHistories = chat.engine.requests
    .slice(1)
    .map(({ prompt }) => getFirstWords(prompt).slice(0, -1));
  expect(prefilledHistories).toEqual(sentHistories);
});

test('sees dropped turns again after an edit before the cut', async () => {
  const chat = await startChat({ modelChanges: { contextLength: 512 } });
  await runTurns(chat, 10);

  await chat.getChat().editMessage(chat.getChat().messages[2].id, 'Edited');
  await flushPromises();

  expect(getFirstWords(chat.engine.requests.at(-1).prompt)).toEqual([
    'Q0',
    'A0',
    'Edited',
  ]);
});
