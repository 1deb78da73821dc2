import { MAX_WORD_LENGTH } from '../../dictionary/userWords';
import { PUNCTUATION_DIGIT } from '../../languages/digitKey';
import { createDigitQuery, hasTypedMarks } from '../../prediction/digitQuery';
import {
  sumEstimates,
  type LexiconNode,
  type WordEstimate,
} from '../../prediction/model/lexicon';
import { GRID_DIGITS } from './keyCost';

// Every cost is a negative natural logarithm of a likelihood.

const BEAM_WIDTH = 16;

/** A hypothesis is dropped when it costs this much more than the best. */
const BEAM_COST_MARGIN = 9;

/** The trie ignores marks, so this estimates how few of a prefix's words have one. */
const MARK_COST = 2;

const MARK_DIGIT = Number(PUNCTUATION_DIGIT);

/** How well a digit prefix explains the touches. */
export interface TouchAlignment {
  /** A lower bound of `endCost` for this prefix and its extensions. */
  readonly minCost: number;
  /** The cost if the prefix is the whole sequence. Infinite if it cannot be. */
  readonly endCost: number;
  /** Returns null if `digit` cannot follow. */
  extend(digit: number): TouchAlignment | null;
}

export interface SequenceSearch {
  lexicon: LexiconNode;
  hiddenWords: ReadonlySet<string>;
  /** The only sequence that may give an offensive word. */
  literalDigits: string;
}

/** A digit sequence that explains all touches and starts some word. */
export interface DecodedSequence {
  digits: string;
  touchCost: number;
  /** The exact matches, likeliest first. */
  words: WordEstimate[];
  node: LexiconNode;
}

interface Hypothesis {
  digits: string;
  node: LexiconNode;
  alignment: TouchAlignment;
  markCost: number;
  /** Estimates the cost of the best word that the hypothesis can lead to. */
  cost: number;
}

/** Returns the best extensions of `beam` by one digit, none above `maxCost`. */
function extendBeam(
  beam: readonly Hypothesis[],
  maxCost: number,
): Hypothesis[] {
  const extensions: Hypothesis[] = [];
  let costLimit = maxCost;
  for (const parent of beam) {
    const parentWordCost = parent.cost - parent.alignment.minCost;
    for (const digit of GRID_DIGITS) {
      const alignment = parent.alignment.extend(digit);
      if (!alignment || alignment.minCost + parentWordCost > costLimit) {
        continue;
      }
      const isMark = digit === MARK_DIGIT;
      const node = isMark ? parent.node : parent.node.findChild(digit);
      if (node) {
        const markCost = parent.markCost + (isMark ? MARK_COST : 0);
        const cost =
          alignment.minCost + markCost - Math.log(node.bestProbability);
        const digits = parent.digits + digit;
        extensions.push({ digits, node, alignment, markCost, cost });
        costLimit = Math.min(costLimit, cost + BEAM_COST_MARGIN);
      }
    }
  }
  return extensions
    .filter(hypothesis => hypothesis.cost <= costLimit)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, BEAM_WIDTH);
}

function completeSequence(
  { hiddenWords, literalDigits }: SequenceSearch,
  { digits, node, alignment }: Hypothesis,
): DecodedSequence {
  const query = createDigitQuery(digits);
  const words = sumEstimates(
    node
      .listWords()
      .filter(
        ({ match }) =>
          hasTypedMarks(match.digitKey, query) &&
          !hiddenWords.has(match.text) &&
          (!match.isOffensive || digits === literalDigits),
      ),
  );
  return { digits, touchCost: alignment.endCost, words, node };
}

/** Runs a beam search over the lexicon, from the alignment of the empty prefix. */
export function searchSequences(
  search: SequenceSearch,
  alignment: TouchAlignment,
): DecodedSequence[] {
  const sequences: DecodedSequence[] = [];
  const cost = alignment.minCost;
  let beam = [
    { digits: '', node: search.lexicon, alignment, markCost: 0, cost },
  ];
  let maxCost = Infinity;
  for (let length = 0; length < MAX_WORD_LENGTH && beam.length > 0; length++) {
    beam = extendBeam(beam, maxCost);
    for (const hypothesis of beam) {
      const { minCost, endCost } = hypothesis.alignment;
      if (hypothesis.cost - minCost + endCost < maxCost) {
        const sequence = completeSequence(search, hypothesis);
        const wordCost = -Math.log(sequence.words[0]?.probability ?? 0);
        maxCost = Math.min(maxCost, endCost + wordCost + BEAM_COST_MARGIN);
        sequences.push(sequence);
      }
    }
  }
  return sequences;
}
