import { join } from 'node:path';
import { z } from 'zod';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { readJsonFile } from '../readJsonFile';

const wordListSchema = z
  .string()
  .transform(text => text.split(' '))
  .default([]);

const correctionsSchema = z.strictObject({
  /** Every other single letter is treated as rare. */
  oneLetterWords: wordListSchema,
  /** Replaces the derived spellings of each word. The first of several is the usual one. */
  spellings: wordListSchema,
  removed: wordListSchema,
  /** Words by the Zipf value that they get. A missing word is added. */
  frequencies: z
    .record(z.string().regex(/^[0-7](\.\d+)?$/), wordListSchema)
    .default({}),
  /** A trailing asterisk matches any ending. */
  offensive: wordListSchema,
  /** Exceptions to `offensive` and to the published list. */
  inoffensive: wordListSchema,
});

/** A file in corrections/, where each list is one string of words separated by spaces. */
export type Corrections = z.infer<typeof correctionsSchema>;

export function readCorrections(code: LanguageCode): Corrections {
  const path = join(__dirname, 'corrections', `${code}.json`);
  return correctionsSchema.parse(readJsonFile(path));
}
