import { z } from 'zod';
import type { Bigram } from '../../../../src/core/dictionary/bigramTable';
import type { Word } from '../../../../src/core/dictionary/wordTable';
import { LETTER_DIGITS } from '../../../../src/core/languages/digitKey';
import { LANGUAGE_CODES } from '../../../../src/core/languages/languageCodes';
import {
  preferencesSchema,
  type Preferences,
} from '../../../../src/core/settings/preferences';
import {
  createSchemaParser,
  type SliceFormat,
} from '../../../../src/persistence/sliceFormat';
import type { AliasesState } from './aliasesSlice';
import type { DiacriticsState } from './diacriticsSlice';
import type { HiddenWordsState } from './hiddenWordsSlice';
import type { LanguagesState } from './languagesSlice';
import type { RecentsState } from './recentsSlice';
import type { SetupState } from './setupSlice';
import { parseBigramTable, parseWordTable } from './tableParsers';
import { flattenTable, type TableState } from './tableState';

const LEARNING_THROTTLE_MS = 3000;

export const PREFERENCES_FORMAT: SliceFormat<Preferences> = {
  key: 'preferences',
  version: 1,
  parseState: createSchemaParser(preferencesSchema),
};

export const LANGUAGES_FORMAT: SliceFormat<LanguagesState> = {
  key: 'languages',
  version: 1,
  parseState: createSchemaParser(
    z.object({
      installed: z.array(
        z.object({
          code: z.enum(LANGUAGE_CODES),
          isEnabled: z.boolean(),
          packVersion: z.int(),
          wordCount: z.int(),
        }),
      ),
    }),
  ),
};

export const WORDS_FORMAT: SliceFormat<TableState<Word>> = {
  key: 'words',
  version: 1,
  throttleMs: LEARNING_THROTTLE_MS,
  toStoredFields: flattenTable,
  parseState: parseWordTable,
};

export const BIGRAMS_FORMAT: SliceFormat<TableState<Bigram>> = {
  key: 'bigrams',
  version: 1,
  throttleMs: LEARNING_THROTTLE_MS,
  toStoredFields: flattenTable,
  parseState: parseBigramTable,
};

export const ALIASES_FORMAT: SliceFormat<AliasesState> = {
  key: 'aliases',
  version: 1,
  parseState: createSchemaParser(
    z.object({
      entries: z.array(
        z.object({
          trigger: z.string(),
          replacement: z.string(),
          createdAt: z.number(),
        }),
      ),
    }),
  ),
};

export const HIDDEN_WORDS_FORMAT: SliceFormat<HiddenWordsState> = {
  key: 'hiddenWords',
  version: 1,
  parseState: createSchemaParser(z.object({ entries: z.array(z.string()) })),
};

export const DIACRITICS_FORMAT: SliceFormat<DiacriticsState> = {
  key: 'diacritics',
  version: 1,
  parseState: createSchemaParser(
    z.object({
      entries: z.array(
        z.object({
          languageCode: z.enum(LANGUAGE_CODES),
          digit: z.enum(LETTER_DIGITS),
          characters: z.array(z.string()),
        }),
      ),
    }),
  ),
};

export const RECENTS_FORMAT: SliceFormat<RecentsState> = {
  key: 'recents',
  version: 1,
  parseState: createSchemaParser(
    z.object({
      emojis: z.array(z.string()),
      translateTargets: z.array(z.string()),
    }),
  ),
};

export const SETUP_FORMAT: SliceFormat<SetupState> = {
  key: 'setup',
  version: 1,
  parseState: createSchemaParser(z.object({ isComplete: z.boolean() })),
};
