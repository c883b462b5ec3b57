import { type ContextParams, initLlama, type LlamaContext } from 'llama.rn';
import { createGreedyParams } from '../../services/inference/generationParams';
import type { Backend, EngineLoadOptions } from '../../types/engine';
import { createCompletionParams, MTP_CONFIG } from './completionParams';

/** Gemma attends across a whole image, up to 280 tokens, and needs it in one batch. */
const MAX_BATCH_TOKENS = 320;
const ALL_LAYERS = 999;
const PROBE_PROMPT = '.';

export interface LlamaEngineOptions {
  cacheType?: 'f16' | 'f32';
  flashAttention?: 'auto' | 'off';
}

export interface LoadedModel {
  context: LlamaContext;
  backend: Backend;
  isMtpEnabled: boolean;
  contextLength: number;
  /** Tokens that a completion adds to its prompt, such as BOS, and that `tokenize` omits. */
  addedTokenCount: number;
}

function createContextParams(
  options: EngineLoadOptions,
  { cacheType = 'f16', flashAttention = 'auto' }: LlamaEngineOptions,
): ContextParams {
  const gpuLayerCount = options.backend === 'gpu' ? ALL_LAYERS : 0;
  return {
    model: options.weightsPath,
    n_ctx: options.contextLength,
    n_threads: options.threadCount,
    n_parallel: 1,
    n_batch: MAX_BATCH_TOKENS,
    n_ubatch: MAX_BATCH_TOKENS,
    n_gpu_layers: gpuLayerCount,
    no_gpu_devices: options.backend === 'cpu',
    ctx_shift: false,
    // Without it, a rollback past the sliding window silently corrupts the context.
    swa_full: true,
    flash_attn_type: flashAttention,
    cache_type_k: cacheType,
    cache_type_v: cacheType,
    ...(options.drafterPath && {
      model_draft: options.drafterPath,
      speculative: MTP_CONFIG,
      spec_draft_n_gpu_layers: gpuLayerCount,
      spec_draft_cache_type_k: cacheType,
      spec_draft_cache_type_v: cacheType,
    }),
  };
}

/** A backend or a drafter can load and still fail on its first token. */
async function probeModel(
  context: LlamaContext,
  options: EngineLoadOptions,
): Promise<LoadedModel> {
  const isMtpEnabled = Boolean(options.drafterPath);
  const result = await context.completion({
    ...createCompletionParams(createGreedyParams(1), isMtpEnabled),
    prompt: PROBE_PROMPT,
  });
  if (!result.stopped_limit && !result.stopped_eos) {
    throw new Error(`The model cannot decode: backend=${options.backend}`);
  }
  await context.clearCache();
  const { tokens } = await context.tokenize(PROBE_PROMPT);
  return {
    context,
    // llama.rn can list a GPU that holds no layer.
    backend: context.gpu ? options.backend : 'cpu',
    isMtpEnabled,
    contextLength: options.contextLength,
    addedTokenCount: result.tokens_evaluated - tokens.length,
  };
}

/** From the fastest configuration to the safest. */
function listAttempts(options: EngineLoadOptions): EngineLoadOptions[] {
  const backends = new Set<Backend>([options.backend, 'cpu']);
  const drafterPaths = new Set([options.drafterPath, undefined]);
  return [...backends].flatMap(backend =>
    [...drafterPaths].map(drafterPath => ({
      ...options,
      backend,
      drafterPath,
    })),
  );
}

export async function loadModel(
  options: EngineLoadOptions,
  engineOptions: LlamaEngineOptions,
  onProgress: (fraction: number) => void,
): Promise<LoadedModel> {
  // The drafter and each retry report their progress from 0 again.
  let maxPercent = 0;
  const reportProgress = (percent: number): void => {
    maxPercent = Math.max(maxPercent, percent);
    onProgress(maxPercent / 100);
  };

  let lastError: unknown;
  for (const attempt of listAttempts(options)) {
    let context: LlamaContext | undefined;
    try {
      const params = createContextParams(attempt, engineOptions);
      context = await initLlama(params, reportProgress);
      return await probeModel(context, attempt);
    } catch (error) {
      lastError = error;
      await context?.release();
    }
  }
  throw lastError;
}
