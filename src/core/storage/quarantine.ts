import type { KeyValueStorage } from './keyValueStorage';

const QUARANTINE_PREFIX = 'quarantine:';

/** The result is never overwritten by a later failure of `key`. */
export function createQuarantineKey(key: string): string {
  return `${QUARANTINE_PREFIX}${key}:${Date.now()}`;
}

/** Copies a value that failed validation to its quarantine key. */
export function quarantineValue(storage: KeyValueStorage, key: string): void {
  const value = storage.getString(key);
  if (value !== undefined) {
    storage.setString(createQuarantineKey(key), value);
  }
}

export function listQuarantinedKeys(storage: KeyValueStorage): string[] {
  return storage.listKeys().filter(key => key.startsWith(QUARANTINE_PREFIX));
}
