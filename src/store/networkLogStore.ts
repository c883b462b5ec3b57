import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkLog } from '../services/network/networkLog';
import type { NetworkLogEntry } from '../types/network';

export interface NetworkLogState {
  /** Newest first. Current only while `watchEntries` is active. */
  entries: NetworkLogEntry[];
  /** Keeps `entries` current until the returned function is called. */
  watchEntries(): () => void;
  clearEntries(): void;
}

export function createNetworkLogStore(
  log: NetworkLog,
): StoreApi<NetworkLogState> {
  return createStore<NetworkLogState>(set => ({
    entries: [],
    watchEntries() {
      const loadEntries = (): void => set({ entries: log.readEntries() });
      loadEntries();
      return log.subscribe(loadEntries);
    },
    clearEntries: log.clear,
  }));
}
