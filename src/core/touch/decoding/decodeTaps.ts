import { PUNCTUATION_DIGIT, toLetterKey } from '../../languages/digitKey';
import { findMatches } from '../../prediction/findMatches';
import { chooseHighlight } from '../../prediction/highlight';
import { createLanguageModel } from '../../prediction/model/languageModel';
import {
  estimateWords,
  zipfToProbability,
  type Lexicon,
} from '../../prediction/model/lexicon';
import type { PredictionSources } from '../../prediction/predictionSources';
import type { WordContext } from '../../prediction/predictor';
import { getHiddenWordSet, type Match } from '../../prediction/ranking';
import type { DecodedWord, KeyTap } from '../touchDecoder';
import { searchSequences, type DecodedSequence } from './searchSequences';
import { createTapLattice } from './tapLattice';

const TAP_SEQUENCE_COUNT = 3;
const MAX_TAP_STEP_COUNT = 100;

const ALTERNATIVE_INDEX = 2;

/** Discounts words that need more taps, since the decision matters most at a word's last tap. */
const COMPLETION_WEIGHT = 0.03;

/** The probability that a punctuation mark follows a word. */
const PUNCTUATION_PROBABILITY = 0.1;

/** The probability that a word on a given key follows a mark without a space. */
const ADJOINING_WORD_PROBABILITY = 0.01;

/** One reading of the taps. */
interface Interpretation {
  digits: string;
  likelihood: number;
  bestWord: Match | undefined;
}

function interpretSequence({
  digits,
  touchCost,
  words,
  prefixProbability,
}: DecodedSequence): Interpretation {
  // `prefixProbability` ignores marks, so it says nothing about a sequence with one.
  const completionProbability = digits.includes(PUNCTUATION_DIGIT)
    ? 0
    : COMPLETION_WEIGHT * prefixProbability;
  const probability = (words[0]?.probability ?? 0) + completionProbability;
  return {
    digits,
    likelihood: Math.exp(-touchCost) * probability,
    bestWord: words[0]?.match,
  };
}

/** Returns the probability that the last mark in `digits` is punctuation between words. */
function estimatePunctuation(lexicon: Lexicon, digits: string): number {
  const markIndex = digits.lastIndexOf(PUNCTUATION_DIGIT);
  if (markIndex === -1) {
    return 0;
  }
  const letterKey = toLetterKey(digits.slice(0, markIndex));
  const wordProbability =
    letterKey === ''
      ? PUNCTUATION_PROBABILITY
      : estimateWords(lexicon, letterKey)[0]?.probability ?? 0;
  const followingTapCount = digits.length - markIndex - 1;
  return (
    wordProbability *
    PUNCTUATION_PROBABILITY *
    ADJOINING_WORD_PROBABILITY ** followingTapCount
  );
}

/** Covers what the lexicon lacks: elisions, compounds, punctuation and unknown words. */
function interpretLiterally(
  lexicon: Lexicon,
  digits: string,
  [firstMatch]: readonly (Match | undefined)[],
): Interpretation {
  const isExactMatch = firstMatch?.isExactMatch ?? false;
  const wordProbability =
    zipfToProbability(firstMatch?.zipf ?? 0) *
    (isExactMatch ? 1 : COMPLETION_WEIGHT);
  return {
    digits,
    likelihood: wordProbability + estimatePunctuation(lexicon, digits),
    bestWord: isExactMatch ? firstMatch : undefined,
  };
}

function insertAlternatives(
  { digits, candidates, highlightedIndex }: DecodedWord,
  alternatives: readonly Interpretation[],
): DecodedWord {
  const strip = [...candidates];
  // The highlighted word must stay visible.
  let index = Math.max(ALTERNATIVE_INDEX, highlightedIndex + 1);
  for (const { bestWord } of alternatives) {
    if (bestWord && !strip.some(({ text }) => text === bestWord.text)) {
      strip.splice(index++, 0, bestWord);
    }
  }
  return { digits, candidates: strip, highlightedIndex };
}

export function decodeTaps(
  sources: PredictionSources,
  taps: readonly KeyTap[],
  context: WordContext,
): DecodedWord {
  const { lexicon } = createLanguageModel(sources, context);
  const hiddenWords = getHiddenWordSet(sources.dictionary.hiddenWords);
  const literalDigits = taps.map(tap => tap.digit).join('');
  const literalMatches = findMatches(sources, literalDigits);

  const interpretations = searchSequences({
    lattice: createTapLattice(taps),
    lexicon,
    hiddenWords,
    literalDigits,
    sequenceCount: TAP_SEQUENCE_COUNT,
    maxStepCount: MAX_TAP_STEP_COUNT,
  }).map(interpretSequence);
  const literal =
    interpretations.find(
      ({ digits, bestWord }) => digits === literalDigits && bestWord,
    ) ?? interpretLiterally(lexicon, literalDigits, literalMatches);
  const corrections = interpretations.filter(
    ({ digits }) => digits !== literalDigits,
  );
  const ranking = [literal, ...corrections].sort(
    (first, second) => second.likelihood - first.likelihood,
  );

  const correctedMatches =
    ranking[0] === literal
      ? []
      : findMatches(sources, ranking[0].digits).filter(
          match => !match.isOffensive,
        );
  const isCorrected = correctedMatches.length > 0;
  const digits = isCorrected ? ranking[0].digits : literalDigits;
  const candidates = isCorrected ? correctedMatches : literalMatches;
  const highlightedIndex = chooseHighlight(lexicon, candidates, context);
  const runnerUp =
    ranking.find(other => other.digits !== digits && other.bestWord) ?? literal;
  return insertAlternatives({ digits, candidates, highlightedIndex }, [
    runnerUp,
    literal,
  ]);
}
