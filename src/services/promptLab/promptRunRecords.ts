import { z } from 'zod';
import type { KeyValueStorage } from '../../types/platform';
import { promptRunSchema, type PromptRun } from '../../types/promptRun';
import {
  createRecordCollection,
  type RecordCollection,
} from '../storage/recordCollection';
import { createStoredValue } from '../storage/storedValue';

export function createPromptRunRecords(
  storage: KeyValueStorage,
): RecordCollection<PromptRun> {
  return createRecordCollection(storage, 'promptRun', promptRunSchema);
}

/** The number of a deleted run is never used again. */
export function allocateRunNumber(storage: KeyValueStorage): number {
  const counter = createStoredValue(
    storage,
    'promptRunCounter',
    z.int().positive(),
  );
  const number = (counter.read() ?? 0) + 1;
  counter.write(number);
  return number;
}

/** A stored run is still `streaming` when the process died during it. */
export function markInterrupted(run: PromptRun): PromptRun {
  return run.status === 'streaming' ? { ...run, status: 'stopped' } : run;
}
