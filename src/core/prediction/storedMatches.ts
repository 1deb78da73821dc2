import type { LanguageCode } from '../languages/languageCodes';
import { findPrefixNode } from '../packs/packTrie';
import {
  createDigitQuery,
  hasTypedMarks,
  isUntypedElision,
  type DigitQuery,
} from './digitQuery';
import { mergeCompletions, type PackPrefix } from './mergeCompletions';
import { listEnabledPacks, readExactMatches } from './packMatches';
import type { PredictionSources } from './predictionSources';
import {
  CANDIDATE_COUNT,
  compareMatches,
  createMatchFilter,
  insertMatch,
  type Match,
} from './ranking';
import { rankUserMatches } from './userMatches';
import { listGroupWords, listLongerWords } from './userPrefixes';
import type { IndexedWord } from './wordTableIndex';

/** A look-up in the packs and the user dictionary, before its completions. */
export interface Lookup {
  sources: PredictionSources;
  query: DigitQuery;
  prefixes: readonly PackPrefix[];
  groupWords: readonly IndexedWord[];
  /** In ranking order. */
  exactMatches: Match[];
  /** Elisions that have the query's letter key, but are only completions. */
  untypedElisions: readonly Match[];
  /** Accepts each text once, and has seen `exactMatches`. */
  isAccepted: (match: Match) => boolean;
}

function findPackPrefixes(
  { packs }: PredictionSources,
  { letterKey, language }: DigitQuery,
): PackPrefix[] {
  const prefixes: PackPrefix[] = [];
  listEnabledPacks(packs).forEach(enabledPack => {
    const { pack } = enabledPack;
    const isSearched = language === null || language === pack.languageCode;
    const node = isSearched && findPrefixNode(pack, letterKey);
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

export function startLookup(
  sources: PredictionSources,
  query: DigitQuery,
): Lookup {
  const prefixes = findPackPrefixes(sources, query);
  const groupWords = listGroupWords(sources, query);
  const keyWords = groupWords.filter(
    entry => entry.letterKey === query.letterKey,
  );
  const packMatches = prefixes.map(({ enabledPack, node }) =>
    readExactMatches(enabledPack, node),
  );
  const keyMatches = rankUserMatches(sources, keyWords, true)
    .concat(...packMatches)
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
  return {
    sources,
    query,
    prefixes,
    groupWords,
    exactMatches,
    untypedElisions,
    isAccepted,
  };
}

/** Returns the exact matches, then completions up to `CANDIDATE_COUNT`. Call it once per `lookup`. */
export function finishLookup(lookup: Lookup): Match[] {
  const { sources, query, exactMatches } = lookup;
  const count = CANDIDATE_COUNT - exactMatches.length;
  if (count <= 0) {
    return exactMatches;
  }
  const longerWords = listLongerWords(sources, query, lookup.groupWords, count);
  const completions = rankUserMatches(sources, longerWords, false);
  lookup.untypedElisions.forEach(match => insertMatch(completions, match));
  return exactMatches.concat(
    mergeCompletions(
      completions,
      lookup.prefixes,
      query,
      count,
      lookup.isAccepted,
    ),
  );
}

/** Ranks the words whose whole key is `digits`. */
export function findExactMatches(
  sources: PredictionSources,
  digits: string,
  language?: LanguageCode,
): Match[] {
  return startLookup(sources, createDigitQuery(digits, language)).exactMatches;
}

/** Like `findExactMatches`, followed by completions. */
export function findStoredMatches(
  sources: PredictionSources,
  digits: string,
  language?: LanguageCode,
): Match[] {
  return finishLookup(startLookup(sources, createDigitQuery(digits, language)));
}
