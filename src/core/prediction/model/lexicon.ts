import type { Match } from '../ranking';

const ZIPF_OF_CERTAINTY = 9;

export interface WordEstimate {
  match: Match;
  /** P(word | context). */
  probability: number;
  /** P(word). */
  priorProbability: number;
}

/** One letter-key prefix in a trie of words with their probabilities in a context. */
export interface LexiconNode {
  /** The probability, without bigrams, of the likeliest word that starts with the prefix. */
  readonly bestProbability: number;
  /** `digit` is from 2 to 9. */
  findChild(digit: number): LexiconNode | null;
  /** Returns the words whose letter key is the prefix. */
  listWords(): WordEstimate[];
}

/** The roots of the tries of all model components. */
export type Lexicon = readonly LexiconNode[];

/** One term of the language model. The probabilities of all terms add up. */
export interface ModelComponent {
  readonly lexicon: Lexicon;
  /** Returns up to `maxCount` likely words that need no typed digit. */
  listNextWords(maxCount: number): WordEstimate[];
}

export function zipfToProbability(zipf: number): number {
  return 10 ** (zipf - ZIPF_OF_CERTAINTY);
}

/** Adds up the estimates of each text under its best-scoring match, likeliest first. */
export function sumEstimates(
  estimates: readonly WordEstimate[],
): WordEstimate[] {
  const sums = new Map<string, WordEstimate>();
  for (const { match, probability, priorProbability } of estimates) {
    const sum = sums.get(match.text);
    sums.set(match.text, {
      match: sum && sum.match.score >= match.score ? sum.match : match,
      probability: probability + (sum?.probability ?? 0),
      priorProbability: priorProbability + (sum?.priorProbability ?? 0),
    });
  }
  return [...sums.values()].sort(
    (first, second) => second.probability - first.probability,
  );
}

function listTrieWords(root: LexiconNode, letterKey: string): WordEstimate[] {
  let node: LexiconNode | null = root;
  for (let depth = 0; node && depth < letterKey.length; depth++) {
    node = node.findChild(Number(letterKey[depth]));
  }
  return node?.listWords() ?? [];
}

/** Returns each word of `letterKey` once, likeliest first. */
export function estimateWords(
  lexicon: Lexicon,
  letterKey: string,
): WordEstimate[] {
  return sumEstimates(lexicon.flatMap(root => listTrieWords(root, letterKey)));
}
