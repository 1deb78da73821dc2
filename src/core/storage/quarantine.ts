import type { KeyValueStorage } from './keyValueStorage';

const QUARANTINE_PREFIX = 'quarantine:';

/** Copies a value that failed validation to a key that is never overwritten. */
export function quarantineValue(storage: KeyValueStorage, key: string): void {
  const value = storage.getString(key);
  if (value !== undefined) {
    storage.setString(`${QUARANTINE_PREFIX}${key}:${Date.now()}`, value);
  }
}

export function listQuarantinedKeys(storage: KeyValueStorage): string[] {
  return storage.listKeys().filter(key => key.startsWith(QUARANTINE_PREFIX));
}
