import type { KeyValueStorage } from '../core/storage/keyValueStorage';

/** Keeps the latest unwritten value of each key, so that a failed write is repeated. */
export interface WriteQueue {
  enqueueValue(key: string, value: string): Promise<unknown>;
  /** Returns false if a value could not be written. */
  writePendingValues(): boolean;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteFailure: () => void,
): WriteQueue {
  const pendingValues = new Map<string, string>();

  function writePendingValues(): boolean {
    for (const [key, value] of pendingValues) {
      try {
        storage.setString(key, value);
        pendingValues.delete(key);
      } catch {
        onWriteFailure();
      }
    }
    return pendingValues.size === 0;
  }

  return {
    enqueueValue(key, value) {
      pendingValues.set(key, value);
      // redux-persist flushes inside a reducer, where `onWriteFailure` must not dispatch.
      return Promise.resolve().then(writePendingValues);
    },
    writePendingValues,
  };
}
