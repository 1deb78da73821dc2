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

/** One term of the language model. The probabilities of all terms add up. */
export interface ModelComponent {
  readonly root: LexiconNode;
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

/** The same prefix in several tries. */
export class MergedLexiconNode implements LexiconNode {
  readonly bestProbability: number;
  private readonly nodes: readonly LexiconNode[];

  constructor(nodes: readonly LexiconNode[]) {
    this.nodes = nodes;
    this.bestProbability = nodes.reduce(
      (sum, node) => sum + node.bestProbability,
      0,
    );
  }

  findChild(digit: number): LexiconNode | null {
    const children = this.nodes
      .map(node => node.findChild(digit))
      .filter(child => child !== null);
    return children.length > 1
      ? new MergedLexiconNode(children)
      : children[0] ?? null;
  }

  listWords(): WordEstimate[] {
    return this.nodes.flatMap(node => node.listWords());
  }
}

/** Returns each word of `letterKey` once, likeliest first. */
export function estimateWords(
  root: LexiconNode,
  letterKey: string,
): WordEstimate[] {
  let node: LexiconNode | null = root;
  for (let depth = 0; node && depth < letterKey.length; depth++) {
    node = node.findChild(Number(letterKey[depth]));
  }
  return sumEstimates(node?.listWords() ?? []);
}
