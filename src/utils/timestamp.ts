import type { Clock } from '../types/platform';

/** The current time in ISO 8601, as records store it. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
