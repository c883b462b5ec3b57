import type { AppLifecycle } from '../../types/platform';

/** Runs `work`, and reports whether the app entered or left the foreground meanwhile. */
export async function detectAppSwitch<Result>(
  lifecycle: AppLifecycle,
  work: () => Promise<Result>,
): Promise<{ result: Result; hasSwitched: boolean }> {
  let hasSwitched = false;
  const unsubscribe = lifecycle.subscribeToForeground(() => {
    hasSwitched = true;
  });
  const result = await work().finally(unsubscribe);
  return { result, hasSwitched };
}
