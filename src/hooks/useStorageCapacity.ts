import { useEffect, useState } from 'react';
import type { StorageCapacity } from '../types/platform';
import { useAppStore, useServices } from './useAppContext';

/** Free space is read again each time a download has received this much. */
const REFRESH_STEP_BYTES = 50_000_000;

/**
 * The device's storage; null until it has been read. It is read again when the
 * models change, when the app returns to the foreground and when `refreshKey` changes.
 */
export function useStorageCapacity(
  refreshKey?: unknown,
): StorageCapacity | null {
  const { device, lifecycle } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const models = useAppStore('models', state => state.models);
  const transferStep = useAppStore('models', ({ transfer }) =>
    Math.floor((transfer?.receivedBytes ?? 0) / REFRESH_STEP_BYTES),
  );
  const [capacity, setCapacity] = useState<StorageCapacity | null>(null);

  useEffect(() => {
    const readCapacity = (): void =>
      void device.getStorageCapacity().then(setCapacity, showError);
    readCapacity();
    return lifecycle.subscribeToForeground(
      isForeground => isForeground && readCapacity(),
    );
  }, [device, lifecycle, showError, models, transferStep, refreshKey]);

  return capacity;
}
