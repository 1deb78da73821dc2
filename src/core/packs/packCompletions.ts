import { findPartitionPoint } from './binarySearch';
import type { LanguagePack } from './languagePack';
import { WORDS_PER_BLOCK } from './packFormat';
import { findExactWordsEnd, isIndexedNode, type PackNode } from './packTrie';
import { getSuffixOffset, readDigitKey } from './packWords';

const CHARACTER_AFTER_DIGITS = ':';

/** Each call returns the index of the next most frequent word, or -1 after the last. */
export type WordIterator = () => number;

/**
 * Iterates over the indexes of `frequencies` from `start` to before `end`. A caller
 * reads few of them, so only the bytes are sorted and each is located on demand.
 */
function iterateByFrequency(
  frequencies: Uint8Array,
  start: number,
  end: number,
): WordIterator {
  const sortedFrequencies = frequencies.slice(start, end).sort();
  let remainingCount = sortedFrequencies.length;
  let frequency = -1;
  let index = -1;
  return () => {
    if (remainingCount === 0) {
      return -1;
    }
    const previousFrequency = frequency;
    frequency = sortedFrequencies[--remainingCount];
    const searchStart = frequency === previousFrequency ? index + 1 : start;
    index = frequencies.indexOf(frequency, searchStart);
    return index;
  };
}

function iterateWords(
  { sections }: LanguagePack,
  wordIndexes: ArrayLike<number>,
): WordIterator {
  const { wordFrequencies } = sections;
  const wordCount = wordIndexes.length;
  const frequencies = new Uint8Array(wordCount);
  for (let position = 0; position < wordCount; position++) {
    frequencies[position] = wordFrequencies[wordIndexes[position]];
  }
  const getNextPosition = iterateByFrequency(frequencies, 0, wordCount);
  return () => wordIndexes[getNextPosition()] ?? -1;
}

/** Iterates over the words that are longer than the prefix of `node`. An indexed node has only its best. */
export function iterateCompletions(
  pack: LanguagePack,
  node: PackNode,
): WordIterator {
  const { wordFrequencies, completions, nodeCompletionStarts } = pack.sections;
  if (!isIndexedNode(node)) {
    const start = findExactWordsEnd(pack, node);
    return iterateByFrequency(wordFrequencies, start, node.end);
  }
  let position = nodeCompletionStarts[node.nodeIndex];
  const endPosition = Math.min(
    nodeCompletionStarts[node.nodeIndex + 1],
    completions.length,
  );
  return () =>
    position < endPosition ? node.start + completions[position++] : -1;
}

/** Returns the indexes of the words that contain a mark and whose digit key starts with `digits`. */
function searchMarkedWords(pack: LanguagePack, digits: string): Uint32Array {
  const { markedWords } = pack.sections;
  const [start, end] = [digits, digits + CHARACTER_AFTER_DIGITS].map(digitKey =>
    findPartitionPoint(
      markedWords.length,
      position => readDigitKey(pack, markedWords[position]) < digitKey,
    ),
  );
  return markedWords.subarray(start, end);
}

/** Returns the indexes of the words in `node` whose symbol at `symbolIndex` includes a mark. */
function scanMarkedWords(
  pack: LanguagePack,
  { start, end }: PackNode,
  symbolIndex: number,
): number[] {
  const { sharedLengths, suffixLengths, suffixSymbols } = pack.sections;
  const blockStart = start - (start % WORDS_PER_BLOCK);
  const wordIndexes: number[] = [];
  let offset = getSuffixOffset(pack, blockStart);
  let hasMark = false;
  for (let index = blockStart; index < end; index++) {
    const position = symbolIndex - sharedLengths[index];
    if (position >= 0 && position < suffixLengths[index]) {
      const symbol = suffixSymbols[offset + position];
      hasMark = pack.alphabet.digitKeys[symbol]?.length > 1;
    }
    if (hasMark && index >= start) {
      wordIndexes.push(index);
    }
    offset += suffixLengths[index];
  }
  return wordIndexes;
}

/** Iterates over the words in `node` that may have the marks of `digits`, which stored completions rarely do. */
export function iterateMarkedWords(
  pack: LanguagePack,
  node: PackNode,
  digits: string,
): WordIterator {
  // A mark is part of the preceding letter's symbol, or else of the first.
  const symbolIndex = Math.max(0, digits.search(/[01]/) - 1);
  return iterateWords(
    pack,
    isIndexedNode(node)
      ? searchMarkedWords(pack, digits)
      : scanMarkedWords(pack, node, symbolIndex),
  );
}
