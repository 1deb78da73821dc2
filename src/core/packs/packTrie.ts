import type { LanguagePack } from './languagePack';
import { MAX_BYTE, MAX_SCANNED_WORD_COUNT } from './packFormat';
import { getSuffixOffset, readWordText } from './packWords';

/** The words from `start` to before `end`, whose letter keys share their first `depth` digits. */
export interface PackNode {
  readonly start: number;
  readonly end: number;
  readonly depth: number;
  /** The highest frequency byte of those words. */
  readonly bestFrequency: number;
  /** The position in the prefix index. Null if the node is small enough to scan. */
  readonly nodeIndex: number | null;
}

function createStoredNode(
  start: number,
  end: number,
  depth: number,
  bestFrequency: number,
  storedIndex: number,
): PackNode {
  const nodeIndex = end - start > MAX_SCANNED_WORD_COUNT ? storedIndex : null;
  return { start, end, depth, bestFrequency, nodeIndex };
}

export function getRootNode(pack: LanguagePack): PackNode {
  return createStoredNode(0, pack.wordCount, 0, MAX_BYTE, 0);
}

function readChildNode(
  { sections }: LanguagePack,
  parent: PackNode,
  parentIndex: number,
  digit: number,
): PackNode | null {
  const { nodeDigits, nodeChildStarts, nodeWordStarts } = sections;
  const index = nodeDigits.indexOf(digit, nodeChildStarts[parentIndex]);
  const lastIndex = nodeChildStarts[parentIndex + 1] - 1;
  if (index === -1 || index > lastIndex) {
    return null;
  }
  const start = nodeWordStarts[index];
  const end = index === lastIndex ? parent.end : nodeWordStarts[index + 1];
  // Only a damaged pack has a child outside its parent.
  if (!(parent.start <= start && start < end && end <= parent.end)) {
    return null;
  }
  const bestFrequency = sections.nodeFrequencies[index];
  return createStoredNode(start, end, parent.depth + 1, bestFrequency, index);
}

function scanForChildNode(
  pack: LanguagePack,
  { start: parentStart, end: parentEnd, depth }: PackNode,
  digit: number,
): PackNode | null {
  const { sharedLengths, suffixLengths, suffixSymbols, wordFrequencies } =
    pack.sections;
  const { letterDigits } = pack.alphabet;
  let offset = getSuffixOffset(pack, parentStart);
  let start = parentStart;
  let end = parentStart;
  let wordDigit = 0;
  let bestFrequency = 0;
  for (; end < parentEnd; end++) {
    const position = depth - sharedLengths[end];
    const suffixLength = suffixLengths[end];
    // A word that shares the symbol at `depth` has the previous word's digit.
    if (position >= 0 && position < suffixLength) {
      wordDigit = letterDigits[suffixSymbols[offset + position]];
    }
    if (wordDigit < digit) {
      start = end + 1;
    } else if (wordDigit > digit) {
      break;
    } else if (wordFrequencies[end] > bestFrequency) {
      bestFrequency = wordFrequencies[end];
    }
    offset += suffixLength;
  }
  return start < end
    ? { start, end, depth: depth + 1, bestFrequency, nodeIndex: null }
    : null;
}

/** `digit` is from 2 to 9. */
export function findChildNode(
  pack: LanguagePack,
  parent: PackNode,
  digit: number,
): PackNode | null {
  return parent.nodeIndex === null
    ? scanForChildNode(pack, parent, digit)
    : readChildNode(pack, parent, parent.nodeIndex, digit);
}

export function findPrefixNode(
  pack: LanguagePack,
  letterKey: string,
): PackNode | null {
  let node: PackNode | null = getRootNode(pack);
  for (let depth = 0; node && depth < letterKey.length; depth++) {
    node = findChildNode(pack, node, Number(letterKey[depth]));
  }
  return node;
}

/** The words whose whole letter key is the node's prefix come first, most frequent first. Returns their end. */
export function findExactWordsEnd(
  { sections }: LanguagePack,
  node: PackNode,
): number {
  const { sharedLengths, suffixLengths } = sections;
  let end = node.start;
  while (
    end < node.end &&
    sharedLengths[end] + suffixLengths[end] === node.depth
  ) {
    end++;
  }
  return end;
}

/** Returns the index of the most frequent word of `letterKey` that passes `isMatch`, or -1. */
export function findWordIndex(
  pack: LanguagePack,
  letterKey: string,
  isMatch: (text: string) => boolean,
): number {
  const node = findPrefixNode(pack, letterKey);
  if (!node) {
    return -1;
  }
  const end = findExactWordsEnd(pack, node);
  for (let index = node.start; index < end; index++) {
    if (isMatch(readWordText(pack, index))) {
      return index;
    }
  }
  return -1;
}
