import {
  networkLogEntrySchema,
  type NetworkLogEntry,
  type RequestPurpose,
} from '../../types/network';
import type { AppServices } from '../../types/services';
import { createEmitter } from '../../utils/emitter';
import { createId } from '../../utils/id';
import { createRecordCollection } from '../storage/recordCollection';

export const MAX_LOG_ENTRY_COUNT = 1000;
/** A download alternates between the model host and the host that it redirects to. */
const MERGE_CANDIDATE_COUNT = 4;
const MERGE_WINDOW_MS = 60 * 60 * 1000;

export interface NetworkLog {
  /** Logs a request before it is sent, and returns the function that logs its outcome. */
  recordRequest(
    host: string,
    purpose: RequestPurpose,
  ): (receivedBytes: number, hasFailed: boolean) => void;
  /** Newest first. */
  readEntries(): NetworkLogEntry[];
  clear(): void;
  subscribe(listener: () => void): () => void;
}

/** Stores hosts only: a path or query can contain what the user asked. */
export function createNetworkLog({ storage, clock }: AppServices): NetworkLog {
  const entries = createRecordCollection(
    storage,
    'networkLog',
    networkLogEntrySchema,
  );
  const changeEmitter = createEmitter();

  function findDownloadEntry(host: string): NetworkLogEntry | undefined {
    return entries
      .readMany(entries.getIds().slice(-MERGE_CANDIDATE_COUNT))
      .find(
        entry =>
          entry.purpose === 'modelDownload' &&
          entry.host === host &&
          clock.getTime() - Date.parse(entry.createdAt) < MERGE_WINDOW_MS,
      );
  }

  function createEntry(host: string, purpose: RequestPurpose): NetworkLogEntry {
    const timeMs = clock.getTime();
    const createdAt = new Date(timeMs).toISOString();
    return {
      id: createId(timeMs),
      createdAt,
      host,
      purpose,
      requestCount: 0,
      receivedBytes: 0,
      hasFailed: false,
    };
  }

  return {
    recordRequest(host, purpose) {
      const entry =
        (purpose === 'modelDownload' && findDownloadEntry(host)) ||
        createEntry(host, purpose);
      entries.save({ ...entry, requestCount: entry.requestCount + 1 });
      entries.remove(...entries.getIds().slice(0, -MAX_LOG_ENTRY_COUNT));
      changeEmitter.emit();
      return (receivedBytes, hasFailed) => {
        const latest = entries.read(entry.id);
        if (latest !== undefined) {
          entries.save({
            ...latest,
            receivedBytes: latest.receivedBytes + receivedBytes,
            hasFailed,
          });
          changeEmitter.emit();
        }
      };
    },
    readEntries: () => entries.readMany().reverse(),
    clear() {
      entries.remove(...entries.getIds());
      changeEmitter.emit();
    },
    subscribe: changeEmitter.subscribe,
  };
}
