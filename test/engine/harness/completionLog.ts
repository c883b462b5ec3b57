import {
  type CompletionParams,
  LlamaContext,
  type NativeCompletionResult,
} from 'llama.rn';

export interface RecordedCompletion {
  params: CompletionParams;
  result: NativeCompletionResult;
  /**
   * Tokens that were evaluated in batches: the uncached part of the prompt, and
   * with MTP also the verified drafts. llama.cpp reports at least 1.
   */
  evaluatedTokenCount: number;
}

export interface CompletionLog {
  /** Every finished native completion of this process, prefills included. */
  entries: RecordedCompletion[];
  /** The last completion that was no prefill. */
  getLastGeneration(): RecordedCompletion;
}

function recordCompletions(): CompletionLog {
  const entries: RecordedCompletion[] = [];
  const { completion } = LlamaContext.prototype;
  LlamaContext.prototype.completion = async function (params, onToken) {
    const result = await completion.call(this, params, onToken);
    const evaluatedTokenCount = result.timings.prompt_n;
    entries.push({ params, result, evaluatedTokenCount });
    return result;
  };
  return {
    entries,
    getLastGeneration() {
      const entry = entries.findLast(({ params }) => params.n_predict !== 0);
      if (!entry) {
        throw new Error('No generation was recorded');
      }
      return entry;
    },
  };
}

export const completionLog = recordCompletions();
