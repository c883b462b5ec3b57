import type { AppLifecycle } from '../../types/platform';
import { subscribeToAbort } from '../../utils/abort';

/** Resolves when the app is in the foreground, or earlier when `signal` aborts. */
export function waitForForeground(
  lifecycle: AppLifecycle,
  signal: AbortSignal,
): Promise<void> {
  if (lifecycle.isForeground() || signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    function stopWaiting(): void {
      unsubscribeFromForeground();
      unsubscribeFromAbort();
      resolve();
    }
    const unsubscribeFromForeground = lifecycle.subscribeToForeground(
      isForeground => isForeground && stopWaiting(),
    );
    const unsubscribeFromAbort = subscribeToAbort(signal, stopWaiting);
  });
}
