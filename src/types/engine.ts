import type { GenerationParams } from './model';

export type Backend = 'cpu' | 'gpu';

export interface EngineSettings {
  backend: Backend;
  threadCount: number;
  contextLength: number;
}

/** All paths in this file are absolute and have no `file://` scheme. */
export interface EngineLoadOptions extends EngineSettings {
  weightsPath: string;
  /** Enables multi-token prediction. */
  drafterPath?: string;
}

/** What the load achieved, after the retries without the drafter and on the CPU. */
export interface EngineLoadResult {
  backend: Backend;
  isMtpEnabled: boolean;
}

export interface ToolDeclaration {
  name: string;
  description: string;
  /** JSON Schema of the arguments. */
  parameters: Record<string, unknown>;
}

export interface ToolCall {
  name: string;
  /** Unvalidated model output; it may not be JSON. */
  argumentsJson: string;
}

export interface MediaAttachment {
  kind: 'image' | 'audio';
  path: string;
}

export type PromptMessage =
  | { role: 'system'; text: string }
  | { role: 'user'; text: string; media?: MediaAttachment }
  | { role: 'assistant'; text: string; reasoning?: string; toolCall?: ToolCall }
  | { role: 'tool'; toolName: string; text: string };

/** Rendered with the model's chat template. The engine neutralizes control tokens in all of its text. */
export interface ChatPrompt {
  kind: 'chat';
  messages: PromptMessage[];
  isThinkingEnabled: boolean;
  tools?: ToolDeclaration[];
}

/** Passed to the model verbatim. The caller neutralizes control tokens in untrusted text. */
export interface TextPrompt {
  kind: 'text';
  text: string;
  stopSequences: string[];
}

export type Prompt = ChatPrompt | TextPrompt;

export interface GenerationRequest {
  prompt: Prompt;
  params: GenerationParams;
  /** GBNF that constrains the output. The result's `text` is then the raw output. */
  grammar?: string;
  /** Reasoning tokens after which the model must start its answer. */
  thinkingBudgetTokens?: number;
}

/** Cumulative output, free of markers and incomplete characters. */
export interface GenerationOutput {
  text: string;
  reasoning: string;
}

export interface GenerationResult extends GenerationOutput {
  finishReason: 'complete' | 'stopped' | 'maxTokens' | 'contextFull';
  /** A malformed call has an empty name. */
  toolCall?: ToolCall;
  /** Length of the whole prompt, cached tokens included. */
  promptTokenCount: number;
  outputTokenCount: number;
  /** 0 when too few tokens were generated to measure a rate. */
  tokensPerSec: number;
}

export interface BenchmarkRequest {
  promptTokens: number;
  outputTokens: number;
}

export interface BenchmarkSample {
  prefillTps: number;
  decodeTps: number;
  ttftMs: number;
}

/**
 * One model in native memory. Except for `stop` and `readModelHeader`, calls
 * must not overlap; the app's CallQueue guarantees it.
 */
export interface InferenceEngine {
  /** GGUF metadata keys and `version`, as strings. Rejects for a file that is not GGUF. */
  readModelHeader(path: string): Promise<Record<string, string>>;
  /** Cannot be cancelled. `onProgress` receives a fraction from 0 to 1. */
  load(
    options: EngineLoadOptions,
    onProgress: (fraction: number) => void,
  ): Promise<EngineLoadResult>;
  loadProjector(path: string): Promise<void>;
  unload(): Promise<void>;
  /** Media tokens included. */
  countTokens(prompt: Prompt): Promise<number>;
  /** Calls `onOutput` for every token. After a rejection the model must be reloaded. */
  generate(
    request: GenerationRequest,
    onOutput: (output: GenerationOutput) => void,
  ): Promise<GenerationResult>;
  /**
   * Evaluates a prompt into the KV cache. The last message of a chat prompt is
   * the user's unfinished one: evaluation ends with its text, so the cache is a
   * prefix of every prompt that completes that message.
   */
  prefill(prompt: Prompt): Promise<void>;
  /** Ends the running `generate`, `prefill` or `benchmark` within one batch. No effect when idle. */
  stop(): void;
  /** One run on a cleared cache. Resolves with null when stopped. */
  benchmark(request: BenchmarkRequest): Promise<BenchmarkSample | null>;
  clearCache(): Promise<void>;
  saveCache(path: string): Promise<void>;
  /** Rejects for an unusable file and leaves the cache empty. */
  restoreCache(path: string): Promise<void>;
}
