import type { Prompt } from '../../types/engine';
import type { LoadedModelSession } from '../../types/inference';
import type { AppServices } from '../../types/services';
import { AppError, toAppError } from '../../utils/appError';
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
  markCacheChanged(): void;
  saveChangedCache(): Promise<void>;
}

function hasMedia(prompt: Prompt): boolean {
  return (
    prompt.kind === 'chat' &&
    prompt.messages.some(message => message.role === 'user' && message.media)
  );
}

export function createLoadedContext(
  { engine, fileSystem }: AppServices,
  promptCache: PromptCache,
  session: LoadedModelSession,
): LoadedContext {
  const { model } = session;
  let isProjectorLoaded = false;
  let selectedCacheId: string | undefined;
  let isCacheChanged = false;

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
      await engine.loadProjector(fileSystem.getAbsolutePath(projector.path));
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
        isCacheChanged =
          cacheId !== undefined &&
          !(await promptCache.restore(cacheId, session));
      }
    },
    getCacheId: () => selectedCacheId,
    markCacheChanged() {
      isCacheChanged = true;
    },
    async saveChangedCache() {
      if (selectedCacheId !== undefined && isCacheChanged) {
        isCacheChanged = false;
        await promptCache.save(selectedCacheId, session);
      }
    },
  };
}
