import { toLetterKey } from '../languages/digitKey';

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
