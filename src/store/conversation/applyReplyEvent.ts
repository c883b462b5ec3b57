import type { ReplyEvent } from '../../services/conversations/generateReply';
import type { Message } from '../../types/conversation';
import type { ConversationScope } from './conversationScope';
import { updateConversation } from './historyActions';

function upsertMessage(messages: Message[], message: Message): Message[] {
  return messages.some(other => other.id === message.id)
    ? messages.map(other => (other.id === message.id ? message : other))
    : [...messages, message];
}

/** Stores what a reply produced, and shows it when its conversation is open. */
export function applyReplyEvent(
  scope: ConversationScope,
  conversationId: string,
  event: ReplyEvent,
): void {
  const { store, repository } = scope;

  function showMessages(
    endedMessageId: string,
    update: (messages: Message[]) => Message[],
  ): void {
    store.setState(({ conversation, messages, liveOutputs }) => {
      const { [endedMessageId]: endedOutput, ...otherOutputs } = liveOutputs;
      return {
        messages:
          conversation?.id === conversationId ? update(messages) : messages,
        liveOutputs: otherOutputs,
      };
    });
  }

  function saveMessage(message: Message): void {
    // The conversation may have been deleted while its reply was stopping.
    if (repository.conversations.read(conversationId) !== undefined) {
      repository.getMessages(conversationId).save(message);
    }
  }

  switch (event.type) {
    case 'output':
      store.setState(state => ({
        liveOutputs: { ...state.liveOutputs, [event.messageId]: event.output },
      }));
      break;
    case 'checkpoint':
      saveMessage(event.message);
      break;
    case 'message':
      showMessages(event.message.id, messages =>
        upsertMessage(messages, event.message),
      );
      saveMessage(event.message);
      break;
    case 'messageDiscarded':
      showMessages(event.messageId, messages =>
        messages.filter(message => message.id !== event.messageId),
      );
      repository.getMessages(conversationId).remove(event.messageId);
      break;
    case 'context':
      updateConversation(scope, conversationId, event.changes);
      break;
  }
}
