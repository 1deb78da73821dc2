import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../../../src/core/storage/keyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from '../../../../src/persistence/createPersistedStore';
import {
  persistSlice,
  type PersistenceOptions,
} from '../../../../src/persistence/persistSlice';
import {
  STORAGE_STATUS_FORMAT,
  storageStatusSlice,
  type StorageStatus,
} from '../../../../src/persistence/storageStatusSlice';
import {
  PREFERENCES_FORMAT,
  preferencesSlice,
  type PhonePreferences,
} from './preferencesSlice';
import {
  UNSENT_LIST_FORMAT,
  unsentListSlice,
  type UnsentList,
} from './unsentListSlice';

export interface PhoneState {
  preferences: PhonePreferences;
  unsentList: UnsentList;
  storageStatus: StorageStatus;
}

export type PhoneStore = PersistedStore<PhoneState>;

function createRootReducer(options: PersistenceOptions): Reducer<PhoneState> {
  return combineReducers({
    preferences: persistSlice(
      preferencesSlice.reducer,
      PREFERENCES_FORMAT,
      options,
    ),
    unsentList: persistSlice(
      unsentListSlice.reducer,
      UNSENT_LIST_FORMAT,
      options,
    ),
    storageStatus: persistSlice(
      storageStatusSlice.reducer,
      STORAGE_STATUS_FORMAT,
      options,
    ),
  });
}

export function createPhoneStore(
  keyValueStorage: KeyValueStorage,
): Promise<PhoneStore> {
  return createPersistedStore({ keyValueStorage, createRootReducer });
}
