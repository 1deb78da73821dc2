import { KEY_PREFIX } from 'redux-persist';
import type { KeyValueStorage } from '../core/storage/keyValueStorage';
import { createQuarantineKey } from '../core/storage/quarantine';
import type { WriteQueue } from './writeQueue';

export type SliceFields = Record<string, unknown>;

/** Stores each top-level field of one slice as JSON under `persist:<slice>/<field>`. */
export interface SliceStorage {
  readFields(): SliceFields;
  /** Serialises only the fields that are not identical to those last read or written. */
  writeFields(fields: SliceFields): Promise<unknown>;
  /** Queues a copy of each stored field. No later write happens until the copies have succeeded. */
  quarantineFields(): void;
}

/** The value of a field that is not valid JSON. No schema accepts it. */
const UNREADABLE_FIELD = Symbol('unreadable field');

function parseField(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return UNREADABLE_FIELD;
  }
}

export function createSliceStorage(
  sliceKey: string,
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
): SliceStorage {
  const keyPrefix = `${KEY_PREFIX}${sliceKey}/`;
  let storedFields: SliceFields = {};

  function listFieldKeys(): string[] {
    return storage.listKeys().filter(key => key.startsWith(keyPrefix));
  }

  return {
    readFields() {
      storedFields = Object.fromEntries(
        listFieldKeys().map(key => [
          key.slice(keyPrefix.length),
          parseField(storage.getString(key)),
        ]),
      );
      return storedFields;
    },
    writeFields(fields) {
      const changedNames = Object.keys({ ...fields, ...storedFields }).filter(
        name => fields[name] !== storedFields[name],
      );
      storedFields = { ...fields };
      return writeQueue.enqueueValues(
        changedNames.map(name => [
          keyPrefix + name,
          name in fields ? JSON.stringify(fields[name]) : null,
        ]),
      );
    },
    quarantineFields() {
      writeQueue.enqueueValues(
        listFieldKeys().map(key => [
          createQuarantineKey(key),
          storage.getString(key) ?? null,
        ]),
      );
    },
  };
}
