import type { AppServices } from '../../types/services';
import { toAppError } from '../../utils/appError';
import { readUprightTransform } from './orientation';

/** Projectors scale a photo to about a million pixels or less, so a larger one only costs time and tokens. */
const MAX_PHOTO_EDGE_PIXELS = 1024;
/** EXIF data stands at the start of a JPEG, in segments of at most 64 KB. */
const METADATA_BYTE_COUNT = 256 * 1024;

/** Writes an upright, downscaled JPEG without metadata. Throws `unreadablePhoto` when the source is no image. */
export async function normalizePhoto(
  {
    fileSystem,
    imageProcessor,
  }: Pick<AppServices, 'fileSystem' | 'imageProcessor'>,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  try {
    const transform = readUprightTransform(
      await fileSystem.readBytes(sourcePath, METADATA_BYTE_COUNT),
    );
    await imageProcessor.convertToJpeg({
      sourcePath,
      destinationPath,
      transform,
      maxEdgePixels: MAX_PHOTO_EDGE_PIXELS,
    });
  } catch (cause) {
    throw toAppError(cause, 'unreadablePhoto');
  }
}
