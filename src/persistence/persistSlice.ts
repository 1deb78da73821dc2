import type { Reducer } from '@reduxjs/toolkit';
import {
  getStoredState,
  KEY_PREFIX,
  persistReducer,
  type PersistConfig,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import type { KeyValueStorage } from '../core/storage/keyValueStorage';
import { quarantineValue } from '../core/storage/quarantine';
import type { ParsedSlice, SliceFormat } from './sliceFormat';
import type { WriteQueue } from './writeQueue';

export interface PersistenceOptions {
  keyValueStorage: KeyValueStorage;
  /** Called if stored data failed validation. */
  onInvalidData: () => void;
  writeQueue: WriteQueue;
}

const UNREADABLE_SLICE: ParsedSlice<never> = {
  state: undefined,
  isComplete: false,
};

async function readSlice<State>(
  config: PersistConfig<State>,
  format: SliceFormat<State>,
): Promise<ParsedSlice<State>> {
  try {
    const storedState = (await getStoredState(config)) as PersistedState;
    if (storedState === undefined) {
      return { state: undefined, isComplete: true };
    }
    const { _persist: metadata, ...fields } = storedState;
    return metadata.version === format.version
      ? format.parseState(fields)
      : UNREADABLE_SLICE;
  } catch {
    return UNREADABLE_SLICE;
  }
}

/** Persists one slice under its own key, and quarantines stored data that fails validation. */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  format: SliceFormat<State>,
  { keyValueStorage, onInvalidData, writeQueue }: PersistenceOptions,
): Reducer<State> {
  // Stays false if invalid data could not be quarantined, so that it is not overwritten.
  let isWritable = false;

  const storage: Storage = {
    getItem: async key => keyValueStorage.getString(key),
    async setItem(key, value) {
      if (isWritable) {
        await writeQueue.enqueueValue(key, value);
      }
    },
    removeItem: async key => keyValueStorage.removeKey(key),
  };

  async function loadState(
    config: PersistConfig<State>,
  ): Promise<PersistedState> {
    const { state, isComplete } = await readSlice(config, format);
    if (!isComplete) {
      onInvalidData();
      quarantineValue(keyValueStorage, KEY_PREFIX + format.key);
    }
    isWritable = true;
    return (
      state && {
        ...state,
        _persist: { version: format.version, rehydrated: true },
      }
    );
  }

  return persistReducer(
    {
      key: format.key,
      version: format.version,
      throttle: format.throttleMs,
      storage,
      getStoredState: loadState,
      // The default timeout would replace slowly loading data with the initial state.
      timeout: 0,
    },
    reducer,
  ) as Reducer<State>;
}
