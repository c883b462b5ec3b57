import type { Transfer } from '../../types/model';
import type { Clock } from '../../types/platform';

const REPORT_INTERVAL_MS = 250;
const RATE_WINDOW_MS = 10_000;
const MIN_RATE_WINDOW_MS = 1000;

interface ProgressSample {
  timeMs: number;
  receivedBytes: number;
}

/** Turns progress events into at most four reports a second, with the rate over the last ten seconds. */
export function createTransferReporter(
  modelId: string,
  clock: Clock,
  onTransfer: (transfer: Transfer) => void,
): (phase: Transfer['phase'], receivedBytes: number) => void {
  let samples: ProgressSample[] = [];
  let reportedPhase: Transfer['phase'] | null = null;

  return (phase, receivedBytes) => {
    const timeMs = clock.getUptimeMs();
    if (phase !== reportedPhase) {
      samples = [];
    }
    const lastSample = samples.at(-1);
    if (
      lastSample !== undefined &&
      timeMs - lastSample.timeMs < REPORT_INTERVAL_MS
    ) {
      return;
    }
    reportedPhase = phase;
    samples = [
      ...samples.filter(sample => timeMs - sample.timeMs <= RATE_WINDOW_MS),
      { timeMs, receivedBytes },
    ];

    const [firstSample = { timeMs, receivedBytes }] = samples;
    const windowMs = timeMs - firstSample.timeMs;
    const windowBytes = receivedBytes - firstSample.receivedBytes;
    const hasRate = windowMs >= MIN_RATE_WINDOW_MS && windowBytes > 0;
    onTransfer({
      modelId,
      phase,
      receivedBytes,
      bytesPerSec: hasRate
        ? Math.round((1000 * windowBytes) / windowMs)
        : undefined,
    });
  };
}
