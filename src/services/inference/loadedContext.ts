import type { Prompt } from '../../types/engine';
import type { LoadedModelSession } from '../../types/inference';
import type { AppServices } from '../../types/services';
import { AppError, toAppError } from '../../utils/appError';
import { runWithLoadMarker } from './loadMarker';
import type { PromptCache } from './promptCache';

/** Tracks what one native context holds besides the weights: the projector and a conversation's KV cache. */
export interface LoadedContext {
  session: LoadedModelSession;
  /** Has no effect when the projector is in memory. */
  loadProjector(): Promise<void>;
  /** Loads the projector when `prompt` has media. */
  prepareMedia(prompt: Prompt): Promise<void>;
  /** Restores the file of `cacheId` unless its cache is in memory. Undefined stands for work without a file. */
  selectCache(cacheId: string | undefined): Promise<void>;
  getCacheId(): string | undefined;
  /** Call only after a whole prompt was evaluated: until then, the memory may hold another conversation's tokens. */
  markCacheChanged(): void;
  hasCacheFile(): boolean;
  saveChangedCache(): Promise<void>;
}

export function hasMedia(prompt: Prompt): boolean {
  return (
    prompt.kind === 'chat' &&
    prompt.messages.some(message => message.role === 'user' && message.media)
  );
}

export function createLoadedContext(
  { engine, fileSystem, storage }: AppServices,
  promptCache: PromptCache,
  session: LoadedModelSession,
): LoadedContext {
  const { model, settings } = session;
  let isProjectorLoaded = false;
  let selectedCacheId: string | undefined;
  let isCacheChanged = false;
  let hasCacheFile = false;

  async function loadProjector(): Promise<void> {
    if (isProjectorLoaded) {
      return;
    }
    const projector = model.files.find(file => file.role === 'projector');
    if (projector === undefined) {
      throw new AppError(
        'projectorMissing',
        `modelId=${model.id} has no projector file`,
        { name: model.name },
      );
    }
    try {
      await runWithLoadMarker(storage, { modelId: model.id, settings }, () =>
        engine.loadProjector(fileSystem.getAbsolutePath(projector.path)),
      );
    } catch (cause) {
      throw new AppError('projectorLoadFailed', toAppError(cause).message, {
        name: model.name,
      });
    }
    isProjectorLoaded = true;
  }

  return {
    session,
    loadProjector,
    async prepareMedia(prompt) {
      if (hasMedia(prompt)) {
        await loadProjector();
      }
    },
    async selectCache(cacheId) {
      if (cacheId !== selectedCacheId) {
        selectedCacheId = cacheId;
        isCacheChanged = false;
        hasCacheFile =
          cacheId !== undefined &&
          (await promptCache.restore(cacheId, session));
      }
    },
    getCacheId: () => selectedCacheId,
    markCacheChanged() {
      isCacheChanged = true;
    },
    hasCacheFile: () => hasCacheFile,
    async saveChangedCache() {
      if (selectedCacheId !== undefined && isCacheChanged) {
        isCacheChanged = false;
        hasCacheFile = true;
        await promptCache.save(selectedCacheId, session);
      }
    },
  };
}
