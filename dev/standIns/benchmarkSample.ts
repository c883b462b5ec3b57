import type {
  BenchmarkRequest,
  BenchmarkSample,
  EngineLoadOptions,
} from '../../src/types/engine';

/** Plausible figures that depend on the settings, and vary a little from run to run. */
export function createBenchmarkSample(
  { promptTokens }: BenchmarkRequest,
  options: EngineLoadOptions,
  runIndex: number,
): BenchmarkSample {
  const speedFactor =
    (options.backend === 'gpu' ? 1.4 : 1) *
    (1 - Math.abs(options.threadCount - 4) * 0.08) *
    (1 + 0.04 * Math.sin(runIndex * 2));
  const prefillTps = 310 * speedFactor;
  const decodeTps = (options.drafterPath ? 27 : 19) * speedFactor;
  return {
    prefillTps,
    decodeTps,
    ttftMs: Math.round((promptTokens / prefillTps + 1 / decodeTps) * 1000),
  };
}
