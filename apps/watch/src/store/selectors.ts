import { createSelector } from '@reduxjs/toolkit';
import type { UserDictionary } from '../../../../src/core/dictionary/userDictionary';
import { listUserWords } from '../../../../src/core/dictionary/userWords';
import type { WatchState } from './watchStore';

const createWatchSelector = createSelector.withTypes<WatchState>();

export const selectUserDictionary = createWatchSelector(
  [
    state => state.words,
    state => state.bigrams,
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
  [state => state.words],
  listUserWords,
);

/** In priority order. */
export const selectEnabledLanguageCodes = createWatchSelector(
  [state => state.languages.installed],
  languages =>
    languages.filter(({ isEnabled }) => isEnabled).map(({ code }) => code),
);
