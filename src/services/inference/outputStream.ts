import type { GenerationOutput, GenerationResult } from '../../types/engine';
import type { TimedGenerationResult } from '../../types/inference';
import type { Clock } from '../../types/platform';

export const OUTPUT_BATCH_MS = 50;

export interface OutputStream {
  push(output: GenerationOutput): void;
  /** Delivers the pending batch and ignores later tokens. */
  close(): void;
  /** Adds the time to the first token. Without an engine result, describes what streamed before a stop. */
  createResult(engineResult: GenerationResult | null): TimedGenerationResult;
}

/** Delivers a token at once after a pause, and otherwise the latest output every OUTPUT_BATCH_MS. */
export function createOutputStream(
  clock: Clock,
  deliver: (output: GenerationOutput) => void,
): OutputStream {
  const startMs = clock.getUptimeMs();
  let latestOutput: GenerationOutput = { text: '', reasoning: '' };
  let deliveredOutput = latestOutput;
  let tokenCount = 0;
  let firstTokenMs: number | undefined;
  let lastTokenMs = startMs;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function deliverBatch(): void {
    batchTimer = undefined;
    if (deliveredOutput !== latestOutput) {
      deliveredOutput = latestOutput;
      batchTimer = setTimeout(deliverBatch, OUTPUT_BATCH_MS);
      deliver(latestOutput);
    }
  }

  function createStoppedResult(): GenerationResult {
    const decodeMs = lastTokenMs - (firstTokenMs ?? lastTokenMs);
    return {
      ...latestOutput,
      finishReason: 'stopped',
      promptTokenCount: 0,
      outputTokenCount: tokenCount,
      tokensPerSec: decodeMs > 0 ? ((tokenCount - 1) * 1000) / decodeMs : 0,
    };
  }

  return {
    push(output) {
      if (isClosed) {
        return;
      }
      latestOutput = output;
      tokenCount += 1;
      lastTokenMs = clock.getUptimeMs();
      firstTokenMs ??= lastTokenMs;
      if (batchTimer === undefined) {
        deliverBatch();
      }
    },
    close() {
      isClosed = true;
      clearTimeout(batchTimer);
      if (deliveredOutput !== latestOutput) {
        deliver(latestOutput);
      }
    },
    createResult: engineResult => ({
      ...(engineResult ?? createStoppedResult()),
      ttftMs: firstTokenMs === undefined ? undefined : firstTokenMs - startMs,
    }),
  };
}
