import { DIRECTORIES } from '../../config/directories';
import type { Message } from '../../types/conversation';
import { createId } from '../../utils/id';
import { reportFailure } from '../reportFailure';
import type { ConversationScope } from './conversationScope';
import type { ConversationState } from './conversationState';

const MESSAGE_PAGE_SIZE = 20;

type OpenState = Pick<
  ConversationState,
  | 'conversation'
  | 'messages'
  | 'hasOlderMessages'
  | 'isReplying'
  | 'draft'
  | 'imageUri'
>;
type OpenActions = Pick<
  ConversationState,
  | 'setDraft'
  | 'startConversation'
  | 'startImageConversation'
  | 'openConversation'
  | 'loadOlderMessages'
>;

export function readNewConversationState({
  drafts,
}: ConversationScope): OpenState {
  return {
    conversation: null,
    messages: [],
    hasOlderMessages: false,
    isReplying: false,
    draft: drafts.readText(undefined),
    imageUri: drafts.pendingImage.read()?.imageUri ?? null,
  };
}

/** A message that is stored as streaming without an active reply was cut off by the end of the process. */
export function readMessages(
  { context, repository, activeReplies }: ConversationScope,
  conversationId: string,
  ids?: string[],
): Message[] {
  const collection = repository.getMessages(conversationId);
  return collection.readMany(ids).map(message => {
    if (message.status !== 'streaming' || activeReplies.has(conversationId)) {
      return message;
    }
    const stoppedMessage: Message = { ...message, status: 'stopped' };
    reportFailure(context.notices, () => collection.save(stoppedMessage));
    return stoppedMessage;
  });
}

/** Actions that choose the open conversation and page through it. */
export function createOpenActions(scope: ConversationScope): OpenActions {
  const { store, repository, drafts, activeReplies } = scope;
  const { fileSystem, clock } = scope.context.services;

  /** The page of messages before `nextMessageId`, or the newest page. */
  function readPage(
    conversationId: string,
    nextMessageId?: string,
  ): Pick<OpenState, 'messages' | 'hasOlderMessages'> {
    const ids = repository.getMessages(conversationId).getIds();
    let startIndex =
      nextMessageId === undefined ? ids.length : ids.indexOf(nextMessageId);
    let messages: Message[] = [];
    // A page of unreadable records must not hide the readable ones before it.
    while (messages.length === 0 && startIndex > 0) {
      const endIndex = startIndex;
      startIndex = Math.max(0, endIndex - MESSAGE_PAGE_SIZE);
      messages = readMessages(
        scope,
        conversationId,
        ids.slice(startIndex, endIndex),
      );
    }
    return { messages, hasOlderMessages: startIndex > 0 };
  }

  function showNewConversation(pendingImage?: {
    conversationId: string;
    imageUri: string;
  }): void {
    const replacedImageUri = drafts.pendingImage.read()?.imageUri;
    if (pendingImage) {
      drafts.pendingImage.write(pendingImage);
    } else {
      drafts.pendingImage.remove();
    }
    store.setState(readNewConversationState(scope));
    if (replacedImageUri !== undefined) {
      fileSystem
        .remove(replacedImageUri)
        .catch(scope.context.notices.getState().showError);
    }
  }

  return {
    setDraft(draft) {
      store.setState({ draft });
      reportFailure(scope.context.notices, () =>
        drafts.writeText(store.getState().conversation?.id, draft),
      );
    },

    startConversation: () => showNewConversation(),

    async startImageConversation(temporaryPath) {
      const conversationId = createId(clock.getTime());
      const imageUri = `${DIRECTORIES.images}/${conversationId}.jpg`;
      await fileSystem.move(temporaryPath, imageUri);
      try {
        showNewConversation({ conversationId, imageUri });
      } catch (error) {
        await fileSystem.remove(imageUri);
        throw error;
      }
    },

    openConversation(id) {
      const conversation = repository.conversations.read(id);
      if (conversation !== undefined) {
        store.setState({
          conversation,
          ...readPage(id),
          isReplying: activeReplies.has(id),
          draft: drafts.readText(id),
          imageUri: conversation.imageUri ?? null,
        });
      }
    },

    loadOlderMessages() {
      const { conversation, messages, hasOlderMessages } = store.getState();
      if (conversation !== null && hasOlderMessages) {
        const page = readPage(conversation.id, messages[0]?.id);
        store.setState({ ...page, messages: [...page.messages, ...messages] });
      }
    },
  };
}
