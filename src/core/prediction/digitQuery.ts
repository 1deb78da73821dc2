import type { WordKey } from '../dictionary/wordTable';
import { PUNCTUATION_DIGIT, toLetterKey } from '../languages/digitKey';
import { isLanguageCode } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';

export interface DigitQuery {
  digits: string;
  letterKey: string;
  hasMarks: boolean;
}

export function createDigitQuery(digits: string): DigitQuery {
  const letterKey = toLetterKey(digits);
  return { digits, letterKey, hasMarks: letterKey !== digits };
}

/**
 * Tests whether a word has a mark wherever the query has one. `digitKey` must
 * belong to a word whose letter key starts with the query's.
 */
export function hasTypedMarks(
  digitKey: string,
  { digits, hasMarks }: DigitQuery,
): boolean {
  if (!hasMarks) {
    return true;
  }
  let matchedLength = 0;
  for (const digit of digitKey) {
    if (digit === digits[matchedLength]) {
      matchedLength++;
    } else if (toLetterKey(digit) !== '') {
      break;
    }
  }
  return matchedLength === digits.length;
}

/** An elision such as "c'" is no word by itself, so without key 1 it is only a completion. */
export function isUntypedElision(
  { text, source, digitKey }: WordKey,
  { hasMarks }: DigitQuery,
): boolean {
  return (
    !hasMarks &&
    digitKey.endsWith(PUNCTUATION_DIGIT) &&
    isLanguageCode(source) &&
    getLanguage(source).elisions.includes(text)
  );
}
