import { concatLists } from '../../common/concatLists';
import type { Match } from '../ranking';

const ZIPF_OF_CERTAINTY = 9;

/** The length of an array that is indexed by digit. */
export const DIGIT_COUNT = 10;

export interface WordEstimate {
  match: Match;
  /** P(word | context). */
  probability: number;
  /** P(word). */
  priorProbability: number;
}

/**
 * One letter-key prefix in a trie of words with their probabilities in a
 * context. It keeps its results, which the touch decoder and the highlight share.
 */
export abstract class LexiconNode {
  /** The probability, without bigrams, of the likeliest word that starts with the prefix. */
  abstract readonly bestProbability: number;
  private readonly children: (LexiconNode | null)[] = new Array(DIGIT_COUNT);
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

function addEstimates(first: WordEstimate, second: WordEstimate): WordEstimate {
  return {
    match: first.match.score >= second.match.score ? first.match : second.match,
    probability: first.probability + second.probability,
    priorProbability: first.priorProbability + second.priorProbability,
  };
}

/** Adds up the estimates of each text under its best-scoring match, likeliest first. */
export function sumEstimates(
  estimates: readonly WordEstimate[],
): WordEstimate[] {
  const sums = new Map<string, WordEstimate>();
  estimates.forEach(estimate => {
    const { text } = estimate.match;
    const sum = sums.get(text);
    sums.set(text, sum ? addEstimates(sum, estimate) : estimate);
  });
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
  return sumEstimates(
    concatLists(lexicon.map(root => listTrieWords(root, letterKey))),
  );
}
