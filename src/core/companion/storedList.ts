import { z } from 'zod';
import { createObservable, type MutableObservable } from '../common/observable';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { quarantineValue } from '../storage/quarantine';

const FORMAT_VERSION = 1;

/** Returns null if `text` fails validation. */
function parseEntries<Entry>(
  text: string,
  entrySchema: z.ZodType<Entry>,
): Entry[] | null {
  const schema = z.object({
    version: z.literal(FORMAT_VERSION),
    entries: z.array(entrySchema),
  });
  try {
    return schema.parse(JSON.parse(text)).entries;
  } catch {
    return null;
  }
}

/**
 * Returns a list that writes every change to `key`. A stored value that fails
 * validation reads as empty, and is quarantined before it is overwritten.
 */
export function createStoredList<Entry>(
  storage: KeyValueStorage,
  key: string,
  entrySchema: z.ZodType<Entry>,
): MutableObservable<readonly Entry[]> {
  const text = storage.getString(key);
  const storedEntries =
    text === undefined ? [] : parseEntries(text, entrySchema);
  const list = createObservable<readonly Entry[]>(storedEntries ?? []);
  let needsQuarantine = storedEntries === null;

  list.subscribe(entries => {
    try {
      if (needsQuarantine) {
        quarantineValue(storage, key);
        needsQuarantine = false;
      }
      storage.setString(
        key,
        JSON.stringify({ version: FORMAT_VERSION, entries }),
      );
    } catch {
      // If storage is full, the change stays in memory until the next write.
    }
  });
  return list;
}
