import type { KeyValueStorage } from '../../src/core/storage/keyValueStorage';
import type { DeviceConditions } from './deviceConditions';

export function createFakeKeyValueStorage(
  values: Map<string, string>,
  conditions: DeviceConditions,
): KeyValueStorage {
  return {
    getString: key => values.get(key),
    setString(key, value) {
      if (conditions.isStorageFull) {
        throw new Error(`no space left to write key ${key}`);
      }
      values.set(key, value);
    },
    removeKey(key) {
      values.delete(key);
    },
    listKeys: () => [...values.keys()],
    compactFile() {},
  };
}
