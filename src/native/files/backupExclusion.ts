import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getAppDirectory } from './appDirectory';
import { ensureDirectory } from './fileOperations';

/** Covers records, models and media. File operations can reset the flag, so each launch sets it. */
export async function excludeAppDirectoryFromBackup(): Promise<void> {
  // Android's manifest disables backups.
  if (Platform.OS === 'ios') {
    await ensureDirectory(getAppDirectory());
    // The library prepends file:// without escaping the path.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(getAppDirectory()));
  }
}
