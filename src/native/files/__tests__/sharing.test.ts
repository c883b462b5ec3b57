import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import FileShare from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { nativeFileSystem } from '../fileSystem';
import { nativeSharing, removeSharedFiles } from '../sharing';
import { fs, removeContainer } from './blobUtilOnDisk';

jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: require('./blobUtilOnDisk'),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

afterEach(removeContainer);

async function shareReport(platform) {
  Platform.OS = platform;
  await nativeFileSystem.writeBytes('temporary/report.csv', Buffer.from('a,b'));
  await nativeSharing.shareFile('temporary/report.csv', 'text/csv');
  return fileURLToPath(FileShare.open.mock.lastCall[0].url);
}

test('leaves a copy in the cache for the receiving Android app', async () => {
  const sharedPath = await shareReport('android');

  expect(sharedPath).toBe(`${fs.dirs.CacheDir}/shared/report.csv`);
  expect(readFileSync(sharedPath, 'utf8')).toBe('a,b');
});

test('removes the copy of an earlier Android share', async () => {
  const sharedPath = await shareReport('android');

  await removeSharedFiles();

  expect(existsSync(sharedPath)).toBe(false);
});

test('removes the copy when the iOS sheet closes', async () => {
  expect(existsSync(await shareReport('ios'))).toBe(false);
});

test('releases the picture of a view when sharing fails', async () => {
  const capturePath = `${fs.dirs.CacheDir}/capture.png`;
  await fs.writeFile(capturePath, 'png', 'utf8');
  captureRef.mockResolvedValue(capturePath);
  FileShare.open.mockRejectedValueOnce(new Error('No presenter'));

  await expect(nativeSharing.shareView({ current: null })).rejects.toThrow(
    'No presenter',
  );

  expect(releaseCapture).toHaveBeenCalledWith(capturePath);
});
