import { computeUserDigitKey } from '../dictionary/userDictionary';
import { PUNCTUATION_DIGIT, toLetterKey } from '../languages/digitKey';
import { isLanguageCode, type LanguageCode } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';
import type { PredictionSources } from './predictionSources';
import type { Candidate } from './predictor';

export interface DigitQuery {
  digits: string;
  letterKey: string;
  hasMarks: boolean;
  /** Restricts the search to this language and Personal. */
  language: LanguageCode | null;
}

export function isLetterDigit(digit: string): boolean {
  return digit !== '0' && digit !== PUNCTUATION_DIGIT;
}

export function containsMark(digits: string): boolean {
  return digits.includes(PUNCTUATION_DIGIT) || digits.includes('0');
}

export function createDigitQuery(
  digits: string,
  language: LanguageCode | null = null,
): DigitQuery {
  const letterKey = toLetterKey(digits);
  return { digits, letterKey, hasMarks: letterKey !== digits, language };
}

/**
 * Tests whether `digitKey` has a mark wherever `digits` has one. Its letter key
 * must start with that of `digits`.
 */
export function hasMarksAt(digitKey: string, digits: string): boolean {
  let matchedLength = 0;
  for (const digit of digitKey) {
    if (digit === digits[matchedLength]) {
      matchedLength++;
    } else if (isLetterDigit(digit)) {
      break;
    }
  }
  return matchedLength === digits.length;
}

/** Applies `hasMarksAt` to a candidate of the query's letter key. */
export function hasTypedMarks(
  { dictionary }: PredictionSources,
  { text }: Candidate,
  { digits, hasMarks }: DigitQuery,
): boolean {
  return !hasMarks || hasMarksAt(computeUserDigitKey(dictionary, text), digits);
}

/** An elision such as "c'" is no word by itself, so without key 1 it is only a completion. */
export function isUntypedElision(
  { text, source }: Candidate,
  { hasMarks }: DigitQuery,
): boolean {
  return (
    !hasMarks &&
    text.endsWith("'") &&
    isLanguageCode(source) &&
    getLanguage(source).elisions.includes(text)
  );
}
