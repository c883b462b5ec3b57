import { loadLlamaModelInfo } from 'llama.rn';
import { createGreedyParams } from '../../services/inference/generationParams';
import type { InferenceEngine } from '../../types/engine';
import { AppError } from '../../utils/appError';
import {
  createCompletionParams,
  PREFILL_BATCH_TOKENS,
} from './completionParams';
import { runGeneration } from './runGeneration';
import {
  type LlamaEngineOptions,
  type LoadedModel,
  loadModel,
} from './loadModel';
import { createPromptPreparer, type PromptPreparer } from './promptPreparer';
import { runBenchmark } from './runBenchmark';
import { runCompletion } from './runCompletion';

type EngineModel = LoadedModel & { prompts: PromptPreparer };

export function createLlamaEngine(
  engineOptions: LlamaEngineOptions = {},
): InferenceEngine {
  let loadedModel: EngineModel | undefined;
  let runningCall: AbortController | undefined;

  function getModel(): EngineModel {
    if (!loadedModel) {
      throw new AppError('modelNotLoaded', 'The engine holds no model');
    }
    return loadedModel;
  }

  async function runStoppable<Result>(
    call: (model: EngineModel, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    runningCall = new AbortController();
    try {
      return await call(getModel(), runningCall.signal);
    } finally {
      runningCall = undefined;
    }
  }

  async function unload(): Promise<void> {
    const context = loadedModel?.context;
    loadedModel = undefined;
    await context?.release();
  }

  return {
    unload,

    async readModelHeader(path) {
      const header = await loadLlamaModelInfo(path);
      return Object.fromEntries(
        Object.entries(header).map(([key, value]) => [key, String(value)]),
      );
    },

    async load(options, onProgress) {
      await unload();
      const model = await loadModel(options, engineOptions, onProgress);
      loadedModel = { ...model, prompts: createPromptPreparer(model) };
      return { backend: model.backend, isMtpEnabled: model.isMtpEnabled };
    },

    async loadProjector(path) {
      const { context, backend } = getModel();
      const isLoaded =
        (await context.isMultimodalEnabled()) ||
        (await context.initMultimodal({ path, use_gpu: backend === 'gpu' }));
      if (!isLoaded) {
        throw new Error(`initMultimodal failed: path=${path}`);
      }
    },

    async countTokens(prompt) {
      return (await getModel().prompts.measurePrompt(prompt)).tokenCount;
    },

    generate: (request, onOutput) =>
      runStoppable(async (model, signal) => {
        const prompt = await model.prompts.takePrompt(request.prompt);
        return runGeneration(model, request, prompt, signal, onOutput);
      }),

    prefill: prompt =>
      runStoppable(async ({ context, contextLength, prompts }, signal) => {
        const prefix = await prompts.measurePrefix(prompt);
        if (!prefix.text || prefix.tokenCount >= contextLength) {
          return;
        }
        const params = {
          ...createCompletionParams(createGreedyParams(0), false),
          n_batch: PREFILL_BATCH_TOKENS,
          prompt: prefix.text,
          media_paths: prefix.media.map(media => media.path),
        };
        await runCompletion(context, params, signal);
      }),

    stop: () => runningCall?.abort(),

    benchmark: request =>
      runStoppable((model, signal) => runBenchmark(model, request, signal)),

    clearCache: async () => getModel().context.clearCache(),

    async saveCache(path) {
      await getModel().context.saveSession(path);
    },

    async restoreCache(path) {
      const { context } = getModel();
      // Also drops a hybrid model's snapshots, which belong to the previous cache.
      await context.clearCache();
      try {
        const { tokens_loaded } = await context.loadSession(path);
        if (tokens_loaded === 0) {
          throw new Error(`The cache file holds no usable token: path=${path}`);
        }
      } catch (error) {
        // After a failed load, llama.rn's token list no longer matches the cache.
        await context.clearCache();
        throw error;
      }
    },
  };
}
