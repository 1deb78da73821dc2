import { z } from 'zod';
import {
  MAX_ALIAS_COUNT,
  validateAlias,
  type Alias,
} from '../dictionary/aliases';
import { normalizeText } from '../dictionary/userText';
import { MAX_USER_WORD_COUNT, validateWord } from '../dictionary/userWords';
import { LETTER_DIGITS } from '../languages/digitKey';
import { LANGUAGE_CODES } from '../languages/languageCodes';
import { preferencesSchema } from '../settings/preferences';
import { BackupError } from './backupError';

const FORMAT_NAME = 'nonet-backup';
const FORMAT_VERSION = 1;
const MAX_TIMESTAMP = Date.UTC(9999, 0);
/** In UTF-16 units, for strings that have no rule of their own. */
const MAX_STRING_LENGTH = 256;

const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP);
const shortStringSchema = z.string().max(MAX_STRING_LENGTH);
const languageCodeSchema = z.enum(LANGUAGE_CODES);

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

const backupSchema = z.object({
  createdAt: timestampSchema,
  watchName: shortStringSchema,
  words: z.array(
    z.object({
      text: z.string(),
      source: z.enum([...LANGUAGE_CODES, 'personal', 'alias']),
      frequency: z.int().nonnegative(),
      isUserAdded: z.boolean(),
      lastUsedAt: timestampSchema,
    }),
  ),
  aliases: z.array(
    z.object({
      trigger: z.string(),
      replacement: z.string(),
      createdAt: timestampSchema,
    }),
  ),
  hiddenWords: z.array(shortStringSchema),
  diacritics: z.array(
    z.object({
      languageCode: languageCodeSchema,
      digit: z.enum(LETTER_DIGITS),
      characters: z.array(shortStringSchema.min(1)),
    }),
  ),
  languageOrder: z.array(languageCodeSchema),
  /** Partial, so that a backup stays valid when a preference is introduced. */
  preferences: preferencesSchema.partial(),
});

export type Backup = z.infer<typeof backupSchema>;

type BackupWord = Backup['words'][number];

export function countUserWords(words: readonly BackupWord[]): number {
  return words.filter(word => word.isUserAdded).length;
}

export function checkEntryLimits({
  words,
  aliases,
}: Pick<Backup, 'words' | 'aliases'>): void {
  const wordCount = countUserWords(words);
  if (wordCount > MAX_USER_WORD_COUNT) {
    throw new BackupError(
      'tooManyWords',
      `word count ${wordCount} exceeds ${MAX_USER_WORD_COUNT}`,
    );
  }
  if (aliases.length > MAX_ALIAS_COUNT) {
    throw new BackupError(
      'tooManyAliases',
      `alias count ${aliases.length} exceeds ${MAX_ALIAS_COUNT}`,
    );
  }
}

/** Returns null for an invalid usage count, which must not cost the user a whole backup. */
function normalizeWord(word: BackupWord, index: number): BackupWord | null {
  if (word.isUserAdded && word.source === 'alias') {
    throw new BackupError(
      'damagedBackup',
      `words[${index}] is user-added but has source alias`,
    );
  }
  const result = validateWord({ text: word.text, target: 'personal' });
  if (result.isValid) {
    return { ...word, text: result.value.text };
  }
  // A watch stores such entries: the usage count of the trigger ":)", or a
  // word whose custom diacritics have been removed.
  if (result.errorCode === 'wordHasNoLetterKey') {
    return { ...word, text: normalizeText(word.text) };
  }
  if (!word.isUserAdded) {
    return null;
  }
  throw new BackupError(
    'damagedBackup',
    `words[${index}] failed with ${result.errorCode}`,
  );
}

function normalizeAlias(alias: Alias, index: number): Alias {
  const result = validateAlias(alias, []);
  if (!result.isValid) {
    throw new BackupError(
      'damagedBackup',
      `aliases[${index}] failed with ${result.errorCode}`,
    );
  }
  return { ...alias, ...result.value };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's message quotes the text, so it is not kept as the cause.
    throw new BackupError('damagedBackup', 'document is not valid JSON');
  }
}

function checkHeader(json: unknown): void {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError(
      'foreignBackup',
      `document has no ${FORMAT_NAME} header`,
    );
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerBackup',
      `version ${header.data.version} exceeds ${FORMAT_VERSION}`,
    );
  }
}

/** Validates every entry. Throws a `BackupError` that names the cause. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  checkHeader(json);
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError(
      'damagedBackup',
      `field ${result.error.issues[0].path.join('.')} is invalid`,
    );
  }
  const backup = result.data;
  checkEntryLimits(backup);
  return {
    ...backup,
    words: backup.words.map(normalizeWord).filter(word => word !== null),
    aliases: backup.aliases.map(normalizeAlias),
  };
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...backup,
  });
}
