import {
  conversationSchema,
  messageSchema,
  type Conversation,
  type ConversationTask,
  type Message,
} from '../../types/conversation';
import type { AppServices } from '../../types/services';
import { createId } from '../../utils/id';
import { getThumbnailPath } from '../skills/thumbnails';
import {
  createRecordCollection,
  type RecordCollection,
} from '../storage/recordCollection';

/** The stored conversations of one task, ordered by their last update. */
export interface ConversationRepository {
  conversations: RecordCollection<Conversation>;
  getMessages(conversationId: string): RecordCollection<Message>;
  createMessage(
    conversationId: string,
    fields: Pick<Message, 'role' | 'text' | 'status'> & Partial<Message>,
  ): Message;
  removeMessagesAfter(
    conversationId: string,
    lastKeptId: string,
  ): Promise<void>;
  /** The records are gone when this returns; the promise covers their files. */
  removeConversations(ids: string[]): Promise<void>;
}

export function createConversationRepository(
  { storage, fileSystem, clock }: AppServices,
  task: ConversationTask,
): ConversationRepository {
  const conversations = createRecordCollection(
    storage,
    `conversation/${task}`,
    conversationSchema,
  );

  function getMessages(conversationId: string): RecordCollection<Message> {
    return createRecordCollection(
      storage,
      `message/${conversationId}`,
      messageSchema,
    );
  }

  /** The records are gone when this returns; the promise covers their thumbnails. */
  async function removeMessages(
    conversationId: string,
    ids: string[],
  ): Promise<void> {
    const messages = getMessages(conversationId);
    const toolMessages =
      task === 'skills'
        ? messages.readMany(ids).filter(message => message.role === 'tool')
        : [];
    messages.remove(...ids);
    await Promise.all(
      toolMessages.map(message =>
        fileSystem.remove(getThumbnailPath(message.id)),
      ),
    );
  }

  return {
    conversations,
    getMessages,
    createMessage(conversationId, fields) {
      const timeMs = clock.getTime();
      return {
        id: createId(timeMs),
        conversationId,
        createdAt: new Date(timeMs).toISOString(),
        ...fields,
      };
    },
    removeMessagesAfter(conversationId, lastKeptId) {
      const ids = getMessages(conversationId).getIds();
      return removeMessages(
        conversationId,
        ids.includes(lastKeptId) ? ids.slice(ids.indexOf(lastKeptId) + 1) : [],
      );
    },
    async removeConversations(ids) {
      const imageUris = conversations
        .readMany(ids)
        .flatMap(conversation => conversation.imageUri ?? []);
      const messageRemovals = ids.map(id =>
        removeMessages(id, getMessages(id).getIds()),
      );
      conversations.remove(...ids);
      await Promise.all([
        ...messageRemovals,
        ...imageUris.map(imageUri => fileSystem.remove(imageUri)),
      ]);
    },
  };
}
