import type { InferenceRunner } from '../../types/inference';
import type { PromptRun } from '../../types/promptRun';
import { toAppError, toStoredError } from '../../utils/appError';
import { isOutputTruncated } from '../inference/outputLimits';
import { createSingleTurnPrompt } from './templates';

/** Resolves with the run in its final state, also after a stop or an error. */
export async function generateRunOutput(
  inference: InferenceRunner,
  run: PromptRun,
  signal: AbortSignal,
  onProgress: (run: PromptRun) => void,
): Promise<PromptRun> {
  let output = '';
  try {
    const result = await inference.generate(
      { prompt: createSingleTurnPrompt(run.prompt), params: run.params },
      {
        signal,
        isCacheCleared: true,
        onOutput(partial) {
          output = partial.text;
          onProgress({ ...run, output });
        },
      },
    );
    return {
      ...run,
      output: result.text,
      tokensPerSec: result.tokensPerSec,
      ttftMs: result.ttftMs,
      isTruncated: isOutputTruncated(result),
      status: result.finishReason === 'stopped' ? 'stopped' : 'done',
    };
  } catch (cause) {
    const error = toStoredError(toAppError(cause, 'generationFailed'));
    return { ...run, output, status: 'error', error };
  }
}
