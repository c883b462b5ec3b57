import type { ModelSession } from '../../types/inference';
import type { AppLifecycle, Unsubscribe } from '../../types/platform';
import type { CallQueue } from './callQueue';

/** The model stays loaded through an app switch, but does no work, and goes when the system needs its memory. */
export function applyLifecyclePolicy(
  lifecycle: AppLifecycle,
  queue: CallQueue,
  modelSession: ModelSession,
): Unsubscribe {
  const subscriptions = [
    lifecycle.subscribeToForeground(
      isForeground => !isForeground && queue.abortAll(),
    ),
    lifecycle.subscribeToMemoryWarning(() => {
      if (lifecycle.isForeground()) {
        queue.abortIdleWork();
      } else {
        void modelSession.unload();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
