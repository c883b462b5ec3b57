import type { ModelFile, Transfer } from '../../types/model';
import { throwIfAborted, waitForTimeout } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import { BYTES_PER_MB } from '../../utils/format';
import { assertFreeSpace } from '../models/freeSpace';
import { getPartialPath } from '../models/modelFiles';
import { appendRange } from './appendRange';
import type { DownloadContext } from './downloadContext';

const MIN_RANGE_BYTES = BYTES_PER_MB / 4;
const MAX_RANGE_BYTES = 64 * BYTES_PER_MB;
/** A failure discards its range, so ranges grow only while they take less than this. */
const TARGET_RANGE_MS = 8000;
/** One delay for each consecutive failure that is retried. */
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];
/** How much of the reserve other apps may take before a running download pauses. The rest holds one range. */
const FREE_SPACE_TOLERANCE_BYTES = 350 * BYTES_PER_MB;

export interface FileDownload {
  file: ModelFile;
  /** Size of the model's files that are downloaded after this one. */
  laterBytes: number;
  signal: AbortSignal;
  /** `receivedBytes` counts this file only. */
  onProgress(phase: Transfer['phase'], receivedBytes: number): void;
}

/** Appends ranges until the partial file has the size of the whole file. */
async function receiveRanges(
  context: DownloadContext,
  { file, laterBytes, signal, onProgress }: FileDownload,
  url: string,
): Promise<void> {
  const { fileSystem, device, clock } = context.services;
  const partialPath = getPartialPath(file.path);
  let rangeBytes = BYTES_PER_MB;
  let failureCount = 0;

  while (true) {
    throwIfAborted(signal);
    const startByte = (await fileSystem.getSize(partialPath)) ?? 0;
    const remainingBytes = file.sizeBytes - startByte;
    if (remainingBytes <= 0) {
      return;
    }
    await assertFreeSpace(
      device,
      remainingBytes + laterBytes,
      FREE_SPACE_TOLERANCE_BYTES,
    );

    const byteCount = Math.min(rangeBytes, remainingBytes);
    const startTimeMs = clock.getUptimeMs();
    onProgress(failureCount === 0 ? 'receiving' : 'retrying', startByte);
    try {
      await appendRange(context, {
        url,
        partialPath,
        startByte,
        byteCount,
        fileSizeBytes: file.sizeBytes,
        signal,
        onProgress: receivedBytes =>
          onProgress(
            'receiving',
            startByte + Math.min(receivedBytes, byteCount),
          ),
      });
      failureCount = 0;
      if (clock.getUptimeMs() - startTimeMs < TARGET_RANGE_MS) {
        rangeBytes = Math.min(2 * rangeBytes, MAX_RANGE_BYTES);
      }
    } catch (error) {
      throwIfAborted(signal);
      const delayMs = RETRY_DELAYS_MS[failureCount];
      if (delayMs === undefined) {
        throw toAppError(error, 'saveFailed');
      }
      failureCount += 1;
      rangeBytes = Math.max(Math.ceil(byteCount / 2), MIN_RANGE_BYTES);
      onProgress('retrying', startByte);
      await waitForTimeout(delayMs, signal);
    }
  }
}

/** Resumes the partial file, verifies it and moves it to `file.path`. A checksum mismatch deletes it. */
export async function downloadFile(
  context: DownloadContext,
  download: FileDownload,
): Promise<void> {
  const { fileSystem } = context.services;
  const { path, url, sha256, sizeBytes } = download.file;
  if (url === undefined || (await fileSystem.getSize(path)) === sizeBytes) {
    return;
  }
  await receiveRanges(context, download, url);

  download.onProgress('verifying', sizeBytes);
  const partialPath = getPartialPath(path);
  const actualSha256 = await fileSystem.computeSha256(partialPath);
  if (actualSha256 !== sha256) {
    await fileSystem.remove(partialPath);
    throw new AppError(
      'checksumMismatch',
      `SHA-256 mismatch: expected=${sha256}, actual=${actualSha256}`,
    );
  }
  await fileSystem.move(partialPath, path);
}
