import { removeDuplicateTexts } from '../../common/removeDuplicateTexts';
import { PUNCTUATION_DIGIT, toLetterKey } from '../../languages/digitKey';
import { findMatches, findMatchesLazily } from '../../prediction/findMatches';
import { chooseHighlight } from '../../prediction/highlight';
import type { LanguageModel } from '../../prediction/model/languageModel';
import {
  estimateWords,
  sumEstimates,
  zipfToProbability,
  type Lexicon,
  type WordEstimate,
} from '../../prediction/model/lexicon';
import type { Match } from '../../prediction/ranking';
import type { DecodedWord, KeyTap } from '../touchDecoder';
import { decodeShortSwipe } from './decodeSwipe';
import type { DecodedSequence } from './searchSequences';
import { getLiteralDigits, type TapSearch } from './tapSearch';

const ALTERNATIVE_INDEX = 2;

/** Discounts words that need more taps, since the decision matters most at a word's last tap. */
const COMPLETION_WEIGHT = 0.02;

/** The probability that a punctuation mark follows a word. */
const PUNCTUATION_PROBABILITY = 0.1;

/** The probability that a word on a given key follows a mark without a space. */
const ADJOINING_WORD_PROBABILITY = 0.01;

/** One reading of the taps. */
interface Interpretation {
  digits: string;
  likelihood: number;
  words: readonly WordEstimate[];
}

function interpretSequence({
  digits,
  touchCost,
  words,
  probability,
  prefixProbability,
}: DecodedSequence): Interpretation {
  // `prefixProbability` ignores marks, so it says nothing about a sequence with one.
  const completionProbability = digits.includes(PUNCTUATION_DIGIT)
    ? 0
    : COMPLETION_WEIGHT * prefixProbability;
  const likelihood =
    Math.exp(-touchCost) * (probability + completionProbability);
  return { digits, likelihood, words };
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
  firstMatch: Match | undefined,
): Interpretation {
  const wordProbability =
    zipfToProbability(firstMatch?.zipf ?? 0) *
    (firstMatch?.isExactMatch ? 1 : COMPLETION_WEIGHT);
  const likelihood = wordProbability + estimatePunctuation(lexicon, digits);
  return { digits, likelihood, words: [] };
}

function insertAlternatives(
  { digits, candidates, highlightedIndex }: DecodedWord,
  alternatives: readonly (Match | undefined)[],
): DecodedWord {
  // The highlighted word must stay visible.
  const index = Math.max(ALTERNATIVE_INDEX, highlightedIndex + 1);
  const exactMatches = alternatives.filter(
    (match): match is Match => match?.isExactMatch ?? false,
  );
  // In an empty strip an alternative would be highlighted, although it lost.
  if (exactMatches.length === 0 || candidates.length === 0) {
    return { digits, candidates, highlightedIndex };
  }
  const strip = candidates
    .slice(0, index)
    .concat(exactMatches, candidates.slice(index));
  return { digits, candidates: removeDuplicateTexts(strip), highlightedIndex };
}

export function decodeTaps(
  model: LanguageModel,
  taps: readonly KeyTap[],
  searchTaps: TapSearch,
): DecodedWord {
  const literalDigits = getLiteralDigits(taps);
  const literal = findMatchesLazily(model.sources, literalDigits);
  const interpretations = searchTaps(model, taps)
    .map(interpretSequence)
    .concat(
      interpretLiterally(model.lexicon, literalDigits, literal.firstMatch),
    )
    .sort((first, second) => second.likelihood - first.likelihood);

  const bestDigits = interpretations[0].digits;
  const corrections =
    bestDigits === literalDigits
      ? []
      : findMatches(model.sources, bestDigits).filter(
          match => !match.isOffensive,
        );
  const [digits, candidates] =
    corrections.length > 0
      ? [bestDigits, corrections]
      : [literalDigits, literal.listMatches()];
  const highlightedIndex = chooseHighlight(model, candidates);

  const runnerUp = interpretations.find(
    other => other.digits !== digits && other.words.length > 0,
  );
  return insertAlternatives({ digits, candidates, highlightedIndex }, [
    taps.length === 1 ? decodeShortSwipe(model, taps[0]) : undefined,
    runnerUp && sumEstimates(runnerUp.words)[0].match,
    digits === literalDigits ? undefined : literal.firstMatch,
  ]);
}
