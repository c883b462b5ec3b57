import { Buffer } from 'buffer';
import parseExif from 'exif-reader';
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

/**
 * JPEG, PNG and WebP. The EXIF block starts `blockOffset` bytes from the start of `marker`.
 * HEIC is left out: its rotation is a property of the container, which the decoder applies.
 */
const CONTAINERS = [
  { signature: '\xff\xd8', marker: 'Exif\0\0', blockOffset: 6 },
  { signature: '\x89PNG', marker: 'eXIf', blockOffset: 4 },
  { signature: 'RIFF', marker: 'EXIF', blockOffset: 8 },
];

function findExifBlock(file: Buffer): Buffer | null {
  const header = file.toString('latin1', 0, 4);
  const container = CONTAINERS.find(({ signature }) =>
    header.startsWith(signature),
  );
  if (container === undefined) {
    return null;
  }
  const markerIndex = file.indexOf(container.marker);
  // On Hermes, subarray() returns a plain Uint8Array.
  return markerIndex < 0
    ? null
    : file.slice(markerIndex + container.blockOffset);
}

/** `fileStart` is the first part of an image file. A file without readable EXIF data counts as upright. */
export function readUprightTransform(fileStart: Uint8Array): ImageTransform {
  const block = findExifBlock(Buffer.from(fileStart));
  if (block === null) {
    return UPRIGHT;
  }
  try {
    return TRANSFORMS[Number(parseExif(block).Image?.Orientation)] ?? UPRIGHT;
  } catch {
    return UPRIGHT;
  }
}
