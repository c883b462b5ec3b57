import { createStore, type StoreApi } from 'zustand/vanilla';
import { getRecommendedParams } from '../services/inference/generationParams';
import { getLoadedSession } from '../services/inference/loadedSession';
import { generateRunOutput } from '../services/promptLab/generateRunOutput';
import {
  allocateRunNumber,
  createPromptRunRecords,
  markInterrupted,
} from '../services/promptLab/promptRunRecords';
import {
  DEFAULT_DRAFT,
  buildPromptText,
  createSingleTurnPrompt,
} from '../services/promptLab/templates';
import { throttleCheckpoints } from '../services/storage/checkpoints';
import { readOlderRecords } from '../services/storage/readOlderRecords';
import { createStoredValue } from '../services/storage/storedValue';
import type { Model } from '../types/model';
import {
  promptDraftSchema,
  type PromptDraft,
  type PromptRun,
} from '../types/promptRun';
import type { StoredError } from '../types/storedError';
import { toAppError } from '../utils/appError';
import { createId } from '../utils/id';
import { reportFailure } from './reportFailure';
import type { StoreContext } from './storeContext';

const PAGE_SIZE = 30;

export interface PromptLabState {
  draft: PromptDraft;
  /** The pages loaded so far, newest first. */
  runs: PromptRun[];
  /** The run that is streaming, with its latest output. */
  liveRun: PromptRun | null;
  /** One run to read, or two to compare. */
  shownRunIds: string[];
  /** Why the last attempt produced no run. */
  error: StoredError | null;
  updateDraft(changes: Partial<PromptDraft>): void;
  countPromptTokens(prompt: string, signal: AbortSignal): Promise<number>;
  runDraft(): Promise<void>;
  /** Runs the same prompt and parameters on the model that is loaded now. */
  repeatRun(run: PromptRun): Promise<void>;
  stopRun(): void;
  /** Loads the next page of older runs. */
  loadMoreRuns(): void;
  showRuns(ids: string[]): void;
  deleteRun(id: string): void;
}

type RunRequest = Pick<PromptRun, 'template' | 'options' | 'input' | 'prompt'> &
  Pick<PromptDraft, 'params'>;

export function createPromptLabStore({
  services,
  inference,
  modelSession,
  notices,
}: StoreContext): StoreApi<PromptLabState> {
  const { storage, clock } = services;
  const records = createPromptRunRecords(storage);
  const storedDraft = createStoredValue(
    storage,
    'promptDraft',
    promptDraftSchema,
  );
  let controller = new AbortController();

  return createStore<PromptLabState>((set, get) => {
    /** Has no effect on a run that was deleted meanwhile. */
    function finishRun(run: PromptRun): void {
      const { runs, liveRun } = get();
      if (runs.some(({ id }) => id === run.id)) {
        set({
          runs: runs.map(other => (other.id === run.id ? run : other)),
          liveRun: liveRun?.id === run.id ? null : liveRun,
        });
        reportFailure(notices, () => records.save(run));
      }
    }

    function createRun(
      { template, options, input, prompt, params }: RunRequest,
      model: Model,
    ): PromptRun {
      const timeMs = clock.getTime();
      return {
        id: createId(timeMs),
        number: allocateRunNumber(storage),
        modelId: model.id,
        modelName: model.name,
        template,
        options,
        input,
        prompt,
        params: params ?? getRecommendedParams(model),
        output: '',
        tokensPerSec: 0,
        status: 'streaming',
        createdAt: new Date(timeMs).toISOString(),
      };
    }

    async function streamRun(run: PromptRun): Promise<void> {
      controller = new AbortController();
      const saveCheckpoint = throttleCheckpoints<PromptRun>(clock, liveRun =>
        reportFailure(notices, () => records.save(liveRun)),
      );
      const finalRun = await generateRunOutput(
        inference,
        run,
        controller.signal,
        liveRun => {
          if (get().liveRun?.id === run.id) {
            set({ liveRun });
            saveCheckpoint(liveRun);
          }
        },
      );
      if (finalRun.error !== undefined && finalRun.output === '') {
        get().deleteRun(run.id);
        set({ error: finalRun.error });
      } else {
        finishRun(finalRun);
      }
    }

    async function startRun(request: RunRequest): Promise<void> {
      if (get().liveRun !== null || request.input.trim() === '') {
        return;
      }
      let model: Model;
      try {
        model = getLoadedSession(modelSession).model;
      } catch (error) {
        notices.getState().showError(error);
        return;
      }
      if (get().runs.length === 0) {
        get().loadMoreRuns();
      }
      try {
        const run = createRun(request, model);
        records.save(run);
        set({
          runs: [run, ...get().runs],
          liveRun: run,
          shownRunIds: [run.id],
          error: null,
        });
        await streamRun(run);
      } catch (cause) {
        set({ error: toAppError(cause) });
      }
    }

    return {
      draft: storedDraft.read() ?? DEFAULT_DRAFT,
      runs: [],
      liveRun: null,
      shownRunIds: [],
      error: null,
      updateDraft(changes) {
        set({ draft: { ...get().draft, ...changes }, error: null });
        reportFailure(notices, () => storedDraft.write(get().draft));
      },
      countPromptTokens: (prompt, signal) =>
        inference.countTokens(createSingleTurnPrompt(prompt), { signal }),
      runDraft: () =>
        startRun({ ...get().draft, prompt: buildPromptText(get().draft) }),
      repeatRun: startRun,
      stopRun: () => controller.abort(),
      loadMoreRuns() {
        const { runs } = get();
        const page = readOlderRecords(records, runs, PAGE_SIZE);
        if (page.records.length > 0) {
          set({ runs: [...runs, ...page.records.map(markInterrupted)] });
        }
      },
      showRuns: ids => set({ shownRunIds: [...ids].sort(), error: null }),
      deleteRun(id) {
        if (get().liveRun?.id === id) {
          controller.abort();
          set({ liveRun: null });
        }
        reportFailure(notices, () => {
          records.remove(id);
          set(({ runs, shownRunIds }) => ({
            runs: runs.filter(run => run.id !== id),
            shownRunIds: shownRunIds.filter(shownId => shownId !== id),
          }));
        });
      },
    };
  });
}
