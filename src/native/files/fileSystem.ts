import { Buffer } from 'buffer';
import BlobUtil from 'react-native-blob-util';
import { DIRECTORIES } from '../../config/directories';
import type { FileEntry, FileSystem } from '../../types/platform';
import { createId } from '../../utils/id';
import { getAbsolutePath, getFileUri, toBlobUtilSource } from './appDirectory';
import {
  copyFile,
  getFileSize,
  moveFile,
  prepareDestination,
  removePath,
} from './fileOperations';

/** `lstat` of a directory crashes on iOS when an entry is deleted while it runs. */
async function listFiles(directory: string): Promise<FileEntry[]> {
  if (!(await BlobUtil.fs.isDir(getAbsolutePath(directory)))) {
    return [];
  }
  const names = await BlobUtil.fs.ls(getAbsolutePath(directory));
  const results = await Promise.allSettled(
    names.map(name =>
      BlobUtil.fs.stat(getAbsolutePath(`${directory}/${name}`)),
    ),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' && result.value.type === 'file'
      ? [
          {
            path: `${directory}/${result.value.filename}`,
            sizeBytes: result.value.size,
          },
        ]
      : [],
  );
}

async function readWholeFile(absolutePath: string): Promise<Uint8Array> {
  const bytes = Buffer.from(
    await BlobUtil.fs.readFile(absolutePath, 'base64'),
    'base64',
  );
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readBytes(path: string, maxBytes?: number): Promise<Uint8Array> {
  if (maxBytes === undefined) {
    return readWholeFile(getAbsolutePath(path));
  }
  // blob-util has no ranged read, so the prefix passes through a file.
  const prefixPath = getAbsolutePath(
    `${DIRECTORIES.temporary}/${createId(Date.now())}`,
  );
  await prepareDestination(prefixPath);
  try {
    await BlobUtil.fs.slice(getAbsolutePath(path), prefixPath, 0, maxBytes);
    return await readWholeFile(prefixPath);
  } finally {
    await removePath(prefixPath);
  }
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const base64 = Buffer.from(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length,
  ).toString('base64');
  await BlobUtil.fs.writeFile(getAbsolutePath(path), base64, 'base64');
}

async function appendFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const source = getAbsolutePath(sourcePath);
  const destination = getAbsolutePath(destinationPath);
  const expectedBytes =
    ((await getFileSize(destination)) ?? 0) +
    (await BlobUtil.fs.stat(source)).size;
  await BlobUtil.fs.appendFile(destination, source, 'uri');
  // iOS reports success when the disk is full.
  const actualBytes = await getFileSize(destination);
  if (actualBytes !== expectedBytes) {
    throw new Error(
      `Incomplete append: expectedBytes=${expectedBytes}, actualBytes=${actualBytes}`,
    );
  }
}

function copyExternalFile(uri: string, destinationPath: string): Promise<void> {
  const source = toBlobUtilSource(uri);
  // A picked photo is already a private copy, with its location data; it must not stay behind.
  const isPrivateCopy = source.startsWith(
    getAbsolutePath(`${DIRECTORIES.temporary}/`),
  );
  return (isPrivateCopy ? moveFile : copyFile)(
    source,
    getAbsolutePath(destinationPath),
  );
}

export const nativeFileSystem: FileSystem = {
  getAbsolutePath,
  getDisplayUri: getFileUri,
  getSize: path => getFileSize(getAbsolutePath(path)),
  listFiles,
  readBytes,
  writeBytes,
  appendFile,
  move: (sourcePath, destinationPath) =>
    moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
  remove: path => removePath(getAbsolutePath(path)),
  computeSha256: path => BlobUtil.fs.hash(getAbsolutePath(path), 'sha256'),
  copyExternalFile,
};
