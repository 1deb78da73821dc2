import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  getAliasId,
  type Alias,
} from '../../../../src/core/dictionary/aliases';
import type { WordInput } from '../../../../src/core/dictionary/userWords';
import {
  countEntries,
  getListWordId,
  wordListSchema,
  type WordList,
} from '../../../../src/core/wordList/wordList';
import {
  createSchemaParser,
  type SliceFormat,
} from '../../../../src/persistence/sliceFormat';

const unsentListSchema = wordListSchema.extend({
  /** The job that is sending a copy of the list. Its entries stay listed until it is done. */
  transfer: z
    .object({ jobId: z.string(), wordList: wordListSchema })
    .nullable(),
});

export type UnsentList = z.infer<typeof unsentListSchema>;

export const UNSENT_LIST_FORMAT: SliceFormat<UnsentList> = {
  key: 'unsentList',
  version: 1,
  parseState: createSchemaParser(unsentListSchema),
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

function subtractList(list: WordList, excludedList: WordList): WordList {
  return {
    words: excludeEntries(list.words, excludedList.words, getListWordId),
    aliases: excludeEntries(list.aliases, excludedList.aliases, getAliasKey),
  };
}

/** An entry that `transfer` sends has since been edited or deleted. */
export function isTransferOutdated({
  words,
  aliases,
  transfer,
}: UnsentList): boolean {
  return (
    transfer !== null &&
    countEntries(subtractList(transfer.wordList, { words, aliases })) > 0
  );
}

const initialState: UnsentList = { words: [], aliases: [], transfer: null };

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
    entriesAdded(state, { payload }: PayloadAction<WordList>) {
      const { words, aliases } = current(state);
      state.words = excludeEntries(payload.words, words, getListWordId).concat(
        words,
      );
      state.aliases = excludeEntries(payload.aliases, aliases, alias =>
        getAliasId(alias.trigger),
      ).concat(aliases);
    },
    entriesRemoved(state, { payload }: PayloadAction<WordList>) {
      const { words, aliases } = subtractList(current(state), payload);
      state.words = words;
      state.aliases = aliases;
    },
    transferChanged(state, { payload }: PayloadAction<UnsentList['transfer']>) {
      state.transfer = payload;
    },
  },
});

export const {
  wordSaved,
  aliasSaved,
  entriesAdded,
  entriesRemoved,
  transferChanged,
} = unsentListSlice.actions;
