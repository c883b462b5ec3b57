import { Buffer } from 'buffer';
import type { AppServices } from '../../types/services';
import { AppError, toAppError } from '../../utils/appError';
import { BYTES_PER_MB, formatBytes } from '../../utils/format';
import type { GgufHeader } from './modelHeader';

const MIN_IMPORT_BYTES = 10 * BYTES_PER_MB;
const GGUF_MAGIC = 'GGUF';
const GGUF_VERSIONS = [2, 3];
/** The magic and the version. */
const GGUF_PREFIX_BYTES = 8;

export interface GgufFile {
  path: string;
  sizeBytes: number;
  header: GgufHeader;
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes < MIN_IMPORT_BYTES) {
    throw new AppError(
      'importTooSmall',
      `sizeBytes=${sizeBytes} is below minimum=${MIN_IMPORT_BYTES}`,
      {
        // Rounded down, so that a size just below the limit does not read as the limit.
        size: formatBytes(
          sizeBytes < BYTES_PER_MB
            ? sizeBytes
            : sizeBytes - (sizeBytes % BYTES_PER_MB),
        ),
      },
    );
  }
}

/**
 * Judges a file in the app's directory by its content, and reads its header
 * natively. Pass the header on to `describeWeights` or `describeProjector`.
 */
export async function readGgufFile(
  { fileSystem, engine }: Pick<AppServices, 'fileSystem' | 'engine'>,
  path: string,
): Promise<GgufFile> {
  const sizeBytes = (await fileSystem.getSize(path)) ?? 0;
  assertImportSize(sizeBytes);

  const prefix = Buffer.from(
    await fileSystem.readBytes(path, GGUF_PREFIX_BYTES),
  );
  const magic = prefix.toString('latin1', 0, GGUF_MAGIC.length);
  if (magic !== GGUF_MAGIC) {
    throw new AppError(
      'importNotGguf',
      `Expected magic=${GGUF_MAGIC}, actual=${JSON.stringify(magic)}`,
    );
  }
  const version = prefix.readUInt32LE(GGUF_MAGIC.length);
  if (!GGUF_VERSIONS.includes(version)) {
    throw new AppError(
      'importUnsupportedVersion',
      `Unsupported GGUF version=${version}`,
      { version },
    );
  }

  try {
    return {
      path,
      sizeBytes,
      header: await engine.readModelHeader(fileSystem.getAbsolutePath(path)),
    };
  } catch (error) {
    throw toAppError(error, 'importDamaged');
  }
}
