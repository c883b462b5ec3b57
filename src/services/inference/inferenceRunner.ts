import type { GenerationRequest } from '../../types/engine';
import type {
  GenerateOptions,
  InferenceRunner,
  ModelSession,
  TimedGenerationResult,
} from '../../types/inference';
import type { AppServices } from '../../types/services';
import { raceAbort, subscribeToAbort, waitForTimeout } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import type { KeepAwake } from '../device/keepAwake';
import { waitForForeground } from '../device/waitForForeground';
import type { CallQueue, QueueOptions } from './callQueue';
import { createLoadedContext, type LoadedContext } from './loadedContext';
import { getLoadedSession } from './loadedSession';
import { applyOutputLimits, assertPromptFits } from './outputLimits';
import { createOutputStream } from './outputStream';
import type { PromptCache } from './promptCache';

/** Writing a cache file cannot be interrupted, so it waits for a pause in the calls. */
export const CACHE_SAVE_DELAY_MS = 500;

interface RunnerDependencies {
  services: AppServices;
  queue: CallQueue;
  modelSession: ModelSession;
  promptCache: PromptCache;
  keepAwake: KeepAwake;
}

type Job<Result> = (
  context: LoadedContext,
  signal: AbortSignal,
) => Promise<Result>;

export function createInferenceRunner({
  services,
  queue,
  modelSession,
  promptCache,
  keepAwake,
}: RunnerDependencies): InferenceRunner {
  const { engine, lifecycle, clock, device } = services;
  let loadedContext: LoadedContext | null = null;
  /** A failure reloads the model, and a reload starts the next prefill, which could fail forever. */
  let failedModelId: string | undefined;

  function getLoadedContext(): LoadedContext {
    const session = getLoadedSession(modelSession);
    if (loadedContext?.session !== session) {
      loadedContext = createLoadedContext(services, promptCache, session);
    }
    return loadedContext;
  }

  /** Resolves with null as soon as the caller aborts; the queue still waits for the engine to finish its batch. */
  function enqueueJob<Result>(
    job: Job<Result>,
    options: QueueOptions = {},
  ): Promise<Result | null> {
    const result = queue.enqueue(async signal => {
      // Metal fails when it is used in the background.
      await waitForForeground(lifecycle, signal);
      return signal.aborted ? null : job(getLoadedContext(), signal);
    }, options);
    return raceAbort(result, options.signal);
  }

  /** Idle work only saves time, so its failure is not reported. */
  async function enqueueIdleJob(
    job: Job<void>,
    signal?: AbortSignal,
  ): Promise<void> {
    await enqueueJob(job, { signal, isIdleWork: true }).catch(() => null);
  }

  /** Runs an engine call that `signal` stops. Resolves with null when it is aborted already, or fails while it stops. */
  async function runStoppableCall<Result>(
    { session }: LoadedContext,
    signal: AbortSignal,
    call: () => Promise<Result>,
  ): Promise<Result | null> {
    if (signal.aborted) {
      return null;
    }
    const unsubscribe = subscribeToAbort(signal, () => engine.stop());
    try {
      const result = await call();
      failedModelId = undefined;
      return result;
    } catch (cause) {
      // Metal fails the batch that is running when the app leaves the foreground.
      const wasStopping = signal.aborted;
      unsubscribe();
      // After an exception the native context stays busy until it is released.
      if (modelSession.getState() === session) {
        void modelSession.load(session.model, { isForced: true });
      }
      if (wasStopping) {
        return null;
      }
      failedModelId = session.modelId;
      throw toAppError(cause, 'generationFailed');
    } finally {
      unsubscribe();
    }
  }

  function scheduleCacheSave(cacheId: string | undefined): void {
    if (cacheId === undefined || !queue.isEmpty()) {
      return;
    }
    void enqueueIdleJob(async (context, signal) => {
      await waitForTimeout(CACHE_SAVE_DELAY_MS, signal);
      if (!signal.aborted) {
        await context.saveChangedCache();
      }
    });
  }

  async function generate(
    request: GenerationRequest,
    options: GenerateOptions = {},
  ): Promise<TimedGenerationResult> {
    const stream = createOutputStream(clock, output =>
      options.onOutput?.(output),
    );
    const releaseKeepAwake = keepAwake.acquire();

    const result = await enqueueJob(
      async (context, signal) => {
        await context.prepareMedia(request.prompt);
        const promptTokenCount = await engine.countTokens(request.prompt);
        assertPromptFits(promptTokenCount, context.session);
        const limitedRequest = applyOutputLimits(
          request,
          context.session.settings.contextLength - promptTokenCount,
        );
        await context.selectCache(options.cacheId);
        if (options.isCacheCleared) {
          await engine.clearCache();
        }
        const engineResult = await runStoppableCall(context, signal, () =>
          engine.generate(limitedRequest, stream.push),
        );
        if (engineResult !== null && engineResult.outputTokenCount > 0) {
          context.markCacheChanged();
        }
        return engineResult;
      },
      { signal: options.signal },
    ).finally(() => {
      stream.close();
      releaseKeepAwake();
    });
    scheduleCacheSave(options.cacheId);
    return stream.createResult(result);
  }

  return {
    generate,

    async countTokens(prompt, { signal } = {}) {
      const tokenCount = await enqueueJob(
        async context => {
          await context.prepareMedia(prompt);
          return engine.countTokens(prompt);
        },
        { signal },
      );
      if (tokenCount === null) {
        throw new AppError('cancelled', 'countTokens was aborted');
      }
      return tokenCount;
    },

    benchmark(request, options = {}) {
      return enqueueJob(
        async (context, signal) => {
          await context.selectCache(undefined);
          return runStoppableCall(context, signal, () =>
            engine.benchmark(request),
          );
        },
        { signal: options.signal },
      ).finally(keepAwake.acquire());
    },

    preloadProjector: signal =>
      enqueueIdleJob(async context => {
        if (!(await device.isLowPowerMode())) {
          await context.loadProjector();
        }
      }, signal),

    async prefill(prompt, { cacheId, signal: callerSignal } = {}) {
      await enqueueIdleJob(async (context, signal) => {
        if (
          context.session.modelId === failedModelId ||
          (await device.isLowPowerMode())
        ) {
          return;
        }
        await context.prepareMedia(prompt);
        assertPromptFits(await engine.countTokens(prompt), context.session);
        if (context.getCacheId() !== cacheId && !signal.aborted) {
          await context.saveChangedCache();
          await context.selectCache(cacheId);
        }
        await runStoppableCall(context, signal, () => engine.prefill(prompt));
        if (!signal.aborted && !context.hasCacheFile()) {
          context.markCacheChanged();
        }
      }, callerSignal);
      scheduleCacheSave(cacheId);
    },
  };
}
