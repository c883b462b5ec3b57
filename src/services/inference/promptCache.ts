import { z } from 'zod';
import { DIRECTORIES } from '../../config/directories';
import type { LoadedModelSession } from '../../types/inference';
import type { AppServices } from '../../types/services';
import { BYTES_PER_GB } from '../../utils/format';
import { createStoredValue } from '../storage/storedValue';

export const MAX_PROMPT_CACHE_BYTES = BYTES_PER_GB;
/** A cache file is never worth the last of the user's storage. */
const MIN_FREE_BYTES = BYTES_PER_GB;

const entrySchema = z.object({
  conversationId: z.string(),
  modelId: z.string(),
  signature: z.string(),
  sizeBytes: z.number(),
});
type Entry = z.infer<typeof entrySchema>;

/** One KV cache file per conversation. `save` and `restore` call the engine, so they run inside its queue. */
export interface PromptCache {
  /** Resolves with false when there is no usable file. */
  restore(
    conversationId: string,
    session: LoadedModelSession,
  ): Promise<boolean>;
  save(conversationId: string, session: LoadedModelSession): Promise<void>;
  removeConversation(conversationId: string): Promise<void>;
  removeModel(modelId: string): Promise<void>;
  getSizeBytes(): number;
  clear(): Promise<void>;
}

/** A directory, because the engine may write further files beside the cache file. */
function getCacheDirectory(conversationId: string): string {
  return `${DIRECTORIES.promptCache}/${conversationId}`;
}

export function getCachePath(conversationId: string): string {
  return `${getCacheDirectory(conversationId)}/cache.bin`;
}

export function createPromptCache(services: AppServices): PromptCache {
  const { engine, fileSystem, device } = services;
  /** Least recently used first. */
  const index = createStoredValue(
    services.storage,
    'promptCache',
    z.array(entrySchema),
  );
  /** A save that is under way must not bring back the file of a deleted conversation. */
  const deletedConversationIds = new Set<string>();

  function readEntries(): Entry[] {
    return index.read() ?? [];
  }

  /** The app's version stands for the engine's, whose file format may change. */
  function getSignature({ model, settings }: LoadedModelSession): string {
    return [
      model.id,
      model.checksum,
      settings.backend,
      settings.contextLength,
      device.appVersion,
    ].join('/');
  }

  function markRecentlyUsed(entry: Entry): void {
    index.write([
      ...readEntries().filter(
        other => other.conversationId !== entry.conversationId,
      ),
      entry,
    ]);
  }

  async function removeFile(conversationId: string): Promise<void> {
    await fileSystem.remove(getCacheDirectory(conversationId));
    index.write(
      readEntries().filter(entry => entry.conversationId !== conversationId),
    );
  }

  async function removeExcessFiles(): Promise<void> {
    let totalBytes = 0;
    for (const entry of readEntries().reverse()) {
      totalBytes += entry.sizeBytes;
      if (totalBytes > MAX_PROMPT_CACHE_BYTES) {
        await removeFile(entry.conversationId);
      }
    }
  }

  return {
    async restore(conversationId, session) {
      const entry = readEntries().find(
        candidate => candidate.conversationId === conversationId,
      );
      if (entry?.signature !== getSignature(session)) {
        return false;
      }
      try {
        await engine.restoreCache(
          fileSystem.getAbsolutePath(getCachePath(conversationId)),
        );
      } catch {
        await removeFile(conversationId);
        return false;
      }
      markRecentlyUsed(entry);
      return true;
    },

    async save(conversationId, session) {
      const { freeBytes } = await device.getStorageCapacity();
      if (
        freeBytes < MIN_FREE_BYTES ||
        deletedConversationIds.has(conversationId)
      ) {
        return;
      }
      const path = getCachePath(conversationId);
      const entry = {
        conversationId,
        modelId: session.modelId,
        signature: getSignature(session),
      };
      // Indexed before it is written, so that a file torn by the end of the process is still evicted.
      markRecentlyUsed({ ...entry, sizeBytes: 0 });
      // The engine does not create directories.
      await fileSystem.writeBytes(path, new Uint8Array());
      await engine.saveCache(fileSystem.getAbsolutePath(path));
      markRecentlyUsed({
        ...entry,
        sizeBytes: (await fileSystem.getSize(path)) ?? 0,
      });
      if (deletedConversationIds.has(conversationId)) {
        await removeFile(conversationId);
      }
      await removeExcessFiles();
    },

    removeConversation(conversationId) {
      deletedConversationIds.add(conversationId);
      return removeFile(conversationId);
    },

    async removeModel(modelId) {
      for (const entry of readEntries().filter(
        candidate => candidate.modelId === modelId,
      )) {
        await removeFile(entry.conversationId);
      }
    },

    getSizeBytes: () =>
      readEntries().reduce((total, entry) => total + entry.sizeBytes, 0),

    async clear() {
      await fileSystem.remove(DIRECTORIES.promptCache);
      index.remove();
    },
  };
}
