import { MAX_SCANNED_WORD_COUNT, type SectionValues } from '../packFormat';
import { compareByFrequency, type KeyedWord } from './sortWords';

const STORED_COMPLETION_COUNT = 20;

type PrefixIndexSections = SectionValues<
  | 'nodeDigits'
  | 'nodeFrequencies'
  | 'nodeWordStarts'
  | 'nodeChildStarts'
  | 'nodeCompletionStarts'
  | 'completions'
>;

/** The words from `start` to before `end` share their first `depth` digits, the last being `digit`. */
interface IndexNode {
  digit: number;
  depth: number;
  start: number;
  end: number;
  bestFrequency: number;
}

function listLongerWords(
  words: readonly KeyedWord[],
  { start, end, depth }: IndexNode,
): number[] {
  return Array.from(
    { length: end - start },
    (_, offset) => start + offset,
  ).filter(wordIndex => words[wordIndex].letterKey.length > depth);
}

function listChildren(
  words: readonly KeyedWord[],
  parent: IndexNode,
): IndexNode[] {
  const children = new Map<number, IndexNode>();
  for (const wordIndex of listLongerWords(words, parent)) {
    const { letterKey, frequency } = words[wordIndex];
    const digit = Number(letterKey[parent.depth]);
    const child = children.get(digit);
    children.set(digit, {
      digit,
      depth: parent.depth + 1,
      start: child?.start ?? wordIndex,
      end: wordIndex + 1,
      bestFrequency: Math.max(child?.bestFrequency ?? 0, frequency),
    });
  }
  return [...children.values()];
}

/** Returns offsets from `node.start`, which compress better than word indexes. */
function selectCompletions(
  words: readonly KeyedWord[],
  node: IndexNode,
): number[] {
  return listLongerWords(words, node)
    .filter(wordIndex => !words[wordIndex].isOffensive)
    .sort((first, second) => compareByFrequency(words[first], words[second]))
    .slice(0, STORED_COMPLETION_COUNT)
    .map(wordIndex => wordIndex - node.start);
}

/** Encodes the upper levels of the digit trie, in breadth-first order. */
export function encodePrefixIndex(
  words: readonly KeyedWord[],
): PrefixIndexSections {
  const nodes: IndexNode[] = [
    { digit: 0, depth: 0, start: 0, end: words.length, bestFrequency: 0 },
  ];
  const nodeChildStarts = [nodes.length];
  const nodeCompletionStarts = [0];
  const completions: number[] = [];
  for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
    const node = nodes[nodeIndex];
    if (node.end - node.start > MAX_SCANNED_WORD_COUNT) {
      nodes.push(...listChildren(words, node));
      completions.push(...selectCompletions(words, node));
    }
    nodeChildStarts.push(nodes.length);
    nodeCompletionStarts.push(completions.length);
  }
  return {
    nodeDigits: nodes.map(node => node.digit),
    nodeFrequencies: nodes.map(node => node.bestFrequency),
    nodeWordStarts: nodes.map(node => node.start),
    nodeChildStarts,
    nodeCompletionStarts,
    completions,
  };
}
