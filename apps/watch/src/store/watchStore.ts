import {
  combineReducers,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Bigram } from '../../../../src/core/dictionary/bigramTable';
import type { Word } from '../../../../src/core/dictionary/wordTable';
import type { Preferences } from '../../../../src/core/settings/preferences';
import type { KeyValueStorage } from '../../../../src/core/storage/keyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from '../../../../src/persistence/createPersistedStore';
import {
  persistSlice,
  type PersistenceOptions,
} from '../../../../src/persistence/persistSlice';
import type { SliceFormat } from '../../../../src/persistence/sliceFormat';
import {
  STORAGE_STATUS_FORMAT,
  storageStatusSlice,
  type StorageStatus,
} from '../../../../src/persistence/storageStatusSlice';
import { aliasesSlice, type AliasesState } from './aliasesSlice';
import { bigramsReducer } from './bigramsReducer';
import { diacriticsSlice, type DiacriticsState } from './diacriticsSlice';
import { hiddenWordsSlice, type HiddenWordsState } from './hiddenWordsSlice';
import { languagesSlice, type LanguagesState } from './languagesSlice';
import { preferencesSlice } from './preferencesSlice';
import { recentsSlice, type RecentsState } from './recentsSlice';
import { setupSlice, type SetupState } from './setupSlice';
import { userDataErased, wordUsed } from './sharedActions';
import * as formats from './sliceFormats';
import { nestTable, type TableState } from './tableState';
import { wordsReducer } from './wordsReducer';

export interface WatchState {
  preferences: Preferences;
  languages: LanguagesState;
  words: TableState<Word>;
  bigrams: TableState<Bigram>;
  aliases: AliasesState;
  hiddenWords: HiddenWordsState;
  diacritics: DiacriticsState;
  recents: RecentsState;
  setup: SetupState;
  storageStatus: StorageStatus;
}

export type WatchStore = PersistedStore<WatchState>;

export type WatchThunk<Result> = ThunkAction<
  Result,
  WatchState,
  undefined,
  UnknownAction
>;

function createRootReducer(options: PersistenceOptions): Reducer<WatchState> {
  function persistUserData<State extends object>(
    reducer: Reducer<State>,
    format: SliceFormat<State>,
  ): Reducer<State> {
    const erasableReducer: Reducer<State> = (state, action) =>
      reducer(userDataErased.match(action) ? undefined : state, action);
    return persistSlice(erasableReducer, format, options);
  }

  return combineReducers({
    preferences: persistUserData(
      preferencesSlice.reducer,
      formats.PREFERENCES_FORMAT,
    ),
    languages: persistUserData(
      languagesSlice.reducer,
      formats.LANGUAGES_FORMAT,
    ),
    words: persistUserData(nestTable(wordsReducer), formats.WORDS_FORMAT),
    bigrams: persistUserData(nestTable(bigramsReducer), formats.BIGRAMS_FORMAT),
    aliases: persistUserData(aliasesSlice.reducer, formats.ALIASES_FORMAT),
    hiddenWords: persistUserData(
      hiddenWordsSlice.reducer,
      formats.HIDDEN_WORDS_FORMAT,
    ),
    diacritics: persistUserData(
      diacriticsSlice.reducer,
      formats.DIACRITICS_FORMAT,
    ),
    recents: persistUserData(recentsSlice.reducer, formats.RECENTS_FORMAT),
    setup: persistUserData(setupSlice.reducer, formats.SETUP_FORMAT),
    storageStatus: persistUserData(
      storageStatusSlice.reducer,
      STORAGE_STATUS_FORMAT,
    ),
  });
}

export function createWatchStore(
  keyValueStorage: KeyValueStorage,
): Promise<WatchStore> {
  return createPersistedStore({
    keyValueStorage,
    createRootReducer,
    throttledActionTypes: [wordUsed.type],
  });
}
