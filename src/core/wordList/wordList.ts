import { z } from 'zod';
import type { ValidationResult } from '../common/validationResult';
import {
  MAX_USER_WORD_COUNT,
  validateWord,
  type WordErrorCode,
  type WordInput,
} from '../dictionary/userWords';
import { getWordId } from '../dictionary/wordTable';
import { LANGUAGE_CODES } from '../languages/languageCodes';

export const wordListSchema = z.object({
  words: z.array(
    z.object({
      text: z.string(),
      target: z.enum([...LANGUAGE_CODES, 'personal']),
    }),
  ),
  aliases: z.array(
    z.object({
      trigger: z.string(),
      replacement: z.string(),
      createdAt: z.number(),
    }),
  ),
});

/** Words and aliases that were typed or imported on the phone. */
export type WordList = z.infer<typeof wordListSchema>;

export type ListWordErrorCode = WordErrorCode | 'duplicateWord';

export function getListWordId({ text, target }: WordInput): string {
  return getWordId({ text, source: target });
}

export function countEntries({ words, aliases }: WordList): number {
  return words.length + aliases.length;
}

/** `otherWordIds` holds the `getListWordId` of every other word in the list. */
export function validateListWord(
  input: WordInput,
  otherWordIds: ReadonlySet<string>,
): ValidationResult<WordInput, ListWordErrorCode> {
  const result = validateWord(input);
  if (!result.isValid) {
    return result;
  }
  const word = { text: result.value.text, target: input.target };
  if (otherWordIds.has(getListWordId(word))) {
    return { isValid: false, errorCode: 'duplicateWord' };
  }
  return otherWordIds.size >= MAX_USER_WORD_COUNT
    ? { isValid: false, errorCode: 'tooManyWords' }
    : { isValid: true, value: word };
}
