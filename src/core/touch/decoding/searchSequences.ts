import {
  createDigitQuery,
  hasTypedMarks,
  isUntypedElision,
} from '../../prediction/digitQuery';
import type { LanguageModel } from '../../prediction/model/languageModel';
import type { WordEstimate } from '../../prediction/model/lexicon';
import { getHiddenWordSet } from '../../prediction/ranking';
import type { LatticeState } from './lattice';
import {
  exceedsStepCount,
  startWalk,
  takeStep,
  type Hypothesis,
  type LatticeWalk,
} from './latticeWalk';

export interface SearchLimits {
  /** The search ends at this cost above the best sequence. */
  costMargin: number;
  /** It also ends when this many sequences with words beat every open hypothesis. */
  sequenceCount: number;
  /** Bounds its duration. */
  maxStepCount: number;
}

/** A digit sequence that explains all touches and starts some word. */
export interface DecodedSequence {
  digits: string;
  touchCost: number;
  /** The exact matches, once per trie that has them. */
  words: WordEstimate[];
  /** The total probability of `words`. */
  probability: number;
  /** The probability of the likeliest word that starts with the sequence's letter key. */
  prefixProbability: number;
}

function createSequence({ prefix, touchCost }: Hypothesis): DecodedSequence {
  return {
    digits: prefix.digits,
    touchCost,
    words: [],
    probability: 0,
    prefixProbability: prefix.node.bestProbability,
  };
}

function listOfferedWords(
  { sources }: LanguageModel,
  { prefix }: Hypothesis,
  literalDigits: string,
): WordEstimate[] {
  const words = prefix.node.listWords();
  if (words.length === 0) {
    return [];
  }
  const query = createDigitQuery(prefix.digits);
  const hiddenWords = getHiddenWordSet(sources.dictionary.hiddenWords);
  return words.filter(
    ({ match }) =>
      hasTypedMarks(sources, match, query) &&
      !isUntypedElision(match, query) &&
      !hiddenWords.has(match.text) &&
      (!match.isOffensive || prefix.digits === literalDigits),
  );
}

function computeCostLimit(
  sequences: readonly DecodedSequence[],
  { costMargin, sequenceCount }: SearchLimits,
): number {
  const costs = new Float64Array(
    sequences.map(
      ({ touchCost, probability }) => touchCost - Math.log(probability),
    ),
  ).sort();
  return Math.min(costs[0] + costMargin, costs[sequenceCount - 1] ?? Infinity);
}

/** Continues `walk` up to `limits`. Only `literalDigits` may give an offensive word. */
export function collectSequences(
  model: LanguageModel,
  walk: LatticeWalk,
  literalDigits: string,
  limits: SearchLimits,
): DecodedSequence[] {
  const sequences = new Map<string, DecodedSequence>();
  let costLimit = Infinity;
  for (let stepCount = 0; stepCount < limits.maxStepCount; stepCount++) {
    const step = walk.queue.peek();
    if (
      !step ||
      step.cost > costLimit ||
      exceedsStepCount(walk, step, limits.maxStepCount)
    ) {
      break;
    }
    walk.queue.pop();
    const hypothesis = takeStep(walk, step);
    if (!hypothesis) {
      continue;
    }
    const sequence =
      sequences.get(hypothesis.prefix.digits) ?? createSequence(hypothesis);
    sequences.set(sequence.digits, sequence);
    const words = listOfferedWords(model, hypothesis, literalDigits);
    if (words.length > 0) {
      sequence.words.push(...words);
      sequence.probability += words.reduce(
        (sum, word) => sum + word.probability,
        0,
      );
      costLimit = computeCostLimit([...sequences.values()], limits);
    }
  }
  return [...sequences.values()];
}

/** Finds the likeliest digit sequences by a best-first search over the lattice and the model's tries. */
export function searchSequences(
  model: LanguageModel,
  lattice: LatticeState,
  literalDigits: string,
  limits: SearchLimits,
): DecodedSequence[] {
  const walk = startWalk(lattice, model.lexicon);
  return collectSequences(model, walk, literalDigits, limits);
}
