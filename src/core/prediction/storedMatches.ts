import { findPrefixNode } from '../packs/packTrie';
import {
  createDigitQuery,
  hasTypedMarks,
  isUntypedElision,
  type DigitQuery,
} from './digitQuery';
import {
  createListCursor,
  createPackCursor,
  mergeCompletions,
  type PackPrefix,
} from './mergeCompletions';
import { listEnabledPacks, readExactMatches } from './packMatches';
import type { PredictionSources } from './predictionSources';
import {
  CANDIDATE_COUNT,
  compareMatches,
  createMatchFilter,
  insertMatch,
  type Match,
} from './ranking';
import { listExactUserMatches, listUserCompletions } from './userMatches';

interface Lookup {
  query: DigitQuery;
  prefixes: readonly PackPrefix[];
  exactMatches: Match[];
  /** Elisions that have the query's letter key, but are only completions. */
  untypedElisions: readonly Match[];
  /** Accepts each text once, and has seen `exactMatches`. */
  isAccepted: (match: Match) => boolean;
}

function findPackPrefixes(
  { packs }: PredictionSources,
  { letterKey }: DigitQuery,
): PackPrefix[] {
  const prefixes: PackPrefix[] = [];
  listEnabledPacks(packs).forEach(enabledPack => {
    const node = findPrefixNode(enabledPack.pack, letterKey);
    if (node) {
      prefixes.push({ enabledPack, node });
    }
  });
  return prefixes;
}

function createQueryFilter(
  sources: PredictionSources,
  query: DigitQuery,
): (match: Match) => boolean {
  const isOffered = createMatchFilter(sources);
  return query.hasMarks
    ? match => hasTypedMarks(sources, match, query) && isOffered(match)
    : isOffered;
}

function startLookup(sources: PredictionSources, digits: string): Lookup {
  const query = createDigitQuery(digits);
  const prefixes = findPackPrefixes(sources, query);
  const keyMatches = listExactUserMatches(sources, query)
    .concat(
      ...prefixes.map(({ enabledPack, node }) =>
        readExactMatches(enabledPack, node),
      ),
    )
    .sort(compareMatches);

  const isAccepted = createQueryFilter(sources, query);
  const exactMatches: Match[] = [];
  const untypedElisions: Match[] = [];
  keyMatches.forEach(match => {
    if (isUntypedElision(match, query)) {
      untypedElisions.push({ ...match, isExactMatch: false });
    } else if (isAccepted(match)) {
      exactMatches.push(match);
    }
  });
  return { query, prefixes, exactMatches, untypedElisions, isAccepted };
}

/** Ranks the words of the packs and of the user dictionary whose whole key is `digits`. */
export function findExactMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return startLookup(sources, digits).exactMatches;
}

/** Like `findExactMatches`, followed by completions up to `CANDIDATE_COUNT`. */
export function findStoredMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  const { query, prefixes, exactMatches, untypedElisions, isAccepted } =
    startLookup(sources, digits);
  const count = CANDIDATE_COUNT - exactMatches.length;
  if (count <= 0) {
    return exactMatches;
  }
  const otherCompletions = listUserCompletions(sources, query, count);
  untypedElisions.forEach(match => insertMatch(otherCompletions, match));
  const cursors = prefixes.map(prefix => createPackCursor(prefix, query));
  cursors.unshift(createListCursor(otherCompletions));
  return exactMatches.concat(mergeCompletions(cursors, count, isAccepted));
}
