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
  /** Accepts each text once, so it must see the matches in ranking order. */
  isAccepted: (match: Match) => boolean;
}

function startLookup(sources: PredictionSources, digits: string): Lookup {
  const query = createDigitQuery(digits);
  const isOffered = createMatchFilter(sources);
  return {
    sources,
    query,
    prefixes: findPackPrefixes(sources, query),
    isAccepted: query.hasMarks
      ? match => hasTypedMarks(match.digitKey, query) && isOffered(match)
      : isOffered,
  };
}

function rankExactMatches({
  sources,
  query,
  prefixes,
  isAccepted,
}: Lookup): Match[] {
  return listExactUserMatches(sources, query)
    .concat(listExactPackMatches(sources, prefixes))
    .sort(compareMatches)
    .filter(match => !isUntypedElision(match, query) && isAccepted(match));
}

function rankCompletions(
  { sources, query, prefixes, isAccepted }: Lookup,
  count: number,
): Match[] {
  const packCompletions = listPackCompletions(
    sources,
    prefixes,
    query,
    count,
    isAccepted,
  );
  const userCompletions = listUserCompletions(sources, query, count);
  const completions = userCompletions
    .concat(packCompletions)
    .sort(compareMatches);
  // A learned word is in both lists.
  return userCompletions.length === 0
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
