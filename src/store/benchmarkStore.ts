import { createStore, type StoreApi } from 'zustand/vanilla';
import { createBenchmarkCsv } from '../services/benchmark/benchmarkCsv';
import {
  createBenchmarkRecords,
  type RunSummaries,
} from '../services/benchmark/benchmarkRecords';
import { measureModel } from '../services/benchmark/measureModel';
import {
  findContextError,
  type MeasurementJob,
} from '../services/benchmark/measurement';
import {
  TRIAL_REQUEST,
  findFastestSettings,
  type OptimizationReport,
  type ProcessorChoice,
  type Trial,
} from '../services/benchmark/optimizeSettings';
import { shareTextFile } from '../services/device/shareTextFile';
import {
  getRequestedSettings,
  resolveThreadCount,
} from '../services/inference/engineSettings';
import { readOlderRecords } from '../services/storage/readOlderRecords';
import { createStoredValue } from '../services/storage/storedValue';
import {
  benchmarkConfigSchema,
  type BenchmarkConfig,
  type BenchmarkRun,
} from '../types/benchmarkRun';
import type { BenchmarkRequest, BenchmarkSample } from '../types/engine';
import type { Model } from '../types/model';
import { subscribeToAbort } from '../utils/abort';
import { toAppError, type AppError } from '../utils/appError';
import { reportFailure } from './reportFailure';
import type { StoreContext } from './storeContext';

const PAGE_SIZE = 10;
const DEFAULT_CONFIG: BenchmarkConfig = {
  promptTokens: 512,
  outputTokens: 128,
  runs: 3,
};

export type BenchmarkProgress =
  | {
      kind: 'benchmark';
      isLoaded: boolean;
      samples: BenchmarkSample[];
      runCount: number;
    }
  | { kind: 'optimization'; trials: Trial[]; choices: ProcessorChoice[] };

export interface BenchmarkState {
  config: BenchmarkConfig;
  summaries: RunSummaries;
  /** The pages loaded so far, of all models, newest first. */
  runs: BenchmarkRun[];
  hasMoreRuns: boolean;
  shownRun: BenchmarkRun | undefined;
  /** Null while idle. */
  progress: BenchmarkProgress | null;
  failure: { modelId: string; error: AppError } | null;
  optimization: { modelId: string; report: OptimizationReport } | null;
  /** The decode rate of the model's latest run. */
  getDecodeRate(modelId: string): number | undefined;
  showRun(run: BenchmarkRun): void;
  /** Also loads the first page of runs. */
  showLatestRun(modelId: string): void;
  updateConfig(changes: Partial<BenchmarkConfig>): void;
  loadMoreRuns(): void;
  runBenchmark(model: Model): Promise<void>;
  /** Saves the fastest backend and thread count for `model`, and loads it with them. */
  optimizeModel(model: Model): Promise<void>;
  resetOptimization(modelId: string): void;
  cancelMeasurement(): void;
  deleteRun(run: BenchmarkRun): void;
  /** Shares one run, or every run when `run` is absent. */
  shareCsv(run?: BenchmarkRun): Promise<void>;
}

