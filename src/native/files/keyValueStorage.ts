import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../../types/platform';
import { getAbsolutePath } from './appDirectory';

export function createKeyValueStorage(): KeyValueStorage {
  const mmkv = createMMKV({
    id: 'cloche',
    // The default directory is part of the iCloud backup.
    path: getAbsolutePath('records'),
    // The default discards every record after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}
