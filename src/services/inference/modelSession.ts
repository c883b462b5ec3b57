import type {
  LoadedModelSession,
  LoadOptions,
  ModelSession,
  SessionState,
} from '../../types/inference';
import type { Model } from '../../types/model';
import type { AppServices } from '../../types/services';
import type { Settings } from '../../types/settings';
import { raceAbort } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import { createEmitter } from '../../utils/emitter';
import { getTimestamp } from '../../utils/timestamp';
import { detectAppSwitch } from '../device/detectAppSwitch';
import { waitForForeground } from '../device/waitForForeground';
import type { CallQueue } from './callQueue';
import {
  getRequestedSettings,
  resolveThreadCount,
  type RequestedSettings,
} from './engineSettings';
import { runWithLoadMarker } from './loadMarker';

const SLOW_LOAD_MS = 90_000;

interface LoadAttempt {
  /** Equal for two requests that would produce the same native context. */
  key: string;
  controller: AbortController;
  result: Promise<boolean>;
}

/** False after a failure, and after a fallback to the CPU or to decoding without the drafter. */
function isFullGpuLoad(outcome: SessionState): boolean {
  return (
    outcome.status === 'ready' &&
    outcome.settings.backend === 'gpu' &&
    outcome.isMtpEnabled === outcome.model.supportsMtp
  );
}

export function createModelSession(
  services: AppServices,
  queue: CallQueue,
  getSettings: () => Settings,
): ModelSession {
  const { engine, fileSystem, storage, clock, device, lifecycle } = services;
  const stateEmitter = createEmitter<SessionState>();
  let state: SessionState = { status: 'idle' };
  let attempt: LoadAttempt | null = null;
  let hasNativeContext = false;

  function setState(nextState: SessionState): void {
    state = nextState;
    stateEmitter.emit(nextState);
  }

  function updateLoadingState(
    signal: AbortSignal,
    changes: { progress?: number; isSlow?: boolean },
  ): void {
    if (!signal.aborted && state.status === 'loading') {
      setState({ ...state, ...changes });
    }
  }

  async function unloadContext(): Promise<void> {
    if (hasNativeContext) {
      hasNativeContext = false;
      await engine.unload();
    }
  }

  /** Stops all work on the current model and queues the release of its context. */
  function releaseContext(): Promise<void> {
    attempt?.controller.abort();
    attempt = null;
    queue.abortAll();
    return queue.enqueue(unloadContext);
  }

  async function loadContext(
    model: Model,
    requested: RequestedSettings,
    signal: AbortSignal,
  ): Promise<LoadedModelSession> {
    const threadCount = await resolveThreadCount(requested, device);
    const settings = { ...requested, threadCount };
    const drafter = model.supportsMtp
      ? model.files.find(file => file.role === 'drafter')
      : undefined;
    const startMs = clock.getUptimeMs();
    const { backend, isMtpEnabled } = await runWithLoadMarker(
      storage,
      { modelId: model.id, settings },
      () =>
        engine.load(
          {
            ...settings,
            weightsPath: fileSystem.getAbsolutePath(model.fileUri),
            drafterPath: drafter && fileSystem.getAbsolutePath(drafter.path),
          },
          progress => updateLoadingState(signal, { progress }),
        ),
    );
    hasNativeContext = true;
    return {
      modelId: model.id,
      loadedAt: getTimestamp(clock),
      model,
      settings: { ...settings, backend },
      isMtpEnabled,
      loadMs: clock.getUptimeMs() - startMs,
    };
  }

  async function runLoad(
    model: Model,
    requested: RequestedSettings,
    signal: AbortSignal,
  ): Promise<boolean> {
    await waitForForeground(lifecycle, signal);
    if (signal.aborted) {
      return false;
    }
    const { result: outcome, hasSwitched } = await detectAppSwitch(
      lifecycle,
      () =>
        loadContext(model, requested, signal).then(
          (session): SessionState => ({ status: 'ready', ...session }),
          (cause): SessionState => ({
            status: 'failed',
            model,
            error: new AppError('modelLoadFailed', toAppError(cause).message, {
              name: model.name,
            }),
          }),
        ),
    );
    // Whatever aborted this load has already queued the release of its context.
    if (signal.aborted) {
      return false;
    }
    // Metal fails in the background, which says nothing about the model or the GPU.
    if (hasSwitched && requested.backend === 'gpu' && !isFullGpuLoad(outcome)) {
      await unloadContext();
      return runLoad(model, requested, signal);
    }
    setState(outcome);
    return outcome.status === 'ready';
  }

  function load(model: Model, options: LoadOptions = {}): Promise<boolean> {
    const requested = {
      ...getRequestedSettings(model, getSettings()),
      ...options.settings,
    };
    const key = JSON.stringify([
      model.id,
      model.files.map(file => file.path),
      requested,
    ]);
    const isReusable =
      state.status === 'ready' || (state.status === 'loading' && !state.isSlow);
    if (attempt?.key === key && isReusable && !options.isForced) {
      return attempt.result;
    }

    const release = releaseContext();
    const controller = new AbortController();
    const { signal } = controller;
    const slowTimer = setTimeout(
      () => updateLoadingState(signal, { isSlow: true }),
      SLOW_LOAD_MS,
    );
    // A native load cannot be cancelled, so an abort settles the result without waiting for it.
    const loading = Promise.all([
      release,
      queue.enqueue(() => runLoad(model, requested, signal)),
    ]);
    const result = raceAbort(loading, signal)
      .then(outcome => outcome?.[1] ?? false)
      .finally(() => clearTimeout(slowTimer));
    attempt = { key, controller, result };
    setState({ status: 'loading', model, progress: 0, isSlow: false });
    return result;
  }

  return {
    getState: () => state,
    subscribe: stateEmitter.subscribe,
    load,
    unload() {
      const release = releaseContext();
      setState({ status: 'idle' });
      return release;
    },
  };
}
