import type { Match } from '../ranking';

const ZIPF_OF_CERTAINTY = 9;

export interface WordEstimate {
  match: Match;
  /** P(word | context). */
  probability: number;
  /** P(word). */
  priorProbability: number;
}

/**
 * One letter-key prefix in a trie of words with their probabilities in a
 * context. It keeps its results, because every tap of a word repeats the search.
 */
export abstract class LexiconNode {
  /** The probability, without bigrams, of the likeliest word that starts with the prefix. */
  abstract readonly bestProbability: number;
  private readonly children: (LexiconNode | null)[] = [];
  private words: readonly WordEstimate[] | null = null;

  /** `digit` is from 2 to 9. */
  findChild(digit: number): LexiconNode | null {
    if (this.children[digit] === undefined) {
      this.children[digit] = this.createChild(digit);
    }
    return this.children[digit];
  }

  /** Returns the likeliest words whose letter key is the prefix. */
  listWords(): readonly WordEstimate[] {
    return (this.words ??= this.estimateWords());
  }

  protected abstract createChild(digit: number): LexiconNode | null;
  protected abstract estimateWords(): WordEstimate[];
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

function listTrieWords(
  root: LexiconNode,
  letterKey: string,
): readonly WordEstimate[] {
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
