import type { ExternalFile } from '../../types/media';
import type { AppServices } from '../../types/services';
import { throwIfAborted } from '../../utils/abort';
import { AppError, toAppError } from '../../utils/appError';
import { BYTES_PER_GB, formatBytes } from '../../utils/format';
import type { AudioSource } from './audioFiles';
import { SAMPLE_RATE } from './chunking';
import { downmixRange } from './downmix';
import { detectAudioExtension } from './fileType';
import { formatDuration } from './formatDuration';

export const MAX_FILE_MINUTES = 30;
/** Above 30 minutes of 24-bit stereo at 96 kHz. A larger file is refused before it is copied. */
const MAX_FILE_BYTES = 2 * BYTES_PER_GB;

export interface DecodeContext {
  services: Pick<AppServices, 'fileSystem' | 'audioDecoder' | 'device'>;
  createTemporaryPath(extension?: string): string;
}

function assertDurationAllowed(durationSec: number): void {
  // An encoder pads the audio, so the fraction of the last second does not count.
  if (Math.floor(durationSec) > MAX_FILE_MINUTES * 60) {
    throw new AppError(
      'audioTooLong',
      `durationSec=${durationSec} exceeds limit=${MAX_FILE_MINUTES} minutes`,
      {
        duration: formatDuration(durationSec),
        limitMinutes: MAX_FILE_MINUTES,
      },
    );
  }
}

async function assertSizeAllowed(
  { device }: DecodeContext['services'],
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError(
      'audioFileTooLarge',
      `sizeBytes=${sizeBytes} exceeds limit=${MAX_FILE_BYTES}`,
      { limit: formatBytes(MAX_FILE_BYTES) },
    );
  }
  const { freeBytes } = await device.getStorageCapacity();
  if (sizeBytes > freeBytes) {
    throw new AppError(
      'saveFailed',
      `sizeBytes=${sizeBytes} exceeds freeBytes=${freeBytes}`,
    );
  }
}

/** Decodes a picked file. The decoded audio stays in memory while the result is reachable. */
export async function decodeAudioFile(
  { services, createTemporaryPath }: DecodeContext,
  file: ExternalFile,
  signal: AbortSignal,
): Promise<AudioSource> {
  const { fileSystem, audioDecoder } = services;
  await assertSizeAllowed(services, file.sizeBytes ?? 0);

  let path = createTemporaryPath();
  try {
    await fileSystem.copyExternalFile(file.uri, path);
    const extension = await detectAudioExtension(fileSystem, path);
    if (extension === undefined) {
      throw new AppError(
        'audioUnsupported',
        'The file has no known audio signature',
      );
    }
    const typedPath = createTemporaryPath(extension);
    await fileSystem.move(path, typedPath);
    path = typedPath;

    assertDurationAllowed(await audioDecoder.getDurationSec(path));
    throwIfAborted(signal);
    const audio = await audioDecoder.decode(path, SAMPLE_RATE);
    // The container's duration is an estimate for some formats.
    assertDurationAllowed(audio.frameCount / SAMPLE_RATE);
    return {
      frameCount: audio.frameCount,
      readRange: range => downmixRange(audio, range),
    };
  } catch (cause) {
    throw toAppError(cause, 'audioUnreadable');
  } finally {
    await fileSystem.remove(path);
  }
}
