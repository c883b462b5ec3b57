import type { Clock } from '../../types/platform';

/** At most this much of a streaming output is lost when the process dies. */
export const CHECKPOINT_INTERVAL_MS = 1000;

/** Returns a function that calls `save` the first time, and then at most once per interval. */
export function throttleCheckpoints<Value>(
  clock: Clock,
  save: (value: Value) => void,
): (value: Value) => void {
  let savedAtMs = -Infinity;
  return value => {
    const timeMs = clock.getUptimeMs();
    if (timeMs - savedAtMs >= CHECKPOINT_INTERVAL_MS) {
      savedAtMs = timeMs;
      save(value);
    }
  };
}
