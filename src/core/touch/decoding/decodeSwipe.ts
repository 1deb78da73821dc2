import { findMatches } from '../../prediction/findMatches';
import { chooseHighlight } from '../../prediction/highlight';
import { createLanguageModel } from '../../prediction/model/languageModel';
import { sumEstimates } from '../../prediction/model/lexicon';
import type { PredictionSources } from '../../prediction/predictionSources';
import type { WordContext } from '../../prediction/predictor';
import { getHiddenWordSet, type Match } from '../../prediction/ranking';
import { toLetterKey } from '../../languages/digitKey';
import type { DecodedWord, SwipeSample } from '../touchDecoder';
import { searchSequences, type DecodedSequence } from './searchSequences';
import { createSwipeLattice } from './swipeLattice';

const SWIPE_SEQUENCE_COUNT = 6;
const MAX_SWIPE_STEP_COUNT = 400;

const SWIPE_CANDIDATE_COUNT = 15;

/** Orders the words of all sequences by path likelihood times word probability. */
function mergeSequences(sequences: readonly DecodedSequence[]): Match[] {
  const minTouchCost = Math.min(...sequences.map(({ touchCost }) => touchCost));
  const estimates = sequences.flatMap(({ words, touchCost }) =>
    words.map(word => ({
      ...word,
      probability: word.probability * Math.exp(minTouchCost - touchCost),
    })),
  );
  return sumEstimates(estimates)
    .slice(0, SWIPE_CANDIDATE_COUNT)
    .map(estimate => estimate.match);
}

export function decodeSwipe(
  sources: PredictionSources,
  samples: readonly SwipeSample[],
  literalDigits: string,
  context: WordContext,
): DecodedWord {
  const { lexicon } = createLanguageModel(sources, context);
  const hiddenWords = getHiddenWordSet(sources.dictionary.hiddenWords);
  const literalMatches = findMatches(sources, literalDigits);
  const candidates =
    samples.length === 0
      ? []
      : mergeSequences(
          searchSequences({
            lattice: createSwipeLattice(samples),
            lexicon,
            hiddenWords,
            literalDigits,
            sequenceCount: SWIPE_SEQUENCE_COUNT,
            maxStepCount: MAX_SWIPE_STEP_COUNT,
          }),
        );
  if (candidates.length === 0) {
    return {
      digits: literalDigits,
      candidates: literalMatches,
      highlightedIndex: chooseHighlight(lexicon, literalMatches, context),
    };
  }
  const literalWord = literalMatches.find(match => match.isExactMatch);
  if (
    literalWord &&
    !candidates.some(({ text }) => text === literalWord.text)
  ) {
    candidates.push(literalWord);
  }
  return {
    digits: toLetterKey(candidates[0].digitKey),
    candidates,
    highlightedIndex: 0,
  };
}
