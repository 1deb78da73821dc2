import type { Reducer } from '@reduxjs/toolkit';
import {
  persistReducer,
  type PersistedState,
  type PersistState,
  type Storage,
} from 'redux-persist';
import type { KeyValueStorage } from '../core/storage/keyValueStorage';
import type { ParsedSlice, SliceFormat } from './sliceFormat';
import { createSliceStorage, type SliceFields } from './sliceStorage';
import type { WriteQueue } from './writeQueue';

export interface PersistenceOptions {
  keyValueStorage: KeyValueStorage;
  /** Called if stored data failed validation. */
  onInvalidData: () => void;
  writeQueue: WriteQueue;
}

function parseSlice<State>(
  storedFields: SliceFields,
  format: SliceFormat<State>,
): ParsedSlice<State> {
  if (Object.keys(storedFields).length === 0) {
    return { state: undefined, isComplete: true };
  }
  const { _persist: metadata, ...fields } = storedFields;
  return (metadata as PersistState | undefined)?.version === format.version
    ? format.parseState(fields)
    : { state: undefined, isComplete: false };
}

/** Persists one slice, and quarantines stored data that fails validation. */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  format: SliceFormat<State>,
  { keyValueStorage, onInvalidData, writeQueue }: PersistenceOptions,
): Reducer<State> {
  const { key, version, throttleMs } = format;
  const sliceStorage = createSliceStorage(key, keyValueStorage, writeQueue);
  // Stays false if reading throws, so that the initial state does not replace unread data.
  let isWritable = false;

  const storage: Storage = {
    getItem: async () => sliceStorage.readFields(),
    setItem: async (_, fields) =>
      isWritable &&
      sliceStorage.writeFields(format.toStoredFields?.(fields) ?? fields),
    removeItem: () => sliceStorage.writeFields({}),
  };

  async function getStoredState(): Promise<PersistedState> {
    const { state, isComplete } = parseSlice(
      await storage.getItem(key),
      format,
    );
    if (!isComplete) {
      onInvalidData();
      sliceStorage.quarantineFields();
    }
    isWritable = true;
    return state && { ...state, _persist: { version, rehydrated: true } };
  }

  return persistReducer(
    {
      key,
      version,
      throttle: throttleMs,
      storage,
      getStoredState,
      // By default every write would serialise the whole slice.
      serialize: false,
      // The default timeout would replace slowly loading data with the initial state.
      timeout: 0,
    },
    reducer,
  ) as Reducer<State>;
}
