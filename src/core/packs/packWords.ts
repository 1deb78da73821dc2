import { findPartitionPoint } from './binarySearch';
import type { LanguagePack } from './languagePack';
import { MAX_BYTE, STEPS_PER_DECADE, WORDS_PER_BLOCK } from './packFormat';

const CHARACTER_AFTER_DIGITS = ':';

interface Spelling {
  text: string;
  digitKey: string;
}

export function getWordZipf(pack: LanguagePack, wordIndex: number): number {
  return (pack.sections.wordFrequencies[wordIndex] ?? 0) / STEPS_PER_DECADE;
}

/** Returns the index in `suffixSymbols` of the word's first stored symbol. */
export function getSuffixOffset(pack: LanguagePack, wordIndex: number): number {
  const { blockOffsets, suffixLengths } = pack.sections;
  const blockStart = wordIndex - (wordIndex % WORDS_PER_BLOCK);
  let offset = blockOffsets[blockStart / WORDS_PER_BLOCK];
  for (let index = blockStart; index < wordIndex; index++) {
    offset += suffixLengths[index];
  }
  return offset;
}

/** Reads a front-coded word backwards: its own suffix, then what it shares with earlier words. */
export function readSpelling(pack: LanguagePack, wordIndex: number): Spelling {
  const { sharedLengths, suffixLengths, suffixSymbols } = pack.sections;
  const { texts, digitKeys } = pack.alphabet;
  const blockStart = wordIndex - (wordIndex % WORDS_PER_BLOCK);
  let offset = getSuffixOffset(pack, wordIndex);
  let missingLength = sharedLengths[wordIndex] + suffixLengths[wordIndex];
  let text = '';
  let digitKey = '';
  for (let index = wordIndex; ; index--) {
    const sharedLength = sharedLengths[index];
    while (missingLength > sharedLength) {
      missingLength--;
      const symbol = suffixSymbols[offset + missingLength - sharedLength];
      text = texts[symbol] + text;
      digitKey = digitKeys[symbol] + digitKey;
    }
    if (missingLength === 0 || index <= blockStart) {
      return { text, digitKey };
    }
    offset -= suffixLengths[index - 1];
  }
}

/** Returns the position in `markedWords` of the first digit key that is not below `digits`. */
function findMarkedWordPosition(pack: LanguagePack, digits: string): number {
  const { markedWords } = pack.sections;
  return findPartitionPoint(
    markedWords.length,
    position => readSpelling(pack, markedWords[position]).digitKey < digits,
  );
}

/** Orders by descending frequency. Without a JIT, sorting numeric keys is much faster than a comparator. */
export function sortByFrequency(
  pack: LanguagePack,
  wordIndexes: ArrayLike<number>,
): Uint32Array {
  const { wordCount } = pack;
  const { wordFrequencies } = pack.sections;
  return new Uint32Array(wordIndexes)
    .map(index => (MAX_BYTE - wordFrequencies[index]) * wordCount + index)
    .sort()
    .map(sortKey => sortKey % wordCount);
}

/** Returns the indexes of the words that contain a mark and whose digit key starts with `digits`, most frequent first. */
export function listMarkedWords(
  pack: LanguagePack,
  digits: string,
): Uint32Array {
  const wordIndexes = pack.sections.markedWords.subarray(
    findMarkedWordPosition(pack, digits),
    findMarkedWordPosition(pack, digits + CHARACTER_AFTER_DIGITS),
  );
  return sortByFrequency(pack, wordIndexes);
}
