import { computeUserDigitKey } from '../../dictionary/userDictionary';
import { toLetterKey } from '../../languages/digitKey';
import { findMatches } from '../../prediction/findMatches';
import { chooseHighlight } from '../../prediction/highlight';
import type { LanguageModel } from '../../prediction/model/languageModel';
import { sumEstimates } from '../../prediction/model/lexicon';
import type { Match } from '../../prediction/ranking';
import { findExactMatches } from '../../prediction/storedMatches';
import type { DecodedWord, KeyTap, SwipeSample } from '../touchDecoder';
import { computeDistance } from '../touchSample';
import {
  searchSequences,
  type DecodedSequence,
  type SearchLimits,
} from './searchSequences';
import { createSwipeLattice } from './swipeLattice';

const SWIPE_SEARCH_LIMITS: SearchLimits = {
  costMargin: 9,
  sequenceCount: 6,
  maxStepCount: 280,
};

const SHORT_SWIPE_SEARCH_LIMITS: SearchLimits = {
  costMargin: 7,
  sequenceCount: 4,
  maxStepCount: 60,
};

/** A tap that slides this far, in key units, may be a swipe that fell short. */
const MIN_SLIDE_DISTANCE = 0.1;

const SWIPE_CANDIDATE_COUNT = 15;

/** Orders the words of all sequences by path likelihood times word probability. */
function mergeSequences(sequences: readonly DecodedSequence[]): Match[] {
  const estimates = sequences.flatMap(({ words, touchCost }) =>
    words.map(word => ({
      ...word,
      probability: word.probability * Math.exp(-touchCost),
    })),
  );
  return sumEstimates(estimates)
    .slice(0, SWIPE_CANDIDATE_COUNT)
    .map(estimate => estimate.match);
}

/** A path that allows at most one sequence goes to the ranking rule, as taps do. */
function rankSequences(
  model: LanguageModel,
  sequences: readonly DecodedSequence[],
  literalDigits: string,
): DecodedWord {
  if (sequences.length > 1) {
    const candidates = mergeSequences(sequences);
    return {
      digits: toLetterKey(
        computeUserDigitKey(model.sources.dictionary, candidates[0].text),
      ),
      candidates,
      highlightedIndex: 0,
    };
  }
  const digits = sequences[0]?.digits ?? literalDigits;
  const candidates = findMatches(model.sources, digits).filter(
    match => !match.isOffensive || digits === literalDigits,
  );
  return {
    digits,
    candidates,
    highlightedIndex: chooseHighlight(model, candidates),
  };
}

export function decodeSwipe(
  model: LanguageModel,
  samples: readonly SwipeSample[],
  literalDigits: string,
): DecodedWord {
  const sequences = searchSequences(
    model,
    createSwipeLattice(samples),
    literalDigits,
    SWIPE_SEARCH_LIMITS,
  ).filter(sequence => sequence.words.length > 0);
  const word = rankSequences(model, sequences, literalDigits);
  const literalMatch = findExactMatches(model.sources, literalDigits).at(0);
  return literalMatch &&
    !word.candidates.some(({ text }) => text === literalMatch.text)
    ? { ...word, candidates: [...word.candidates, literalMatch] }
    : word;
}

/** Returns the best word of several keys, such as "of", that a sliding tap would give as a swipe. */
export function decodeShortSwipe(
  model: LanguageModel,
  { digit, point, releasePoint }: KeyTap,
): Match | undefined {
  if (
    !point ||
    !releasePoint ||
    computeDistance(point, releasePoint) < MIN_SLIDE_DISTANCE
  ) {
    return undefined;
  }
  const lattice = createSwipeLattice([
    { ...point, timeMs: 0 },
    { ...releasePoint, timeMs: 0 },
  ]);
  const sequences = searchSequences(
    model,
    lattice,
    digit,
    SHORT_SWIPE_SEARCH_LIMITS,
  );
  return mergeSequences(
    sequences.filter(({ digits }) => new Set(digits).size > 1),
  )[0];
}
