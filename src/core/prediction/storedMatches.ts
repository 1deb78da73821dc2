import {
  createDigitQuery,
  hasTypedMarks,
  isUntypedElision,
  type DigitQuery,
} from './digitQuery';
import {
  findPackPrefixes,
  listExactPackMatches,
  listPackCompletions,
  type PackPrefix,
} from './packMatches';
import type { PredictionSources } from './predictionSources';
import {
  CANDIDATE_COUNT,
  compareMatches,
  createMatchFilter,
  type Match,
} from './ranking';
import { listExactUserMatches, listUserCompletions } from './userMatches';

interface Lookup {
  sources: PredictionSources;
  query: DigitQuery;
  prefixes: readonly PackPrefix[];
  /** The words of the query's letter key, unfiltered, in ranking order. */
  keyMatches: readonly Match[];
  /** Accepts each text once, so it must see the matches in ranking order. */
  isAccepted: (match: Match) => boolean;
}

function startLookup(sources: PredictionSources, digits: string): Lookup {
  const query = createDigitQuery(digits);
  const prefixes = findPackPrefixes(sources, query);
  const isOffered = createMatchFilter(sources);
  return {
    sources,
    query,
    prefixes,
    keyMatches: listExactUserMatches(sources, query)
      .concat(listExactPackMatches(sources, prefixes))
      .sort(compareMatches),
    isAccepted: query.hasMarks
      ? match => hasTypedMarks(match.digitKey, query) && isOffered(match)
      : isOffered,
  };
}

function rankExactMatches({ query, keyMatches, isAccepted }: Lookup): Match[] {
  return keyMatches.filter(
    match => !isUntypedElision(match, query) && isAccepted(match),
  );
}

function rankCompletions(
  { sources, query, prefixes, keyMatches, isAccepted }: Lookup,
  count: number,
): Match[] {
  const packCompletions = listPackCompletions(
    sources,
    prefixes,
    query,
    count,
    isAccepted,
  );
  const otherCompletions = keyMatches
    .filter(match => isUntypedElision(match, query))
    .map((match): Match => ({ ...match, isExactMatch: false }))
    .concat(listUserCompletions(sources, query, count));
  const completions = otherCompletions
    .concat(packCompletions)
    .sort(compareMatches);
  // Only `packCompletions` is filtered so far, and a learned word is in both lists.
  return otherCompletions.length === 0
    ? completions
    : completions.filter(createMatchFilter(sources)).slice(0, count);
}

/** Ranks the words of the packs and of the user dictionary whose whole key is `digits`. */
export function findExactMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return rankExactMatches(startLookup(sources, digits));
}

/** Like `findExactMatches`, followed by completions up to `CANDIDATE_COUNT`. */
export function findStoredMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  const lookup = startLookup(sources, digits);
  const exactMatches = rankExactMatches(lookup);
  const completionCount = CANDIDATE_COUNT - exactMatches.length;
  return completionCount > 0
    ? exactMatches.concat(rankCompletions(lookup, completionCount))
    : exactMatches;
}
