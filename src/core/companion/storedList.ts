import { z } from 'zod';
import { createObservable, type MutableObservable } from '../common/observable';
import { FileError } from '../storage/fileStorage';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { quarantineValue } from '../storage/quarantine';

const FORMAT_VERSION = 1;

export interface StoredList<Entry> {
  /** Quarantines a value that fails validation, and then returns no entries. */
  readEntries(): readonly Entry[];
  /** Throws a `FileError` if the value cannot be written. */
  writeEntries(entries: readonly Entry[]): void;
}

export function createStoredList<Entry>(
  storage: KeyValueStorage,
  key: string,
  entrySchema: z.ZodType<Entry>,
): StoredList<Entry> {
  const schema = z.object({
    version: z.literal(FORMAT_VERSION),
    entries: z.array(entrySchema),
  });
  return {
    readEntries() {
      const text = storage.getString(key);
      try {
        return text === undefined ? [] : schema.parse(JSON.parse(text)).entries;
      } catch {
        quarantineValue(storage, key);
        storage.removeKey(key);
        return [];
      }
    },
    writeEntries(entries) {
      try {
        storage.setString(
          key,
          JSON.stringify({ version: FORMAT_VERSION, entries }),
        );
      } catch (cause) {
        throw new FileError('storageFull', `key ${key} could not be written`, {
          cause,
        });
      }
    },
  };
}

/** Writes every change to `list`. If storage is full, the change stays in memory until the next write. */
export function createStoredObservable<Entry>(
  list: StoredList<Entry>,
): MutableObservable<readonly Entry[]> {
  const observable = createObservable(list.readEntries());
  observable.subscribe(entries => {
    try {
      list.writeEntries(entries);
    } catch {
      // A transfer reports full storage through its own error code.
    }
  });
  return observable;
}
