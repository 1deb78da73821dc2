import type { AliasInput } from '../dictionary/aliases';
import { listEntries } from '../dictionary/groupedTable';
import type { UserDictionary } from '../dictionary/userDictionary';
import type { WordInput } from '../dictionary/userWords';
import type { WordTable } from '../dictionary/wordTable';
import type { LanguageCode } from '../languages/languageCodes';
import { compareStrings } from '../packs/compareStrings';
import type { Preferences } from '../settings/preferences';
import type { Backup } from './backupFormat';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The part of the watch's data that a backup covers. Bigrams are left out, because they reveal sentences. */
export interface UserData extends Omit<UserDictionary, 'bigrams'> {
  preferences: Preferences;
  /** The installed languages, in priority order. */
  languageOrder: readonly LanguageCode[];
}

export interface DictionaryEntries {
  words: readonly WordInput[];
  aliases: readonly AliasInput[];
}

/** Sorts by text and rounds `lastUsedAt` down to the day, because the order of use reveals sentences. */
function listBackupWords(table: WordTable): Backup['words'] {
  return listEntries(table)
    .sort((first, second) => compareStrings(first.text, second.text))
    .map(({ text, source, frequency, isUserAdded, lastUsedAt }) => ({
      text,
      source,
      frequency,
      isUserAdded,
      lastUsedAt: lastUsedAt - (lastUsedAt % DAY_MS),
    }));
}

export function createBackup(
  userData: UserData,
  watchName: string,
  createdAt: number,
): Backup {
  return {
    createdAt,
    watchName,
    words: listBackupWords(userData.words),
    aliases: [...userData.aliases],
    hiddenWords: [...userData.hiddenWords],
    diacritics: [...userData.diacritics],
    languageOrder: [...userData.languageOrder],
    preferences: userData.preferences,
  };
}

/** Wraps entries from the phone, so that they reach the watch through the restore merge. */
export function createEntriesBackup(
  { words, aliases }: DictionaryEntries,
  createdAt: number,
): Backup {
  return {
    createdAt,
    watchName: '',
    words: words.map(({ text, target }) => ({
      text,
      source: target,
      frequency: 1,
      isUserAdded: true,
      lastUsedAt: createdAt,
    })),
    aliases: aliases.map(({ trigger, replacement }) => ({
      trigger,
      replacement,
      createdAt,
    })),
    hiddenWords: [],
    diacritics: [],
    languageOrder: [],
    preferences: {},
  };
}
