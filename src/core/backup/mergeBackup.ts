import { findAlias, getAliasId, type Alias } from '../dictionary/aliases';
import { appendCustomCharacters } from '../dictionary/diacriticChoices';
import {
  getCustomCharacters,
  getCustomDigits,
  replaceDiacriticMap,
  type DiacriticMap,
} from '../dictionary/diacritics';
import { listEntries } from '../dictionary/groupedTable';
import { evictLearnedWords } from '../dictionary/learning';
import { listUserWords } from '../dictionary/userWords';
import {
  createWordTable,
  getWordId,
  mergeDuplicateWords,
  type Word,
} from '../dictionary/wordTable';
import { computeDigitKey } from '../languages/digitKey';
import { isLanguageCode, type LanguageCode } from '../languages/languageCodes';
import { checkEntryLimits, countUserWords, type Backup } from './backupFormat';
import type { UserData } from './createBackup';
import type { MergeSummary } from './mergeSummary';

export interface RestoreOptions {
  /** Also covers the language order. */
  includePreferences: boolean;
}

interface MergeResult {
  userData: UserData;
  summary: MergeSummary;
}

function computeUnion<Value>(
  first: readonly Value[],
  second: readonly Value[],
): Value[] {
  return [...new Set([...first, ...second])];
}

/** Applies the rules of the diacritics editor, so characters past a key's limit are dropped. */
function mergeDiacriticMap(
  maps: readonly DiacriticMap[],
  { languageCode, digit, characters: newCharacters }: DiacriticMap,
): readonly DiacriticMap[] {
  let characters = getCustomCharacters(maps, languageCode, digit);
  for (const character of newCharacters) {
    const result = appendCustomCharacters(
      { languageCode, digit, characters },
      character,
    );
    if (!result.isValid) {
      break;
    }
    characters = result.value;
  }
  return replaceDiacriticMap(maps, { languageCode, digit, characters });
}

/** Recomputes every `digitKey`, because the merged diacritics can change it. */
function mergeWords(
  current: UserData,
  backup: Backup,
  diacritics: readonly DiacriticMap[],
): Word[] {
  const customDigits = getCustomDigits(diacritics);
  return mergeDuplicateWords(
    [...listEntries(current.words), ...backup.words].map(word => ({
      ...word,
      digitKey: computeDigitKey(word.text, customDigits),
    })),
  );
}

function mergeAliases(current: UserData, backup: Backup): Alias[] {
  const aliasesById = new Map(
    [...current.aliases, ...backup.aliases].map(alias => [
      getAliasId(alias.trigger),
      alias,
    ]),
  );
  return [...aliasesById.values()];
}

function collectUserWordTexts(words: Backup['words']): Set<string> {
  return new Set(words.filter(word => word.isUserAdded).map(word => word.text));
}

/** As on the watch, adding a word unhides it. */
function mergeHiddenWords(current: UserData, backup: Backup): string[] {
  const currentTexts = collectUserWordTexts(listUserWords(current.words));
  const backupTexts = collectUserWordTexts(backup.words);
  const isAdded = (text: string): boolean =>
    backupTexts.has(text) && !currentTexts.has(text);
  return computeUnion(
    current.hiddenWords.filter(text => !isAdded(text)),
    backup.hiddenWords,
  );
}

function mergePreferences(
  current: UserData,
  backup: Backup,
): Pick<UserData, 'preferences' | 'languageOrder'> {
  return {
    preferences: { ...current.preferences, ...backup.preferences },
    languageOrder: computeUnion(
      backup.languageOrder,
      current.languageOrder,
    ).filter(code => current.languageOrder.includes(code)),
  };
}

function findMissingLanguages(
  current: UserData,
  backup: Backup,
): LanguageCode[] {
  const wordSources = backup.words.map(word => word.source);
  return computeUnion(backup.languageOrder, wordSources)
    .filter(isLanguageCode)
    .filter(code => !current.languageOrder.includes(code));
}

/** Pure and idempotent. Throws a `BackupError` if the result would exceed a limit on words or aliases. */
export function mergeBackup(
  current: UserData,
  backup: Backup,
  { includePreferences }: RestoreOptions,
): MergeResult {
  const diacritics = backup.diacritics.reduce(
    mergeDiacriticMap,
    current.diacritics,
  );
  const words = mergeWords(current, backup, diacritics);
  const aliases = mergeAliases(current, backup);
  checkEntryLimits({ words, aliases });

  const { preferences, languageOrder } = includePreferences
    ? mergePreferences(current, backup)
    : current;
  const backupWordIds = new Set(
    backup.words.filter(word => word.isUserAdded).map(getWordId),
  );
  const addedWordCount =
    countUserWords(words) - listUserWords(current.words).length;
  const replacedAliases = current.aliases.filter(
    ({ trigger, replacement }) =>
      findAlias(aliases, trigger)?.replacement !== replacement,
  );
  return {
    userData: {
      words: evictLearnedWords(createWordTable(words)),
      aliases,
      hiddenWords: mergeHiddenWords(current, backup),
      diacritics,
      preferences,
      languageOrder,
    },
    summary: {
      addedWordCount,
      existingWordCount: backupWordIds.size - addedWordCount,
      addedAliasCount: aliases.length - current.aliases.length,
      replacedAliasCount: replacedAliases.length,
      hasRestoredPreferences: includePreferences,
      missingLanguages: findMissingLanguages(current, backup),
    },
  };
}
