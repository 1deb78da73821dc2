import { toLetterKey } from '../languages/digitKey';
import { estimateWords, type LexiconNode } from './model/lexicon';
import type { Candidate, WordContext } from './predictor';

/** The count of candidates that the strip shows without scrolling. */
export const VISIBLE_CANDIDATE_COUNT = 3;

/** Returns the index of the likeliest visible exact match. `lexicon` must be built for `context`. */
export function chooseHighlight(
  lexicon: LexiconNode,
  candidates: readonly Candidate[],
  context: WordContext,
): number {
  const exactMatches = candidates
    .slice(0, VISIBLE_CANDIDATE_COUNT)
    .filter(candidate => candidate.isExactMatch);
  if (context.previousWord === null || exactMatches.length < 2) {
    return 0;
  }
  const letterKey = toLetterKey(exactMatches[0].digitKey);
  const indexes = estimateWords(lexicon, letterKey).map(({ match }) =>
    exactMatches.findIndex(candidate => candidate.text === match.text),
  );
  return indexes.find(index => index !== -1) ?? 0;
}
