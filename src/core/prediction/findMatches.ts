import { findCompoundMatches } from './compounds';
import { findImpliedElisions, findTypedElisions } from './elisions';
import { findEncliticMatches } from './enclitics';
import type { PredictionSources } from './predictionSources';
import { rankMatches, type Match } from './ranking';
import { findStoredMatches } from './storedMatches';

function mergeMatches(
  sources: PredictionSources,
  rankedMatches: Match[],
  newMatches: readonly Match[],
): Match[] {
  return newMatches.length === 0
    ? rankedMatches
    : rankMatches(sources, rankedMatches.concat(newMatches));
}

/**
 * Returns the strip for `digits`. Elisions without a typed apostrophe and
 * compounds match many sequences by chance, so they are fallbacks.
 */
export function findMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  if (digits === '') {
    return [];
  }
  const matches = mergeMatches(
    sources,
    findStoredMatches(sources, digits),
    findTypedElisions(sources, digits).concat(
      findEncliticMatches(sources, digits),
    ),
  );
  if (matches[0]?.isExactMatch) {
    return matches;
  }
  const fallbackMatches = mergeMatches(
    sources,
    matches,
    findImpliedElisions(sources, digits),
  );
  return fallbackMatches.length > 0
    ? fallbackMatches
    : findCompoundMatches(sources, digits);
}
