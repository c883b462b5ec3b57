import { pick } from '@react-native-documents/picker';
import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeFileSystem } from '../fileSystem';
import { nativePickers } from '../pickers';
import { fs, removeContainer } from './blobUtilOnDisk';

jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: require('./blobUtilOnDisk'),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: 'public.item' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

afterEach(removeContainer);

test('leaves no other copy of a picked photo once it is stored', async () => {
  const libraryCopy = `${fs.dirs.CacheDir}/picked.jpg`;
  await fs.writeFile(libraryCopy, 'photo', 'utf8');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: pathToFileURL(libraryCopy).href }],
  });

  const photo = await nativePickers.pickPhoto();
  await nativeFileSystem.copyExternalFile(photo.uri, 'images/a');

  expect(await nativeFileSystem.getSize('images/a')).toBe(5);
  expect(existsSync(libraryCopy)).toBe(false);
  expect(await nativeFileSystem.listFiles('temporary')).toEqual([]);
});

test('resolves with null when the photo picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await nativePickers.pickPhoto()).toBeNull();
});

test('rejects when the photo picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(nativePickers.pickPhoto()).rejects.toThrow(
    'Unsupported file type',
  );
});

test('resolves with null when the file chooser is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativePickers.pickModelFile()).toBeNull();
});
