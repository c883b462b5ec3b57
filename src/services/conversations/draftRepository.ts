import { z } from 'zod';
import type { ConversationTask } from '../../types/conversation';
import type { KeyValueStorage } from '../../types/platform';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

const pendingImageSchema = z.object({
  conversationId: z.string(),
  imageUri: z.string(),
});

/** What the user has prepared but not sent. An undefined `conversationId` stands for the new conversation. */
export interface DraftRepository {
  readText(conversationId: string | undefined): string;
  writeText(conversationId: string | undefined, text: string): void;
  /** The photo of the new conversation, and the id that the conversation will get. */
  pendingImage: StoredValue<z.infer<typeof pendingImageSchema>>;
}

export function createDraftRepository(
  storage: KeyValueStorage,
  task: ConversationTask,
): DraftRepository {
  function getKey(conversationId = 'new'): string {
    return `draft/${task}/${conversationId}`;
  }

  return {
    readText: conversationId => storage.getString(getKey(conversationId)) ?? '',
    writeText(conversationId, text) {
      if (text === '') {
        storage.remove(getKey(conversationId));
      } else {
        storage.setString(getKey(conversationId), text);
      }
    },
    pendingImage: createStoredValue(
      storage,
      `pendingImage/${task}`,
      pendingImageSchema,
    ),
  };
}
