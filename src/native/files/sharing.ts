import type { RefObject } from 'react';
import { Platform, Share, type View } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Sharing } from '../../types/services';
import { getAbsolutePath, toBlobUtilSource, toFileUri } from './appDirectory';
import { copyFile, removePath } from './fileOperations';

/** react-native-share's Android provider exposes only the cache directory. */
function getShareDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/shared`;
}

export function removeSharedFiles(): Promise<void> {
  return removePath(getShareDirectory());
}

async function shareCopy(
  source: string,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const { default: FileShare } = await import('react-native-share');
  const copyPath = `${getShareDirectory()}/${fileName}`;
  await removeSharedFiles();
  await copyFile(source, copyPath);
  try {
    await FileShare.open({
      url: toFileUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
  } finally {
    // An Android app may read the file after the sheet closes; the next share or launch removes it.
    if (Platform.OS === 'ios') {
      await removeSharedFiles();
    }
  }
}

async function shareView(view: RefObject<View | null>): Promise<void> {
  const captureUri = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
  });
  try {
    await shareCopy(toBlobUtilSource(captureUri), 'cloche.png', 'image/png');
  } finally {
    releaseCapture(captureUri);
  }
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path, mimeType) =>
    shareCopy(
      getAbsolutePath(path),
      path.slice(path.lastIndexOf('/') + 1),
      mimeType,
    ),
  shareView,
};
