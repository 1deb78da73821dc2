import type { LanguagePack } from './languagePack';
import {
  MAX_BYTE,
  MAX_SCANNED_WORD_COUNT,
  WORDS_PER_BLOCK,
} from './packFormat';
import { getSuffixOffset, readWordText } from './packWords';

/** The words from `start` to before `end`, whose letter keys share their first `depth` digits. */
export interface PackNode {
  readonly start: number;
  readonly end: number;
  readonly depth: number;
  /** The position in the prefix index, or -1 for a node that a scan found. */
  readonly nodeIndex: number;
}

/** True if the prefix index has the node's children and completions. Any other node is scanned. */
export function isIndexedNode({ start, end }: PackNode): boolean {
  return end - start > MAX_SCANNED_WORD_COUNT;
}

export function getRootNode(pack: LanguagePack): PackNode {
  return { start: 0, end: pack.wordCount, depth: 0, nodeIndex: 0 };
}

/** Returns the highest frequency byte of the node's words, or for the root an upper bound. */
export function getBestFrequency(
  { sections }: LanguagePack,
  { start, end, depth, nodeIndex }: PackNode,
): number {
  if (nodeIndex !== -1) {
    return depth === 0 ? MAX_BYTE : sections.nodeFrequencies[nodeIndex];
  }
  const { wordFrequencies } = sections;
  let bestFrequency = 0;
  for (let index = start; index < end; index++) {
    if (wordFrequencies[index] > bestFrequency) {
      bestFrequency = wordFrequencies[index];
    }
  }
  return bestFrequency;
}

function readChildNode(
  { sections }: LanguagePack,
  parent: PackNode,
  digit: number,
): PackNode | null {
  const { nodeDigits, nodeChildStarts, nodeWordStarts } = sections;
  const index = nodeDigits.indexOf(digit, nodeChildStarts[parent.nodeIndex]);
  const lastIndex = nodeChildStarts[parent.nodeIndex + 1] - 1;
  if (index === -1 || index > lastIndex) {
    return null;
  }
  const start = nodeWordStarts[index];
  const end = index === lastIndex ? parent.end : nodeWordStarts[index + 1];
  // Only a damaged pack has a child outside its parent.
  if (!(parent.start <= start && start < end && end <= parent.end)) {
    return null;
  }
  return { start, end, depth: parent.depth + 1, nodeIndex: index };
}

/** Skips the blocks that precede the child. The first word of a block is stored whole, so its digit needs no scan. */
function findScanStart(
  { sections, alphabet }: LanguagePack,
  { start, end, depth }: PackNode,
  digit: number,
): number {
  const { blockOffsets, suffixLengths, suffixSymbols } = sections;
  let scanStart = start;
  let blockStart = start - (start % WORDS_PER_BLOCK) + WORDS_PER_BLOCK;
  for (; blockStart < end; blockStart += WORDS_PER_BLOCK) {
    const offset = blockOffsets[blockStart / WORDS_PER_BLOCK] + depth;
    if (
      suffixLengths[blockStart] > depth &&
      alphabet.letterDigits[suffixSymbols[offset]] >= digit
    ) {
      break;
    }
    scanStart = blockStart;
  }
  return scanStart;
}

function scanForChildNode(
  pack: LanguagePack,
  parent: PackNode,
  digit: number,
): PackNode | null {
  const { sharedLengths, suffixLengths, suffixSymbols } = pack.sections;
  const { letterDigits } = pack.alphabet;
  const { end: parentEnd, depth } = parent;
  let start = -1;
  let end = findScanStart(pack, parent, digit);
  let offset = getSuffixOffset(pack, end);
  for (; end < parentEnd; end++) {
    const position = depth - sharedLengths[end];
    const suffixLength = suffixLengths[end];
    // A word that shares the symbol at `depth` has the previous word's digit.
    if (position >= 0 && position < suffixLength) {
      const wordDigit = letterDigits[suffixSymbols[offset + position]];
      if (wordDigit > digit) {
        break;
      }
      if (wordDigit === digit && start === -1) {
        start = end;
      }
    }
    offset += suffixLength;
  }
  return start === -1 ? null : { start, end, depth: depth + 1, nodeIndex: -1 };
}

/** `digit` is from 2 to 9. */
export function findChildNode(
  pack: LanguagePack,
  parent: PackNode,
  digit: number,
): PackNode | null {
  return isIndexedNode(parent)
    ? readChildNode(pack, parent, digit)
    : scanForChildNode(pack, parent, digit);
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
