import { distance } from 'fastest-levenshtein';
import { toSearchTerms } from '../common/searchTerms';
import negationWords from './negationWords.json';
import numberWords from './numberWords.json';

/** Counts the words on both sides of one split or join. */
const MAX_REGROUPED_WORD_COUNT = 6;

/** Bounds what a reply can add in punctuation and whitespace. */
const MAX_LENGTH_RATIO = 3;

const WORD = String.raw`(\p{L}[\p{L}\p{M}]*)`;
/** Includes the sign and the separators, so that "1.5", "15" and "-15" differ. */
const NUMBER = String.raw`(?:(?<![\p{L}\p{N}])[-–.,])?\p{N}+(?:[.,:/]\p{N}+)*`;
/** An emoji, a currency sign or the like, or punctuation that stands for a word. */
const SYMBOL = String.raw`[%‰&@#§]|[^\p{P}\p{M}\s]`;
const TOKEN_PATTERN = new RegExp(`${WORD}|${NUMBER}|${SYMBOL}`, 'gu');

const NUMBER_WORD_SETS = Object.values(numberWords).map(
  words => new Set(toSearchTerms(words).split(' ')),
);

const NEGATION_WORDS = new Set(
  tokenize(Object.values(negationWords).join(' ')).map(({ text }) => text),
);

/** As in Swedish "omöjlig" and Danish "umulig". */
const ONE_LETTER_NEGATION_PREFIXES = ['o', 'u'];

interface Token {
  /** A word is in lower case, without diacritics. */
  text: string;
  isWord: boolean;
}

/** How many tokens of each text one edit covers. */
interface Match {
  originalCount: number;
  replyCount: number;
}

function tokenize(text: string): Token[] {
  const matches = text.replace(/['’]/g, '').matchAll(TOKEN_PATTERN);
  return [...matches].map(([token, word]) =>
    word
      ? { text: toSearchTerms(word), isWord: true }
      : { text: token, isWord: false },
  );
}

function getMaxEditDistance(wordLength: number): number {
  if (wordLength <= 2) {
    return 0;
  }
  return wordLength <= 5 ? 1 : 2;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Counts two swapped letters, as in "teh", as one edit. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  const isSwap = editCount === 2 && sortLetters(first) === sortLetters(second);
  return isSwap ? 1 : editCount;
}

/** Two added letters can be an affix, as in "unhappy", "couldn't" and Czech "nechci". */
function mayNegateWord(word: string, respelling: string): boolean {
  return (
    respelling.length - word.length >= 2 ||
    ONE_LETTER_NEGATION_PREFIXES.some(prefix => prefix + word === respelling) ||
    (NEGATION_WORDS.has(respelling) && !NEGATION_WORDS.has(word))
  );
}

function isRespelling(first: string, second: string): boolean {
  const wordLength = Math.max(first.length, second.length);
  return (
    countEdits(first, second) <= getMaxEditDistance(wordLength) &&
    !mayNegateWord(first, second) &&
    !mayNegateWord(second, first) &&
    // "million" and "billion" are one edit apart.
    !NUMBER_WORD_SETS.some(words => words.has(first) && words.has(second))
  );
}

/** Matches leading tokens that spell the same letters, however they are split. */
function matchSameLetters(original: Token[], reply: Token[]): Match | null {
  const match = { originalCount: 0, replyCount: 0 };
  let originalLetters = '';
  let replyLetters = '';
  while (match.originalCount + match.replyCount < MAX_REGROUPED_WORD_COUNT) {
    const isOriginalShorter = originalLetters.length <= replyLetters.length;
    const token = isOriginalShorter
      ? original.at(match.originalCount++)
      : reply.at(match.replyCount++);
    if (!token?.isWord) {
      return null;
    }
    if (isOriginalShorter) {
      originalLetters += token.text;
    } else {
      replyLetters += token.text;
    }
    if (originalLetters === replyLetters) {
      return match;
    }
  }
  return null;
}

function matchSingleToken(original: Token, reply: Token): Match | null {
  const isMatch =
    original.text === reply.text ||
    (original.isWord &&
      reply.isWord &&
      isRespelling(original.text, reply.text));
  return isMatch ? { originalCount: 1, replyCount: 1 } : null;
}

/**
 * Returns true if `replyText` has the words of `originalText`, in order, and
 * the same numbers, symbols and negations. Case, diacritics and punctuation are
 * ignored. A word may be respelled, or else split or joined: allowing both at
 * once would accept "cat" as "a cat".
 */
export function preservesContent(
  originalText: string,
  replyText: string,
): boolean {
  if (replyText.length > originalText.length * MAX_LENGTH_RATIO) {
    return false;
  }
  const original = tokenize(originalText);
  const reply = tokenize(replyText);
  let originalIndex = 0;
  let replyIndex = 0;
  while (originalIndex < original.length && replyIndex < reply.length) {
    const match =
      matchSameLetters(
        original.slice(originalIndex, originalIndex + MAX_REGROUPED_WORD_COUNT),
        reply.slice(replyIndex, replyIndex + MAX_REGROUPED_WORD_COUNT),
      ) ?? matchSingleToken(original[originalIndex], reply[replyIndex]);
    if (!match) {
      return false;
    }
    originalIndex += match.originalCount;
    replyIndex += match.replyCount;
  }
  return originalIndex === original.length && replyIndex === reply.length;
}
