import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import type {
  ImageConversion,
  ImageProcessor,
  ImageTransform,
} from '../../types/media';
import { getAbsolutePath } from '../files/appDirectory';

const JPEG_QUALITY = 90;
const WHITE = { r: 1, g: 1, b: 1 };

type ImageOperation = (image: Image) => Promise<Image>;

function createResizeOperations(
  { width, height }: Image,
  maxEdgePixels: number,
): ImageOperation[] {
  const finalScale = Math.min(1, maxEdgePixels / Math.max(width, height));
  const scales = [finalScale];
  // Android's bilinear filter skips pixels when it shrinks by more than half, which breaks up small text.
  for (
    let scale = finalScale * 2;
    Platform.OS === 'android' && scale < 1;
    scale *= 2
  ) {
    scales.unshift(scale);
  }
  return scales.map(
    scale => image =>
      image.resizeAsync(
        Math.max(1, Math.round(width * scale)),
        Math.max(1, Math.round(height * scale)),
      ),
  );
}

function createOrientationOperations({
  isMirrored,
  rotationDegrees,
}: ImageTransform): ImageOperation[] {
  const operations: ImageOperation[] = [];
  if (isMirrored) {
    operations.push(image => image.mirrorHorizontallyAsync());
  }
  if (rotationDegrees !== 0) {
    operations.push(image => image.rotateAsync(rotationDegrees));
  }
  return operations;
}

/** Android's JPEG encoder turns transparent pixels black. */
async function drawOnWhite(image: Image): Promise<Image> {
  const background = await Images.createBlankImageAsync(
    image.width,
    image.height,
    true,
    WHITE,
  );
  return background.renderIntoAsync(image, 0, 0, image.width, image.height);
}

async function convertToJpeg({
  sourcePath,
  destinationPath,
  transform,
  maxEdgePixels,
}: ImageConversion): Promise<void> {
  const source = await Images.loadFromFileAsync(getAbsolutePath(sourcePath));
  // On iOS, a resize draws the image upright by its EXIF orientation, so it runs at scale 1 too.
  const operations = createResizeOperations(source, maxEdgePixels);
  if (Platform.OS === 'android') {
    operations.push(...createOrientationOperations(transform), drawOnWhite);
  }

  const images = [source];
  try {
    let image = source;
    for (const operation of operations) {
      image = await operation(image);
      images.push(image);
    }
    await image.saveToFileAsync(
      getAbsolutePath(destinationPath),
      'jpg',
      JPEG_QUALITY,
    );
  } finally {
    // 50 megapixels take 200 MB. None is disposed earlier: on Android, two images can share a bitmap.
    images.forEach(image => image.dispose());
  }
}

export const nativeImageProcessor: ImageProcessor = { convertToJpeg };
