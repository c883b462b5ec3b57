import { existsSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { excludeAppDirectoryFromBackup } from '../backupExclusion';
import { nativeFileSystem as fileSystem } from '../fileSystem';
import { containerDirectory, fs, ios, removeContainer } from './blobUtilOnDisk';

jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: require('./blobUtilOnDisk'),
}));

afterEach(async () => {
  jest.restoreAllMocks();
  await removeContainer();
});

async function readNumbers(path, maxBytes?) {
  return [...(await fileSystem.readBytes(path, maxBytes))];
}

test('writes only the bytes of a view into a larger buffer', async () => {
  await fileSystem.writeBytes(
    'audio/a',
    Uint8Array.of(1, 2, 255, 4).subarray(1, 3),
  );

  expect(await readNumbers('audio/a')).toEqual([2, 255]);
});

test('reads a prefix and leaves no temporary file', async () => {
  await fileSystem.writeBytes('models/a', Uint8Array.of(1, 2, 3));

  expect(await readNumbers('models/a', 2)).toEqual([1, 2]);
  expect(await fileSystem.listFiles('temporary')).toEqual([]);
});

test('reports no size for a missing file', async () => {
  expect(await fileSystem.getSize('models/missing')).toBeNull();
});

test('removes a missing path without an error', async () => {
  await expect(fileSystem.remove('models/missing')).resolves.toBeUndefined();
});

test('lists files without subdirectories', async () => {
  await fileSystem.writeBytes('audio/a', Uint8Array.of(1, 2));
  await fileSystem.writeBytes('audio/nested/b', Uint8Array.of(1));

  expect(await fileSystem.listFiles('audio')).toEqual([
    { path: 'audio/a', sizeBytes: 2 },
  ]);
});

test('replaces the destination of a move', async () => {
  await fileSystem.writeBytes('temporary/new', Uint8Array.of(1));
  await fileSystem.writeBytes('models/a', Uint8Array.of(2));

  await fileSystem.move('temporary/new', 'models/a');

  expect(await readNumbers('models/a')).toEqual([1]);
});

test('keeps the destination when the source of a move is missing', async () => {
  await fileSystem.writeBytes('models/a', Uint8Array.of(2));

  await expect(
    fileSystem.move('temporary/missing', 'models/a'),
  ).rejects.toThrow('missing');

  expect(await readNumbers('models/a')).toEqual([2]);
});

test('appends one file to another', async () => {
  await fileSystem.writeBytes('models/a', Uint8Array.of(1));
  await fileSystem.writeBytes('temporary/range', Uint8Array.of(2, 3));

  await fileSystem.appendFile('temporary/range', 'models/a');

  expect(await readNumbers('models/a')).toEqual([1, 2, 3]);
});

test('rejects an append that the library reports as successful without writing', async () => {
  await fileSystem.writeBytes('models/a', Uint8Array.of(1));
  await fileSystem.writeBytes('temporary/range', Uint8Array.of(2, 3));
  jest.spyOn(fs, 'appendFile').mockResolvedValue(2);

  await expect(
    fileSystem.appendFile('temporary/range', 'models/a'),
  ).rejects.toThrow('expectedBytes=3, actualBytes=1');
});

test("copies a user's file with an escaped name and keeps the original", async () => {
  const externalPath = `${containerDirectory}/Café 100% #1.gguf`;
  await fs.writeFile(externalPath, 'abc', 'utf8');

  await fileSystem.copyExternalFile(
    pathToFileURL(externalPath).href,
    'models/a',
  );

  expect(await fileSystem.getSize('models/a')).toBe(3);
  expect(existsSync(externalPath)).toBe(true);
});

test('leaves no partial file when a copy fails', async () => {
  jest.spyOn(fs, 'cp').mockImplementation(async (_source, destination) => {
    await fs.writeFile(destination, 'partial', 'utf8');
    throw new Error('ENOSPC');
  });

  await expect(
    fileSystem.copyExternalFile('content://downloads/1', 'models/a'),
  ).rejects.toThrow('ENOSPC');

  expect(await fileSystem.getSize('models/a')).toBeNull();
});

test('escapes the display URI', () => {
  expect(fileURLToPath(fileSystem.getDisplayUri('images/a#1.jpg'))).toBe(
    fileSystem.getAbsolutePath('images/a#1.jpg'),
  );
});

test('excludes the escaped app directory from iOS backups', async () => {
  await excludeAppDirectoryFromBackup();

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith(
    expect.stringMatching(/cloche%20app%20\w+\/Documents\/cloche$/),
  );
});
