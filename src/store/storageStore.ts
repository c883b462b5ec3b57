import { createStore, type StoreApi } from 'zustand/vanilla';
import { DIRECTORIES } from '../config/directories';
import type { ConversationState } from './conversation/conversationState';
import type { StoreContext } from './storeContext';
import type { TranscriptState } from './transcript/transcriptState';

export type StorageKind = 'conversations' | 'recordings' | 'promptCache';

export interface StorageState {
  /** Bytes by kind; null until `measureUsage` has finished. */
  usage: Record<StorageKind, number> | null;
  conversationCount: number;
  measureUsage(): Promise<void>;
  clearStorage(kind: StorageKind): Promise<void>;
}

export function createStorageStore(
  { services, promptCache, notices }: StoreContext,
  conversationStores: StoreApi<ConversationState>[],
  transcripts: StoreApi<TranscriptState>,
): StoreApi<StorageState> {
  const { showError } = notices.getState();
  const clearByKind: Record<StorageKind, () => Promise<unknown>> = {
    conversations: () =>
      Promise.all(
        conversationStores.map(store =>
          store.getState().deleteAllConversations(),
        ),
      ),
    recordings: () => transcripts.getState().deleteAllTranscripts(),
    promptCache: promptCache.clear,
  };

  async function measureDirectory(directory: string): Promise<number> {
    const files = await services.fileSystem.listFiles(directory);
    return files.reduce((total, file) => total + file.sizeBytes, 0);
  }

  return createStore<StorageState>((set, get) => ({
    usage: null,
    conversationCount: 0,
    async measureUsage() {
      try {
        set({
          conversationCount: conversationStores.reduce(
            (total, store) => total + store.getState().countConversations(),
            0,
          ),
          usage: {
            conversations:
              (await measureDirectory(DIRECTORIES.images)) +
              (await measureDirectory(DIRECTORIES.thumbnails)),
            recordings: await measureDirectory(DIRECTORIES.audio),
            promptCache: promptCache.getSizeBytes(),
          },
        });
      } catch (error) {
        showError(error);
      }
    },
    async clearStorage(kind) {
      await clearByKind[kind]().catch(showError);
      await get().measureUsage();
    },
  }));
}
