import { utf8 } from '@scure/base';
import { getCharacterDigit, toLetterKey } from '../../languages/digitKey';
import { compareStrings } from '../compareStrings';
import {
  MAX_SYMBOL_COUNT,
  SYMBOL_SEPARATOR,
  WORDS_PER_BLOCK,
  type SectionValues,
} from '../packFormat';
import type { KeyedWord } from './sortWords';

type TextSections = SectionValues<
  | 'alphabet'
  | 'sharedLengths'
  | 'suffixLengths'
  | 'suffixSymbols'
  | 'blockOffsets'
>;

type WordSections = TextSections &
  SectionValues<'wordFrequencies' | 'offensiveWords' | 'markedWords'>;

/** Returns one symbol per digit of the letter key: "don't" gives d, o, n' and t. */
function splitIntoSymbols(text: string): string[] {
  const symbols = [''];
  let hasLetter = false;
  for (const character of text) {
    const isLetter = toLetterKey(getCharacterDigit(character)) !== '';
    if (isLetter && hasLetter) {
      symbols.push('');
    }
    symbols[symbols.length - 1] += character;
    hasLetter ||= isLetter;
  }
  return symbols;
}

function collectAlphabet(spellings: readonly string[][]): string[] {
  const alphabet = [...new Set(spellings.flat())].sort();
  if (alphabet.length > MAX_SYMBOL_COUNT) {
    const symbolList = alphabet.join(SYMBOL_SEPARATOR);
    throw new RangeError(
      `symbol count ${alphabet.length} exceeds ${MAX_SYMBOL_COUNT}: ${symbolList}`,
    );
  }
  return alphabet;
}

function countSharedSymbols(first: string[], second: string[]): number {
  const index = first.findIndex(
    (symbol, position) => symbol !== second[position],
  );
  return index === -1 ? first.length : index;
}

function encodeTexts(words: readonly KeyedWord[]): TextSections {
  const spellings = words.map(word => splitIntoSymbols(word.text));
  const alphabet = collectAlphabet(spellings);
  const sharedLengths: number[] = [];
  const suffixLengths: number[] = [];
  const suffixSymbols: number[] = [];
  const blockOffsets: number[] = [];
  spellings.forEach((symbols, wordIndex) => {
    const isBlockStart = wordIndex % WORDS_PER_BLOCK === 0;
    if (isBlockStart) {
      blockOffsets.push(suffixSymbols.length);
    }
    const sharedLength = isBlockStart
      ? 0
      : countSharedSymbols(symbols, spellings[wordIndex - 1]);
    const suffix = symbols.slice(sharedLength);
    sharedLengths.push(sharedLength);
    suffixLengths.push(suffix.length);
    suffixSymbols.push(...suffix.map(symbol => alphabet.indexOf(symbol)));
  });
  return {
    alphabet: utf8.decode(alphabet.join(SYMBOL_SEPARATOR)),
    sharedLengths,
    suffixLengths,
    suffixSymbols,
    blockOffsets,
  };
}

export function encodeWords(words: readonly KeyedWord[]): WordSections {
  const wordIndexes = [...words.keys()];
  return {
    ...encodeTexts(words),
    wordFrequencies: words.map(word => word.frequency),
    offensiveWords: wordIndexes.filter(index => words[index].isOffensive),
    markedWords: wordIndexes
      .filter(index => words[index].digitKey !== words[index].letterKey)
      .sort((first, second) =>
        compareStrings(words[first].digitKey, words[second].digitKey),
      ),
  };
}
