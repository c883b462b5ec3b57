import type { LlamaContext, NativeCompletionResult, TokenData } from 'llama.rn';
import type { GenerationResult } from '../../types/engine';
import type { PatchedCompletionParams } from './completionParams';

/**
 * Resolves with null when `signal` is already aborted. `params` must hold a
 * rendered `prompt`: with `messages`, llama.rn loses a stop while it formats them.
 */
export async function runCompletion(
  context: LlamaContext,
  params: PatchedCompletionParams,
  signal: AbortSignal,
  onToken?: (data: TokenData) => void,
): Promise<NativeCompletionResult | null> {
  if (signal.aborted) {
    return null;
  }
  const stopCompletion = (): unknown => context.stopCompletion();
  signal.addEventListener('abort', stopCompletion);
  try {
    return await context.completion(params, onToken);
  } finally {
    signal.removeEventListener('abort', stopCompletion);
  }
}

/** Throws for a failed decode, which llama.rn reports as a result without a reason. */
export function getFinishReason(
  result: NativeCompletionResult,
): GenerationResult['finishReason'] {
  if (result.interrupted) {
    return 'stopped';
  }
  if (result.stopped_eos || result.stopped_word) {
    return 'complete';
  }
  if (result.stopped_limit) {
    return 'maxTokens';
  }
  if (result.context_full) {
    return 'contextFull';
  }
  throw new Error(`llama_decode failed: tokens_cached=${result.tokens_cached}`);
}

/** The first token comes with the prompt's evaluation, so it does not count as decoded. */
export function getDecodeRate({ timings }: NativeCompletionResult): number {
  return timings.predicted_n > 1 && timings.predicted_ms > 0
    ? (1000 * (timings.predicted_n - 1)) / timings.predicted_ms
    : 0;
}
