import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { nativeImageProcessor } from '../imageProcessor';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' } },
}));
jest.mock('react-native-nitro-image', () => ({ Images: {} }));

/** Returns the operations that produced the saved image, and the source image. */
async function convertImage({
  platform,
  width = 400,
  height = 300,
  isMirrored = false,
  rotationDegrees = 0,
}) {
  let savedOperations;
  const createImage = (size, operations) => ({
    ...size,
    operations,
    dispose: jest.fn(),
    resizeAsync: async (width, height) =>
      createImage({ width, height }, [...operations, `${width}x${height}`]),
    mirrorHorizontallyAsync: async () =>
      createImage(size, [...operations, 'mirror']),
    rotateAsync: async degrees =>
      createImage(size, [...operations, `rotate ${degrees}`]),
    renderIntoAsync: async image =>
      createImage(size, [...image.operations, 'flatten']),
    saveToFileAsync: async () => (savedOperations = operations),
  });
  const source = createImage({ width, height }, []);
  Platform.OS = platform;
  Images.loadFromFileAsync = async () => source;
  Images.createBlankImageAsync = async (width, height) =>
    createImage({ width, height }, []);

  await nativeImageProcessor.convertToJpeg({
    sourcePath: 'temporary/a',
    destinationPath: 'images/a.jpg',
    transform: { isMirrored, rotationDegrees },
    maxEdgePixels: 1000,
  });
  return { operations: savedOperations, source };
}

test('mirrors before it rotates on Android', async () => {
  const { operations } = await convertImage({
    platform: 'android',
    isMirrored: true,
    rotationDegrees: 270,
  });

  expect(operations).toEqual(['400x300', 'mirror', 'rotate 270', 'flatten']);
});

test('leaves the orientation to the resize on iOS', async () => {
  const { operations } = await convertImage({
    platform: 'ios',
    isMirrored: true,
    rotationDegrees: 270,
  });

  expect(operations).toEqual(['400x300']);
});

test('shrinks a large photo by at most half per step on Android', async () => {
  const { operations } = await convertImage({
    platform: 'android',
    width: 8000,
    height: 6000,
  });

  expect(operations).toEqual(['4000x3000', '2000x1500', '1000x750', 'flatten']);
});

test('keeps one pixel of a very narrow image', async () => {
  const { operations } = await convertImage({
    platform: 'ios',
    width: 1,
    height: 9000,
  });

  expect(operations).toEqual(['1x1000']);
});

test('disposes of the decoded source', async () => {
  const { source } = await convertImage({ platform: 'android' });

  expect(source.dispose).toHaveBeenCalledTimes(1);
});
