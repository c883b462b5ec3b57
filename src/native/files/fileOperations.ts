import BlobUtil from 'react-native-blob-util';

// Every path in this file is absolute.

export async function ensureDirectory(directory: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(directory);
  } catch (error) {
    if (!(await BlobUtil.fs.isDir(directory))) {
      throw error;
    }
  }
}

/** Android's `unlink` rejects for a missing path. */
export async function removePath(path: string): Promise<void> {
  try {
    await BlobUtil.fs.unlink(path);
  } catch (error) {
    if (await BlobUtil.fs.exists(path)) {
      throw error;
    }
  }
}

/** `cp` and `mv` create no directory, and fail on iOS when the destination exists. */
export async function prepareDestination(path: string): Promise<void> {
  await ensureDirectory(path.slice(0, path.lastIndexOf('/')));
  await removePath(path);
}

/** Leaves no partial file when the copy fails. */
export async function copyFile(
  source: string,
  destination: string,
): Promise<void> {
  await prepareDestination(destination);
  try {
    await BlobUtil.fs.cp(source, destination);
  } catch (error) {
    await removePath(destination);
    throw error;
  }
}

export async function moveFile(
  source: string,
  destination: string,
): Promise<void> {
  if (!(await BlobUtil.fs.exists(source))) {
    throw new Error(`Cannot move a missing file: source=${source}`);
  }
  await prepareDestination(destination);
  await BlobUtil.fs.mv(source, destination);
}

export async function getFileSize(path: string): Promise<number | null> {
  if (!(await BlobUtil.fs.exists(path))) {
    return null;
  }
  return (await BlobUtil.fs.stat(path)).size;
}
