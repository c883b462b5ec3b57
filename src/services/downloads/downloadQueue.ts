import type { DownloadRequest, Model, Transfer } from '../../types/model';
import type { NetworkStatus } from '../../types/platform';
import { subscribeToAbort } from '../../utils/abort';
import { toAppError } from '../../utils/appError';
import { measureStoredBytes, removeModelFiles } from '../models/modelFiles';
import type { DownloadContext } from './downloadContext';
import { downloadModel } from './downloadModel';
import {
  createFailureChanges,
  createReadyChanges,
  getWeightsFiles,
} from './downloadOutcome';
import { createTransferReporter } from './transferReporter';

export interface DownloadListeners {
  /** Null when no download is running. */
  onTransfer(transfer: Transfer | null): void;
  onReady(model: Model): void;
  onError(error: unknown): void;
}

export interface DownloadQueue {
  /** Resolves when the model's download, if it is running, no longer touches its files. */
  waitForStop(modelId: string): Promise<void>;
}

interface DownloadJob {
  modelId: string;
  controller: AbortController;
  completion: Promise<void>;
}

export function isNetworkAllowed(
  download: DownloadRequest,
  network: NetworkStatus,
): boolean {
  return network.isOnline && (download.isMeteredAllowed || !network.isMetered);
}

/**
 * Runs one download at a time. The records are the queue: a download starts
 * when its record is `queued` and the network allows it, and is aborted when
 * either stops being true.
 */
export function startDownloadQueue(
  context: DownloadContext,
  listeners: DownloadListeners,
  disposeSignal: AbortSignal,
): DownloadQueue {
  const { records } = context;
  const { fileSystem, network, lifecycle, clock } = context.services;
  let job: DownloadJob | null = null;

  function canRun(model: Model | undefined): boolean {
    return (
      !disposeSignal.aborted &&
      model?.download?.phase === 'queued' &&
      isNetworkAllowed(model.download, network.getStatus())
    );
  }

  async function saveProgress(modelId: string): Promise<void> {
    const model = records.get(modelId);
    if (model === undefined) {
      return;
    }
    const downloadProgress = Math.min(
      1,
      (await measureStoredBytes(fileSystem, model)) / model.sizeBytes,
    );
    if (records.get(modelId)?.state !== 'ready') {
      records.update(modelId, { downloadProgress });
    }
  }

  async function recordFailure(
    model: Model,
    download: DownloadRequest,
    cause: unknown,
  ): Promise<void> {
    const changes = createFailureChanges(download, toAppError(cause));
    if (changes.state === 'failed' && download.isSupplement) {
      records.update(model.id, createReadyChanges(getWeightsFiles(model)));
      await removeModelFiles(fileSystem, model.id, getWeightsFiles(model));
    } else {
      records.update(model.id, changes);
    }
    listeners.onError(cause);
  }

  async function runDownload(model: Model, signal: AbortSignal): Promise<void> {
    const reportProgress = createTransferReporter(
      model.id,
      clock,
      listeners.onTransfer,
    );
    try {
      reportProgress('receiving', await measureStoredBytes(fileSystem, model));
      const files = await downloadModel(context, model, signal, reportProgress);
      if (!signal.aborted) {
        records.update(model.id, createReadyChanges(files));
        listeners.onReady({ ...model, files });
      }
    } catch (error) {
      const download = records.get(model.id)?.download;
      if (!signal.aborted && download !== undefined) {
        await recordFailure(model, download, error);
      }
    }
    await saveProgress(model.id);
  }

  function scheduleDownloads(): void {
    if (job !== null) {
      if (!canRun(records.get(job.modelId))) {
        job.controller.abort();
      }
      return;
    }
    const model = records.getAll().find(canRun);
    if (model === undefined) {
      listeners.onTransfer(null);
      return;
    }
    const controller = new AbortController();
    const completion = runDownload(model, controller.signal)
      .catch(listeners.onError)
      .then(() => {
        job = null;
        scheduleDownloads();
      });
    job = { modelId: model.id, controller, completion };
  }

  function requeueInterruptedDownloads(): void {
    try {
      for (const { id, download } of records.getAll()) {
        if (download?.phase === 'interrupted') {
          records.update(id, {
            download: { ...download, phase: 'queued' },
            error: undefined,
          });
        }
      }
    } catch (error) {
      listeners.onError(error);
    }
    scheduleDownloads();
  }

  const subscriptions = [
    records.subscribe(scheduleDownloads),
    network.subscribe(requeueInterruptedDownloads),
    lifecycle.subscribeToForeground(
      isForeground => isForeground && requeueInterruptedDownloads(),
    ),
  ];
  subscribeToAbort(disposeSignal, () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    job?.controller.abort();
  });

  // A killed process did not save the progress of its download.
  for (const model of records
    .getAll()
    .filter(({ state }) => state === 'downloading')) {
    saveProgress(model.id).catch(listeners.onError);
  }
  requeueInterruptedDownloads();

  return {
    async waitForStop(modelId) {
      if (job?.modelId === modelId) {
        await job.completion;
      }
    },
  };
}
