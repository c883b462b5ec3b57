import type { Model } from '../../types/model';
import { AppError } from '../../utils/appError';
import { getTimestamp } from '../../utils/timestamp';
import { createCallQueue } from '../inference/callQueue';
import { assertFreeSpace, measureQueuedBytes } from '../models/freeSpace';
import {
  getPartialPath,
  measureStoredBytes,
  removeModelFiles,
} from '../models/modelFiles';
import { isManifestPending } from '../models/modelList';
import type { DownloadContext } from './downloadContext';
import { createReadyChanges, getWeightsFiles } from './downloadOutcome';
import { startDownloadQueue, type DownloadListeners } from './downloadQueue';

export interface DownloadManager {
  /**
   * Starts, resumes or retries a download; for a ready model, it adds the files
   * of its manifest. Rejects with `offline` or `insufficientStorage`.
   */
  enqueueDownload(model: Model, isMeteredAllowed: boolean): Promise<void>;
  pauseDownload(modelId: string): Promise<void>;
  /** Removes the download's files. The record changes at once. */
  cancelDownload(modelId: string): Promise<void>;
  /** Removes the record at once, and every file of the model after `engineRelease`. */
  removeModel(modelId: string, engineRelease?: Promise<void>): Promise<void>;
}

export function createDownloadManager(
  context: DownloadContext,
  listeners: DownloadListeners,
  disposeSignal: AbortSignal,
): DownloadManager {
  const { records } = context;
  const { fileSystem, device, network, clock } = context.services;
  const queue = startDownloadQueue(context, listeners, disposeSignal);
  /** Two requests must not claim the same free space, and a removal must not delete the files of a later download. */
  const operations = createCallQueue();

  /** Files left by a failed download or an unreadable record are reused, but verified again: the catalog may have changed. */
  async function prepareExistingFiles(model: Model): Promise<void> {
    const previousChecksum = records.get(model.id)?.checksum ?? model.checksum;
    if (previousChecksum !== model.checksum) {
      await removeModelFiles(fileSystem, model.id);
    }
    await removeModelFiles(fileSystem, model.id, model.files);
    for (const { path } of model.files) {
      if ((await fileSystem.getSize(path)) !== null) {
        await fileSystem.move(path, getPartialPath(path));
      }
    }
  }

  async function enqueueDownload(
    requestedModel: Model,
    isMeteredAllowed: boolean,
  ): Promise<void> {
    if (!network.getStatus().isOnline) {
      throw new AppError(
        'offline',
        `Cannot download modelId=${requestedModel.id} while offline`,
      );
    }
    const record = records.get(requestedModel.id);
    if (record?.state === 'ready' && !isManifestPending(record)) {
      return;
    }
    const isRestart = record === undefined || record.state === 'failed';
    const model = isRestart
      ? { ...requestedModel, addedAt: getTimestamp(clock) }
      : record;
    if (isRestart) {
      await prepareExistingFiles(model);
    }

    const storedBytes = await measureStoredBytes(fileSystem, model);
    const otherModels = records.getAll().filter(({ id }) => id !== model.id);
    await assertFreeSpace(
      device,
      model.sizeBytes -
        storedBytes +
        (await measureQueuedBytes(fileSystem, otherModels)),
    );

    // The user may have cancelled, or the download may have ended, during the checks.
    if (records.get(model.id)?.state === record?.state) {
      records.save({
        ...model,
        state: 'downloading',
        downloadProgress: Math.min(1, storedBytes / model.sizeBytes),
        download: {
          phase: 'queued',
          isMeteredAllowed,
          isSupplement: model.download?.isSupplement ?? model.state === 'ready',
        },
        error: undefined,
      });
    }
  }

  function removeUnlistedFiles(
    modelId: string,
    engineRelease?: Promise<void>,
  ): Promise<void> {
    return operations.enqueue(async () => {
      await engineRelease;
      await queue.waitForStop(modelId);
      await removeModelFiles(fileSystem, modelId, records.get(modelId)?.files);
    });
  }

  return {
    enqueueDownload: (model, isMeteredAllowed) =>
      operations.enqueue(() => enqueueDownload(model, isMeteredAllowed)),
    async pauseDownload(modelId) {
      const download = records.get(modelId)?.download;
      if (download !== undefined) {
        records.update(modelId, {
          download: { ...download, phase: 'paused' },
          error: undefined,
        });
      }
    },
    async cancelDownload(modelId) {
      const model = records.get(modelId);
      if (model?.download?.isSupplement) {
        records.update(modelId, createReadyChanges(getWeightsFiles(model)));
      } else if (model?.state !== 'ready') {
        records.remove(modelId);
      }
      await removeUnlistedFiles(modelId);
    },
    async removeModel(modelId, engineRelease) {
      records.remove(modelId);
      await removeUnlistedFiles(modelId, engineRelease);
    },
  };
}
