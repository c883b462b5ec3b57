import type { Model } from '../../types/model';
import type { DeviceInformation, FileSystem } from '../../types/platform';
import { AppError } from '../../utils/appError';
import { BYTES_PER_MB, formatBytes } from '../../utils/format';
import { measureStoredBytes } from './modelFiles';

/** Free space that must remain after a download or an import. */
const RESERVED_BYTES = 500 * BYTES_PER_MB;

/** Bytes that downloads still have to write. A paused one is left out: it is checked again when it resumes. */
export async function measureQueuedBytes(
  fileSystem: FileSystem,
  models: Model[],
): Promise<number> {
  let queuedBytes = 0;
  for (const model of models) {
    if (model.download !== undefined && model.download.phase !== 'paused') {
      queuedBytes +=
        model.sizeBytes - (await measureStoredBytes(fileSystem, model));
    }
  }
  return queuedBytes;
}

/**
 * Throws `insufficientStorage` with the missing amount unless `requiredBytes`
 * and the reserve fit. A shortfall of up to `toleranceBytes` passes.
 */
export async function assertFreeSpace(
  device: DeviceInformation,
  requiredBytes: number,
  toleranceBytes = 0,
): Promise<void> {
  const { freeBytes } = await device.getStorageCapacity();
  const missingBytes = Math.ceil(requiredBytes + RESERVED_BYTES - freeBytes);
  if (missingBytes > toleranceBytes) {
    throw new AppError(
      'insufficientStorage',
      `requiredBytes=${requiredBytes} plus the reserve exceed freeBytes=${freeBytes}`,
      {
        missing: formatBytes(missingBytes),
      },
    );
  }
}
