import {
  createDigitQuery,
  hasTypedMarks,
  isUntypedElision,
} from '../../prediction/digitQuery';
import {
  estimateWords,
  type Lexicon,
  type LexiconNode,
  type WordEstimate,
} from '../../prediction/model/lexicon';
import type { LatticeState } from './lattice';
import { createStepQueue, takeStep, type Hypothesis } from './latticeWalk';

/** The search ends at this cost above the best word. */
const COST_MARGIN = 9;

export interface SequenceSearch {
  lattice: LatticeState;
  lexicon: Lexicon;
  hiddenWords: ReadonlySet<string>;
  /** The only sequence that may give an offensive word. */
  literalDigits: string;
  /** The search ends when this many sequences with words beat every open hypothesis. */
  sequenceCount: number;
  /** Bounds the duration of the search. */
  maxStepCount: number;
}

/** A digit sequence that explains all touches and starts some word. */
export interface DecodedSequence {
  digits: string;
  touchCost: number;
  /** The exact matches, likeliest first. */
  words: WordEstimate[];
  /** The probability of the likeliest word that starts with the sequence's letter key. */
  prefixProbability: number;
}

function completeSequence(
  { lexicon, hiddenWords, literalDigits }: SequenceSearch,
  { prefix: { digits, node }, touchCost }: Hypothesis,
): DecodedSequence {
  const query = createDigitQuery(digits);
  const words = estimateWords(lexicon, query.letterKey).filter(
    ({ match }) =>
      hasTypedMarks(match.digitKey, query) &&
      !isUntypedElision(match, query) &&
      !hiddenWords.has(match.text) &&
      (!match.isOffensive || digits === literalDigits),
  );
  return { digits, touchCost, words, prefixProbability: node.bestProbability };
}

function computeCostLimit(
  sequences: readonly DecodedSequence[],
  sequenceCount: number,
): number {
  const costs = new Float64Array(
    sequences.map(
      ({ touchCost, words }) =>
        touchCost - Math.log(words[0]?.probability ?? 0),
    ),
  ).sort();
  return Math.min(costs[0] + COST_MARGIN, costs[sequenceCount - 1] ?? Infinity);
}

/** Finds the likeliest digit sequences by a best-first search over the lattice and the tries. */
export function searchSequences(search: SequenceSearch): DecodedSequence[] {
  const queue = createStepQueue(search.lattice, search.lexicon);
  const sequences: DecodedSequence[] = [];
  let costLimit = Infinity;
  for (let stepCount = 0; stepCount < search.maxStepCount; stepCount++) {
    const step = queue.pop();
    if (!step || step.cost > costLimit) {
      break;
    }
    const hypothesis = takeStep(queue, step);
    if (
      hypothesis?.state.isFinal &&
      !sequences.some(({ digits }) => digits === hypothesis.prefix.digits)
    ) {
      sequences.push(completeSequence(search, hypothesis));
      costLimit = computeCostLimit(sequences, search.sequenceCount);
    }
  }
  return sequences;
}
