import type { Unsubscribe } from '../types/platform';
import { AppError } from './appError';

/** Throws `cancelled`. React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The operation was aborted');
  }
}

/** Calls `listener` when `signal` aborts, or at once when it already has. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  listener: () => void,
): Unsubscribe {
  if (signal?.aborted) {
    listener();
  } else {
    signal?.addEventListener('abort', listener);
  }
  return () => signal?.removeEventListener('abort', listener);
}

/** Resolves after `durationMs`, or earlier when `signal` aborts. */
export function waitForTimeout(
  durationMs: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(() => {
      unsubscribe();
      resolve();
    }, durationMs);
    const unsubscribe = subscribeToAbort(signal, () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Settles like `promise`, or resolves with null as soon as `signal` aborts. */
export function raceAbort<Result>(
  promise: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => resolve(null));
    promise.then(resolve, reject).finally(unsubscribe);
  });
}
