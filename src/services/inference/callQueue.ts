import { subscribeToAbort } from '../../utils/abort';

export interface QueueOptions {
  signal?: AbortSignal;
  /** Idle work is aborted as soon as another job is queued. */
  isIdleWork?: boolean;
}

/** Runs jobs one at a time. An aborted job still gets its turn and must return promptly. */
export interface CallQueue {
  enqueue<Result>(
    job: (signal: AbortSignal) => Promise<Result>,
    options?: QueueOptions,
  ): Promise<Result>;
  abortAll(): void;
  abortIdleWork(): void;
  isEmpty(): boolean;
}

export function createCallQueue(): CallQueue {
  const jobs = new Set<{ controller: AbortController; isIdleWork: boolean }>();
  let tail: Promise<unknown> = Promise.resolve();

  function abortIdleWork(): void {
    jobs.forEach(job => job.isIdleWork && job.controller.abort());
  }

  return {
    enqueue(job, { signal, isIdleWork = false } = {}) {
      abortIdleWork();
      const entry = { controller: new AbortController(), isIdleWork };
      const unsubscribe = subscribeToAbort(signal, () =>
        entry.controller.abort(),
      );
      jobs.add(entry);
      const result = tail
        .then(() => job(entry.controller.signal))
        .finally(() => {
          jobs.delete(entry);
          unsubscribe();
        });
      // The caller handles a rejection; the queue only needs to know that the job ended.
      tail = result.catch(() => undefined);
      return result;
    },
    abortAll: () => jobs.forEach(job => job.controller.abort()),
    abortIdleWork,
    isEmpty: () => jobs.size === 0,
  };
}
