import { collectGraphemes } from 'unicode-segmenter/grapheme';
import type { TextRange } from './textEditor';

// Callers pass a short excerpt around the cursor, never the whole field.

const WORD_CHARACTER = /[\p{L}\p{M}\p{Nd}]/u;
const INNER_WORD_MARK = /['’·-]/;
const SENTENCE_BREAK = /[.!?…][^\s,]*\s|\n/;
/** Matches "e.g" and "a.m", whose final full stop does not end a sentence. */
const ABBREVIATION_END = /\p{L}\.\p{L}$/u;

export function isWordCharacter(character: string): boolean {
  return WORD_CHARACTER.test(character);
}

/** True for an apostrophe, a hyphen or a middle dot. */
export function isInnerWordMark(character: string): boolean {
  return INNER_WORD_MARK.test(character);
}

export function isWhitespace(character: string): boolean {
  return /\s/.test(character);
}

/** Returns the longest suffix of `text` whose code units all satisfy `predicate`. */
export function takeSuffix(
  text: string,
  predicate: (character: string) => boolean,
): string {
  let start = text.length;
  while (start > 0 && predicate(text[start - 1])) {
    start--;
  }
  return text.slice(start);
}

/** Returns what follows the last word of `text`: spaces, punctuation and emojis. */
export function getTrailingSeparator(text: string): string {
  return takeSuffix(text, character => !isWordCharacter(character));
}

function isInsideWord(text: string, index: number): boolean {
  return (
    isWordCharacter(text.charAt(index)) ||
    (isInnerWordMark(text.charAt(index)) &&
      isWordCharacter(text.charAt(index - 1)) &&
      isWordCharacter(text.charAt(index + 1)))
  );
}

/** Returns the range of the word that touches `offset`. It is empty if there is none. */
export function findWordRange(text: string, offset: number): TextRange {
  let start = offset;
  let end = offset;
  while (isInsideWord(text, start - 1)) {
    start--;
  }
  while (isInsideWord(text, end)) {
    end++;
  }
  return { start, end };
}

export function getTrailingWord(text: string): string {
  return text.slice(findWordRange(text, text.length).start);
}

/** True if a word appended to `text` would start a sentence. */
export function isSentenceStart(text: string): boolean {
  const separator = getTrailingSeparator(text);
  const lastCharacters = text
    .slice(0, text.length - separator.length)
    .slice(-3);
  const isAbbreviation =
    separator === '. ' && ABBREVIATION_END.test(lastCharacters);
  return (
    separator === text || (SENTENCE_BREAK.test(separator) && !isAbbreviation)
  );
}

export function getFirstGrapheme(text: string): string {
  return collectGraphemes(text)[0] ?? '';
}

export function getLastGrapheme(text: string): string {
  return collectGraphemes(text).pop() ?? '';
}

/** Returns the first grapheme boundary of `text` at or after `offset`. */
export function findGraphemeBoundary(text: string, offset: number): number {
  return collectGraphemes(text).reduce(
    (boundary, grapheme) =>
      boundary < offset ? boundary + grapheme.length : boundary,
    0,
  );
}
