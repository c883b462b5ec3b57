import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(isDone: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timeout after ${TIMEOUT_MS} ms: condition=${isDone}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
