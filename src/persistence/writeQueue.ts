import type { KeyValueStorage } from '../core/storage/keyValueStorage';

/** Keeps the latest unwritten value of each key, so that a failed write is repeated. */
export interface WriteQueue {
  /** A null value removes its key. */
  enqueueValues(
    entries: [key: string, value: string | null][],
  ): Promise<unknown>;
  /** Writes in order, and returns false at the first failure. */
  writePendingValues(): boolean;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteFailure: () => void,
): WriteQueue {
  const pendingValues = new Map<string, string | null>();

  function writePendingValues(): boolean {
    try {
      for (const [key, value] of pendingValues) {
        if (value === null) {
          storage.removeKey(key);
        } else {
          storage.setString(key, value);
        }
        pendingValues.delete(key);
      }
      return true;
    } catch {
      onWriteFailure();
      return false;
    }
  }

  return {
    enqueueValues(entries) {
      entries.forEach(([key, value]) => pendingValues.set(key, value));
      // redux-persist flushes inside a reducer, where `onWriteFailure` must not dispatch.
      return Promise.resolve().then(writePendingValues);
    },
    writePendingValues,
  };
}
