import type { CompletionParams } from 'llama.rn';
import type { GenerationParams } from '../../types/model';

/** Prompt tokens between two checks for a stop. Smaller batches evaluate more slowly. */
const GENERATION_BATCH_TOKENS = 256;
export const PREFILL_BATCH_TOKENS = 64;

export const MTP_CONFIG = { type: 'draft-mtp', n_max: 3 } as const;

/** The patch of llama.rn adds `n_batch` to a completion's parameters. */
export type PatchedCompletionParams = CompletionParams & { n_batch: number };

/** llama.rn keeps the previous call's value of an omitted parameter, so every call sets all of these. */
export function createCompletionParams(
  params: GenerationParams,
  isMtpEnabled: boolean,
): PatchedCompletionParams {
  return {
    n_predict: params.maxTokens,
    n_batch: GENERATION_BATCH_TOKENS,
    temperature: params.temperature,
    top_k: params.topK,
    top_p: params.topP,
    min_p: 0,
    speculative: isMtpEnabled ? MTP_CONFIG : false,
  };
}
