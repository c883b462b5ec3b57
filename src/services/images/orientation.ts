import { createReader } from 'exifreader/core';
import { jpeg, png, webp } from 'exifreader/formats';
import { exif } from 'exifreader/groups';
import type { ImageTransform } from '../../types/media';

const UPRIGHT: ImageTransform = { isMirrored: false, rotationDegrees: 0 };

/** What turns the stored pixels upright, by the value of the EXIF Orientation tag. */
const TRANSFORMS: Record<number, ImageTransform> = {
  2: { isMirrored: true, rotationDegrees: 0 },
  3: { isMirrored: false, rotationDegrees: 180 },
  4: { isMirrored: true, rotationDegrees: 180 },
  5: { isMirrored: true, rotationDegrees: 270 },
  6: { isMirrored: false, rotationDegrees: 90 },
  7: { isMirrored: true, rotationDegrees: 90 },
  8: { isMirrored: false, rotationDegrees: 270 },
};

/** `fileStart` is the first part of an image file. A file without readable EXIF data counts as upright. */
export async function readUprightTransform(
  fileStart: Uint8Array,
): Promise<ImageTransform> {
  // HEIC is left out: its rotation is a property of the container, which the decoder applies.
  const reader = createReader({ formats: [jpeg, png, webp], groups: [exif] });
  try {
    const tags = await reader.load(fileStart);
    return TRANSFORMS[Number(tags.exif?.Orientation?.value)] ?? UPRIGHT;
  } catch {
    return UPRIGHT;
  }
}
