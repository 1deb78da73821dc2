import { findCompoundMatches } from './compounds';
import { createDigitQuery } from './digitQuery';
import { findImpliedElisions, findTypedElisions } from './elisions';
import { findEncliticMatches } from './enclitics';
import type { PredictionSources } from './predictionSources';
import { rankMatches, type Match } from './ranking';
import { finishLookup, startLookup, type Lookup } from './storedMatches';

/** The strip of one digit sequence, which a caller may drop after seeing its first match. */
export interface LazyMatches {
  firstMatch: Match | undefined;
  listMatches: () => Match[];
}

function mergeMatches(
  sources: PredictionSources,
  rankedMatches: Match[],
  newMatches: readonly Match[],
): Match[] {
  return newMatches.length === 0
    ? rankedMatches
    : rankMatches(sources, rankedMatches.concat(newMatches));
}

/** Elisions without a typed apostrophe and compounds match many sequences by chance, so they are fallbacks. */
function listAllMatches(lookup: Lookup): Match[] {
  const { sources, query } = lookup;
  const { digits } = query;
  const affixedMatches = query.hasMarks
    ? findTypedElisions(sources, digits).concat(
        findEncliticMatches(sources, digits),
      )
    : [];
  const matches = mergeMatches(sources, finishLookup(lookup), affixedMatches);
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

/** Returns the strip for `digits`. */
export function findMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return digits === ''
    ? []
    : listAllMatches(startLookup(sources, createDigitQuery(digits)));
}

/** Like `findMatches`, for `digits` that are not empty. */
export function findMatchesLazily(
  sources: PredictionSources,
  digits: string,
): LazyMatches {
  const lookup = startLookup(sources, createDigitQuery(digits));
  let matches: Match[] | undefined;

  function listMatches(): Match[] {
    return (matches ??= listAllMatches(lookup));
  }

  // After a mark, a word with an affix may outrank the stored words.
  const exactMatch = lookup.query.hasMarks
    ? undefined
    : lookup.exactMatches.at(0);
  return { firstMatch: exactMatch ?? listMatches().at(0), listMatches };
}
