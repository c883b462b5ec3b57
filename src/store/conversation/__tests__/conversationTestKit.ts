import { startRuntimeWithModel } from '../../../../test/helpers/testRuntime';

/** A loaded model and the AI Chat store, whose current state `getChat` returns. */
export async function startChat(setup?) {
  const runtime = await startRuntimeWithModel(setup);
  const getChat = runtime.stores.chatConversation.getState;
  return {
    ...runtime,
    getChat,
    getTexts: () => getChat().messages.map(message => message.text),
    getLastPromptTexts: () =>
      runtime.engine.requests
        .at(-1)
        .prompt.messages.map(message => message.text),
    async completeTurn(question, answer = 'Answer') {
      runtime.engine.queueReply(answer);
      await getChat().sendMessage(question);
      return getChat().conversation?.id;
    },
    /** Restarts the app and returns the state of the reopened conversation. */
    reopenAfterRestart(conversationId, prepare?) {
      const getState =
        runtime.restart(prepare).stores.chatConversation.getState;
      getState().openConversation(conversationId);
      return getState();
    },
  };
}

export function createWords(word, count) {
  return Array(count).fill(word).join(' ');
}
