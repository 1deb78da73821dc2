import type { LanguagePack } from '../packs/languagePack';
import {
  findPrefixNode,
  listCompletions,
  listExactWords,
  type PackNode,
} from '../packs/packTrie';
import { getWordZipf, listMarkedWords, readSpelling } from '../packs/packWords';
import type { DigitQuery } from './digitQuery';
import type { PredictionSources } from './predictionSources';
import {
  computeScore,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
  type SourceWeights,
} from './ranking';

/** The words of one pack that start with a query's letter key. */
export interface PackPrefix {
  pack: LanguagePack;
  node: PackNode;
}

/** A position in one pack's completions. */
interface CompletionCursor {
  readonly pack: LanguagePack;
  readonly weight: number;
  readonly wordIndexes: ArrayLike<number>;
  position: number;
  /** Proportional to the score of the word at `position`, or -1 at the end. */
  priority: number;
}

export function readPackMatch(
  pack: LanguagePack,
  wordIndex: number,
  weights: SourceWeights,
  isExactMatch: boolean,
): Match {
  const { text, digitKey } = readSpelling(pack, wordIndex);
  const zipf = getWordZipf(pack, wordIndex);
  const source = pack.languageCode;
  return {
    text,
    source,
    digitKey,
    isExactMatch,
    score: computeScore(zipf / ZIPF_LIMIT, source, weights),
    zipf,
    isOffensive: pack.offensiveWordIndexes.has(wordIndex),
    usageCount: 0,
    lastUsedAt: 0,
  };
}

export function findPackPrefixes(
  { packs }: PredictionSources,
  { letterKey }: DigitQuery,
): PackPrefix[] {
  return packs
    .map(pack => ({ pack, node: findPrefixNode(pack, letterKey) }))
    .filter((prefix): prefix is PackPrefix => prefix.node !== null);
}

export function listExactPackMatches(
  { packs }: PredictionSources,
  prefixes: readonly PackPrefix[],
): Match[] {
  const weights = getSourceWeights(packs);
  const matches: Match[] = [];
  prefixes.forEach(({ pack, node }) =>
    listExactWords(pack, node).forEach(wordIndex =>
      matches.push(readPackMatch(pack, wordIndex, weights, true)),
    ),
  );
  return matches;
}

function advanceCursor(cursor: CompletionCursor): void {
  const { pack, weight, wordIndexes } = cursor;
  const position = ++cursor.position;
  cursor.priority =
    position < wordIndexes.length
      ? weight * getWordZipf(pack, wordIndexes[position])
      : -1;
}

function createCursor(
  { pack, node }: PackPrefix,
  query: DigitQuery,
  weights: SourceWeights,
): CompletionCursor {
  // The few stored completions of an indexed node rarely have the typed mark.
  const wordIndexes =
    query.hasMarks && node.nodeIndex !== null
      ? listMarkedWords(pack, query.digits)
      : listCompletions(pack, node);
  const weight = weights[pack.languageCode] ?? 0;
  const cursor = { pack, weight, wordIndexes, position: -1, priority: -1 };
  advanceCursor(cursor);
  return cursor;
}

function findBestCursor(
  cursors: readonly CompletionCursor[],
): CompletionCursor {
  let bestCursor = cursors[0];
  for (let index = 1; index < cursors.length; index++) {
    if (cursors[index].priority > bestCursor.priority) {
      bestCursor = cursors[index];
    }
  }
  return bestCursor;
}

/** Merges the packs' completions by score, and decodes them only until `count` have passed `isAccepted`. */
export function listPackCompletions(
  { packs }: PredictionSources,
  prefixes: readonly PackPrefix[],
  query: DigitQuery,
  count: number,
  isAccepted: (match: Match) => boolean,
): Match[] {
  const weights = getSourceWeights(packs);
  const cursors = prefixes.map(prefix => createCursor(prefix, query, weights));
  const matches: Match[] = [];
  while (cursors.length > 0 && matches.length < count) {
    const cursor = findBestCursor(cursors);
    if (cursor.priority < 0) {
      break;
    }
    const match = readPackMatch(
      cursor.pack,
      cursor.wordIndexes[cursor.position],
      weights,
      false,
    );
    if (isAccepted(match)) {
      matches.push(match);
    }
    advanceCursor(cursor);
  }
  return matches;
}
