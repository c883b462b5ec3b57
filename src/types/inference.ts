import type { AppError } from '../utils/appError';
import type {
  BenchmarkRequest,
  BenchmarkSample,
  EngineSettings,
  GenerationOutput,
  GenerationRequest,
  GenerationResult,
  Prompt,
} from './engine';
import type { Model } from './model';

export interface LoadedModelSession {
  modelId: string;
  loadedAt: string;
  model: Model;
  /** The settings in effect, after any fallback to the CPU. */
  settings: EngineSettings;
  isMtpEnabled: boolean;
  loadMs: number;
}

export type SessionState =
  | { status: 'idle' }
  | { status: 'loading'; model: Model; progress: number; isSlow: boolean }
  | ({ status: 'ready' } & LoadedModelSession)
  | { status: 'failed'; model: Model; error: AppError };

export interface LoadOptions {
  /** Overrides the user's settings for this load. */
  settings?: Partial<EngineSettings>;
  /** Loads again even when the same model is loaded with the same settings. */
  isForced?: boolean;
}

/** The model lifecycle: at most one model is in memory. */
export interface ModelSession {
  getState(): SessionState;
  subscribe(listener: (state: SessionState) => void): () => void;
  /** Resolves with false when the load failed, was cancelled or was superseded. */
  load(model: Model, options?: LoadOptions): Promise<boolean>;
  /** Also cancels a load. The state changes at once; resolves when the memory is released. */
  unload(): Promise<void>;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** Id of the conversation whose KV cache file is restored first, when there is one. */
  cacheId?: string;
}

export interface GenerateOptions extends CallOptions {
  /** Receives the first token at once, then batches. */
  onOutput?: (output: GenerationOutput) => void;
  /** Starts from an empty KV cache, which makes a run at temperature 0 repeatable. */
  isCacheCleared?: boolean;
}

export interface TimedGenerationResult extends GenerationResult {
  /** Time from the call to the first token; absent when no token was generated. */
  ttftMs?: number;
}

/**
 * Work on the loaded model. Calls are queued, load the projector when a prompt
 * has media, keep the screen on, and stop when the app leaves the foreground or
 * the model changes. Media paths in prompts are absolute.
 */
export interface InferenceRunner {
  /** A stop resolves with the partial output. Rejects with `promptTooLong` when the prompt exceeds the context. */
  generate(
    request: GenerationRequest,
    options?: GenerateOptions,
  ): Promise<TimedGenerationResult>;
  /** Rejects with `cancelled` when it is aborted. */
  countTokens(prompt: Prompt, options?: CallOptions): Promise<number>;
  /** Resolves with null when stopped. */
  benchmark(
    request: BenchmarkRequest,
    options?: CallOptions,
  ): Promise<BenchmarkSample | null>;
  /**
   * Evaluates a prompt ahead of time; see `InferenceEngine.prefill`. Any other
   * call takes over. Nothing runs in the background, in low-power mode, or while
   * the model's latest call is a failed one. Never rejects.
   */
  prefill(prompt: Prompt, options?: CallOptions): Promise<void>;
  /** Loads the projector while the user records or picks media, under the same rules as `prefill`. */
  preloadProjector(signal?: AbortSignal): Promise<void>;
}
