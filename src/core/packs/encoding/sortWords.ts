import { MAX_WORD_LENGTH } from '../../dictionary/userWords';
import { containsWhitespace } from '../../dictionary/userText';
import { computeDigitKey, toLetterKey } from '../../languages/digitKey';
import { compareStrings } from '../compareStrings';
import type { PackWord } from '../packContents';
import { quantizeLogarithm } from '../packFormat';

export interface KeyedWord {
  text: string;
  digitKey: string;
  letterKey: string;
  /** The quantised Zipf value. */
  frequency: number;
  isOffensive: boolean;
}

function toKeyedWord({ text, zipf, isOffensive }: PackWord): KeyedWord {
  const digitKey = computeDigitKey(text);
  const letterKey = toLetterKey(digitKey);
  if (
    letterKey === '' ||
    digitKey.length > MAX_WORD_LENGTH ||
    containsWhitespace(text)
  ) {
    throw new RangeError(
      `word "${text}" needs a letter, no whitespace and at most ${MAX_WORD_LENGTH} characters`,
    );
  }
  const frequency = quantizeLogarithm(zipf);
  return { text, digitKey, letterKey, frequency, isOffensive };
}

export function compareByFrequency(
  first: KeyedWord,
  second: KeyedWord,
): number {
  return (
    second.frequency - first.frequency ||
    compareStrings(first.text, second.text)
  );
}

/** Returns the pack's word order: by letter key, then by descending frequency. */
export function sortWords(words: readonly PackWord[]): KeyedWord[] {
  const texts = new Set<string>();
  for (const { text } of words) {
    if (texts.has(text)) {
      throw new RangeError(`word "${text}" occurs twice`);
    }
    texts.add(text);
  }
  return words
    .map(toKeyedWord)
    .sort(
      (first, second) =>
        compareStrings(first.letterKey, second.letterKey) ||
        compareByFrequency(first, second),
    );
}
