import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { UserDictionary } from '../../../../src/core/dictionary/userDictionary';
import { listUserWords } from '../../../../src/core/dictionary/userWords';
import type { WatchState } from './watchStore';

/** The default weak maps would keep each old table and its caches alive through a minor collection. */
export const createWatchSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<WatchState>();

export const selectUserDictionary = createWatchSelector(
  [
    state => state.words.table,
    state => state.bigrams.table,
    state => state.aliases.entries,
    state => state.hiddenWords.entries,
    state => state.diacritics.entries,
  ],
  (words, bigrams, aliases, hiddenWords, diacritics): UserDictionary => ({
    words,
    bigrams,
    aliases,
    hiddenWords,
    diacritics,
  }),
);

/** In no particular order. */
export const selectUserWords = createWatchSelector(
  [state => state.words.table],
  listUserWords,
);

/** In priority order. */
export const selectEnabledLanguageCodes = createWatchSelector(
  [state => state.languages.installed],
  languages =>
    languages.filter(({ isEnabled }) => isEnabled).map(({ code }) => code),
);
