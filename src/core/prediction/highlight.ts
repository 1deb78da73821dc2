import { computeUserDigitKey } from '../dictionary/userDictionary';
import { toLetterKey } from '../languages/digitKey';
import type { LanguageModel } from './model/languageModel';
import { estimateWords, type WordEstimate } from './model/lexicon';
import type { Candidate } from './predictor';
import { PERSONAL_WORD_BONUS } from './ranking';

/** The count of candidates that the strip shows without scrolling. */
export const VISIBLE_CANDIDATE_COUNT = 3;

/** The candidates' prior probabilities together weigh as much as this many uses, so three uses outweigh them. */
const PRIOR_USAGE_COUNT = 3;

/** Returns the user's preference for the word, times the factor by which the context raises its probability. */
function scoreInContext(
  { match, probability, priorProbability }: WordEstimate,
  totalPriorProbability: number,
): number {
  const preference =
    (PRIOR_USAGE_COUNT * priorProbability) / totalPriorProbability +
    match.usageCount +
    (match.source === 'personal' ? PERSONAL_WORD_BONUS : 0);
  return (preference * probability) / priorProbability;
}

/** Returns the index of the likeliest visible exact match. */
export function chooseHighlight(
  { sources, lexicon, context }: LanguageModel,
  candidates: readonly Candidate[],
): number {
  const texts = candidates
    .slice(0, VISIBLE_CANDIDATE_COUNT)
    .filter(candidate => candidate.isExactMatch)
    .map(candidate => candidate.text);
  if (context.previousWord === null || texts.length < 2) {
    return 0;
  }
  const digitKey = computeUserDigitKey(sources.dictionary, texts[0]);
  const estimates = estimateWords(lexicon, toLetterKey(digitKey));
  const totalPriorProbability = estimates.reduce(
    (sum, estimate) => sum + estimate.priorProbability,
    0,
  );
  const scores = texts.map(text => {
    const estimate = estimates.find(({ match }) => match.text === text);
    return estimate ? scoreInContext(estimate, totalPriorProbability) : 0;
  });
  return Math.max(0, scores.indexOf(Math.max(...scores)));
}
