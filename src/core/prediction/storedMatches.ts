import { createDigitQuery, isUntypedElision } from './digitQuery';
import { findPackMatches } from './packMatches';
import type { PredictionSources } from './predictionSources';
import { CANDIDATE_COUNT, rankMatches, type Match } from './ranking';
import { findUserMatches } from './userMatches';

/** Ranks the words of the packs and of the user dictionary that match `digits`. */
export function findStoredMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  const query = createDigitQuery(digits);
  const matches = findUserMatches(sources, query)
    .concat(findPackMatches(sources, query, CANDIDATE_COUNT))
    .map(match =>
      match.isExactMatch && isUntypedElision(match, query)
        ? { ...match, isExactMatch: false }
        : match,
    );
  return rankMatches(sources, matches);
}
