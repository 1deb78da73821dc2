import type { LanguagePack } from './languagePack';
import { STEPS_PER_DECADE, WORDS_PER_BLOCK } from './packFormat';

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
function joinSymbols(
  pack: LanguagePack,
  wordIndex: number,
  symbolStrings: readonly string[],
): string {
  const { sharedLengths, suffixLengths, suffixSymbols } = pack.sections;
  const blockStart = wordIndex - (wordIndex % WORDS_PER_BLOCK);
  let offset = getSuffixOffset(pack, wordIndex);
  let missingLength = sharedLengths[wordIndex] + suffixLengths[wordIndex];
  let result = '';
  for (let index = wordIndex; ; index--) {
    const sharedLength = sharedLengths[index];
    if (missingLength > sharedLength) {
      let position = offset + missingLength - sharedLength;
      while (position > offset) {
        result = symbolStrings[suffixSymbols[--position]] + result;
      }
      missingLength = sharedLength;
    }
    if (missingLength === 0 || index <= blockStart) {
      return result;
    }
    offset -= suffixLengths[index - 1];
  }
}

export function readWordText(pack: LanguagePack, wordIndex: number): string {
  return joinSymbols(pack, wordIndex, pack.alphabet.texts);
}

export function readDigitKey(pack: LanguagePack, wordIndex: number): string {
  return joinSymbols(pack, wordIndex, pack.alphabet.digitKeys);
}