export function createBenchmarkStore(
  context: StoreContext,
): StoreApi<BenchmarkState> {
  const { services, modelSession, inference, settings, notices } = context;
  const records = createBenchmarkRecords(services.storage);
  const storedConfig = createStoredValue(
    services.storage,
    'benchmarkConfig',
    benchmarkConfigSchema,
  );
  let controller = new AbortController();
  subscribeToAbort(context.disposeSignal, () => controller.abort());

  /** Null follows the general settings again. A context length that crash recovery set is kept. */
  function saveProcessorChoice(
    modelId: string,
    choice: ProcessorChoice | null,
  ): void {
    const { engineOverridesByModel, setEngineOverrides } = settings.getState();
    const { backend, threadCount, ...otherOverrides } =
      engineOverridesByModel[modelId] ?? {};
    const overrides =
      choice === null
        ? otherOverrides
        : {
            ...otherOverrides,
            backend: choice.backend,
            threadCount: choice.threadCount,
          };
    setEngineOverrides(
      modelId,
      Object.keys(overrides).length > 0 ? overrides : null,
    );
  }

  return createStore<BenchmarkState>((set, get) => {
    function loadFirstPage(): void {
      if (get().runs.length === 0) {
        get().loadMoreRuns();
      }
    }

    async function runJob(
      model: Model,
      request: BenchmarkRequest,
      progress: BenchmarkProgress,
      work: (job: MeasurementJob) => Promise<void>,
    ): Promise<void> {
      if (get().progress !== null) {
        return;
      }
      const contextError = findContextError(
        request,
        model,
        getRequestedSettings(model, settings.getState()).contextLength,
      );
      if (contextError !== null) {
        set({ failure: { modelId: model.id, error: contextError } });
        return;
      }
      controller = new AbortController();
      const { signal } = controller;
      const releaseKeepAwake = context.keepAwake.acquire();
      set({
        progress,
        failure: null,
        optimization: null,
      });
      try {
        await work({ services, modelSession, inference, model, signal });
      } catch (cause) {
        if (!signal.aborted) {
          set({ failure: { modelId: model.id, error: toAppError(cause) } });
        }
      } finally {
        releaseKeepAwake();
        if (!signal.aborted) {
          set({ progress: null });
        }
      }
    }

    async function runOptimization(job: MeasurementJob): Promise<void> {
      const { model, signal } = job;
      const requested = getRequestedSettings(model, settings.getState());
      const current = {
        backend: requested.backend,
        threadCount: await resolveThreadCount(requested, services.device),
      };
      // No task may find the model loaded with the settings of a trial.
      const unsubscribe = subscribeToAbort(
        signal,
        () => void modelSession.unload(),
      );
      try {
        const report = await findFastestSettings(
          job,
          current,
          (trials, choices) =>
            set({ progress: { kind: 'optimization', trials, choices } }),
        );
        saveProcessorChoice(model.id, report.after);
        set({ optimization: { modelId: model.id, report } });
        await modelSession.load(model);
      } catch (error) {
        if (!signal.aborted) {
          await modelSession.unload();
        }
        throw error;
      } finally {
        unsubscribe();
      }
    }

    return {
      config: storedConfig.read() ?? DEFAULT_CONFIG,
      summaries: records.readSummaries(),
      runs: [],
      hasMoreRuns: true,
      shownRun: undefined,
      progress: null,
      failure: null,
      optimization: null,
      getDecodeRate: modelId => get().summaries[modelId]?.decodeTps,
      showRun: shownRun => set({ shownRun, optimization: null }),
      showLatestRun(modelId) {
        const summary = get().summaries[modelId];
        loadFirstPage();
        set({ shownRun: summary && records.read(summary.runId) });
      },
      updateConfig(changes) {
        set({ config: { ...get().config, ...changes }, failure: null });
        reportFailure(notices, () => storedConfig.write(get().config));
      },
      loadMoreRuns() {
        const { runs } = get();
        const page = readOlderRecords(records, runs, PAGE_SIZE);
        set({ runs: [...runs, ...page.records], hasMoreRuns: page.hasMore });
      },
      runBenchmark(model) {
        const { config } = get();
        const progress: BenchmarkProgress = {
          kind: 'benchmark',
          isLoaded: false,
          samples: [],
          runCount: config.runs,
        };
        return runJob(model, config, progress, async job => {
          const run = await measureModel(job, config, samples =>
            set({ progress: { ...progress, isLoaded: true, samples } }),
          );
          loadFirstPage();
          reportFailure(notices, () => records.save(run));
          set({
            runs: [run, ...get().runs],
            shownRun: run,
            summaries: records.readSummaries(),
          });
        });
      },
      optimizeModel: model =>
        runJob(
          model,
          TRIAL_REQUEST,
          { kind: 'optimization', trials: [], choices: [] },
          runOptimization,
        ),
      resetOptimization(modelId) {
        reportFailure(notices, () => {
          saveProcessorChoice(modelId, null);
          set({ optimization: null });
        });
      },
      cancelMeasurement() {
        controller.abort();
        set({ progress: null });
      },
      deleteRun({ id, modelId }) {
        reportFailure(notices, () => {
          records.remove(id);
          set({
            runs: get().runs.filter(run => run.id !== id),
            summaries: records.readSummaries(),
          });
          get().showLatestRun(modelId);
        });
      },
      async shareCsv(run) {
        const runs = run === undefined ? records.readMany() : [run];
        await shareTextFile(services, {
          name: 'cloche-benchmark.csv',
          mimeType: 'text/csv',
          text: createBenchmarkCsv(runs, services.device),
        }).catch(notices.getState().showError);
      },
    };
  });
}
