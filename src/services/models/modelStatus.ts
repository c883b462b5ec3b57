import type { Model, Transfer } from '../../types/model';
import type { NetworkStatus } from '../../types/platform';
import { isNetworkAllowed } from '../downloads/downloadQueue';
import { isModelTooLarge } from './memoryFit';

export type DownloadStatus =
  | Transfer['phase']
  | 'queued'
  | 'paused'
  | 'interrupted'
  | 'offline'
  | 'waitingForWifi';
export type ModelStatus =
  DownloadStatus | 'absent' | 'tooLarge' | 'failed' | 'ready';

interface StatusInputs {
  transfer: Transfer | null;
  network: NetworkStatus;
  totalMemoryBytes: number;
}

/** The record's state, refined by the device's memory, the network and the running download. */
export function getModelStatus(
  model: Model,
  { transfer, network, totalMemoryBytes }: StatusInputs,
): ModelStatus {
  const { download, state } = model;
  if (state !== 'downloading') {
    return state !== 'failed' && isModelTooLarge(model, totalMemoryBytes)
      ? 'tooLarge'
      : state;
  }
  if (download === undefined || download.phase === 'paused') {
    return 'paused';
  }
  if (!isNetworkAllowed(download, network)) {
    return network.isOnline ? 'waitingForWifi' : 'offline';
  }
  return download.phase === 'queued' && transfer?.modelId === model.id
    ? transfer.phase
    : download.phase;
}

export function getReceivedBytes(
  model: Model,
  transfer: Transfer | null,
): number {
  return transfer?.modelId === model.id
    ? transfer.receivedBytes
    : Math.round(model.sizeBytes * model.downloadProgress);
}
