import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Alias } from '../../../../src/core/dictionary/aliases';
import type { WordInput } from '../../../../src/core/dictionary/userWords';
import {
  getListWordId,
  wordListSchema,
  type WordList,
} from '../../../../src/core/wordList/wordList';
import {
  createSchemaParser,
  type SliceFormat,
} from '../../../../src/persistence/sliceFormat';

export const UNSENT_LIST_FORMAT: SliceFormat<WordList> = {
  key: 'unsentList',
  version: 1,
  parseState: createSchemaParser(wordListSchema),
};

/** Without `previous`, `entry` is new. */
type SaveAction<Entry> = PayloadAction<{ entry: Entry; previous?: Entry }>;

/** Includes the replacement, so that an alias edited during a transfer stays in the list. */
function getAliasKey({ trigger, replacement }: Alias): string {
  return `${trigger} ${replacement}`;
}

function excludeEntries<Entry>(
  entries: readonly Entry[],
  excludedEntries: readonly Entry[],
  getKey: (entry: Entry) => string,
): Entry[] {
  const excludedKeys = new Set(excludedEntries.map(getKey));
  return entries.filter(entry => !excludedKeys.has(getKey(entry)));
}

const initialState: WordList = { words: [], aliases: [] };

/**
 * The words and aliases that have not reached the watch yet, newest first.
 * Reducers read `current(state)`, which avoids one Immer proxy per entry.
 */
export const unsentListSlice = createSlice({
  name: 'unsentList',
  initialState,
  reducers: {
    wordSaved(
      state,
      { payload: { entry, previous = entry } }: SaveAction<WordInput>,
    ) {
      state.words = [
        entry,
        ...excludeEntries(current(state).words, [previous], getListWordId),
      ];
    },
    aliasSaved(
      state,
      { payload: { entry, previous = entry } }: SaveAction<Alias>,
    ) {
      state.aliases = [
        entry,
        ...excludeEntries(current(state).aliases, [previous], getAliasKey),
      ];
    },
    entriesImported(state, { payload }: PayloadAction<WordList>) {
      const { words, aliases } = current(state);
      return {
        words: payload.words.concat(words),
        aliases: payload.aliases.concat(aliases),
      };
    },
    entriesRemoved(state, { payload }: PayloadAction<WordList>) {
      const { words, aliases } = current(state);
      return {
        words: excludeEntries(words, payload.words, getListWordId),
        aliases: excludeEntries(aliases, payload.aliases, getAliasKey),
      };
    },
  },
});

export const { wordSaved, aliasSaved, entriesImported, entriesRemoved } =
  unsentListSlice.actions;
