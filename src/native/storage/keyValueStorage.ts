import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../../core/storage/keyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error.
  const mmkv = createMMKV({
    id: 'nonet',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    compactFile: () => mmkv.trim(),
  };
}
