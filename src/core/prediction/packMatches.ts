import type { LanguagePack } from '../packs/languagePack';
import {
  findPrefixNode,
  listCompletions,
  listExactWords,
  type PackNode,
} from '../packs/packTrie';
import { getWordZipf, listMarkedWords, readSpelling } from '../packs/packWords';
import { hasTypedMarks, type DigitQuery } from './digitQuery';
import type { PredictionSources } from './predictionSources';
import {
  computeScore,
  createMatchFilter,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
  type SourceWeights,
} from './ranking';

/** A position in one pack's completions. `score` is that of the next word, or -1 at the end. */
interface CompletionCursor {
  readonly pack: LanguagePack;
  readonly wordIndexes: Uint32Array;
  position: number;
  score: number;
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

function advanceCursor(cursor: CompletionCursor, weights: SourceWeights): void {
  const { pack, wordIndexes } = cursor;
  cursor.position++;
  if (cursor.position < wordIndexes.length) {
    const zipf = getWordZipf(pack, wordIndexes[cursor.position]);
    cursor.score = computeScore(zipf / ZIPF_LIMIT, pack.languageCode, weights);
  } else {
    cursor.score = -1;
  }
}

function createCursor(
  pack: LanguagePack,
  node: PackNode,
  query: DigitQuery,
  weights: SourceWeights,
): CompletionCursor {
  // The few stored completions of an indexed node rarely have the typed mark.
  const wordIndexes =
    query.hasMarks && node.nodeIndex !== null
      ? listMarkedWords(pack, query.digits)
      : listCompletions(pack, node);
  const cursor = { pack, wordIndexes, position: -1, score: -1 };
  advanceCursor(cursor, weights);
  return cursor;
}

function findBestCursor(
  cursors: readonly CompletionCursor[],
): CompletionCursor | null {
  let bestCursor: CompletionCursor | null = null;
  for (let index = 0; index < cursors.length; index++) {
    if (cursors[index].score > (bestCursor?.score ?? -1)) {
      bestCursor = cursors[index];
    }
  }
  return bestCursor;
}

/**
 * Returns every exact match in the packs, then their best completions until
 * `targetCount` distinct words are found. Only those completions are decoded.
 */
export function findPackMatches(
  sources: PredictionSources,
  query: DigitQuery,
  targetCount: number,
): Match[] {
  const weights = getSourceWeights(sources.packs);
  const isAccepted = createMatchFilter(sources);
  const matches: Match[] = [];
  const cursors: CompletionCursor[] = [];
  let acceptedCount = 0;

  function addMatch(match: Match): void {
    if (hasTypedMarks(match.digitKey, query)) {
      matches.push(match);
      acceptedCount += isAccepted(match) ? 1 : 0;
    }
  }

  for (const pack of sources.packs) {
    const node = findPrefixNode(pack, query.letterKey);
    if (node) {
      listExactWords(pack, node).forEach(wordIndex =>
        addMatch(readPackMatch(pack, wordIndex, weights, true)),
      );
    }
    if (node && acceptedCount < targetCount) {
      cursors.push(createCursor(pack, node, query, weights));
    }
  }
  let cursor = findBestCursor(cursors);
  while (cursor && acceptedCount < targetCount) {
    const wordIndex = cursor.wordIndexes[cursor.position];
    addMatch(readPackMatch(cursor.pack, wordIndex, weights, false));
    advanceCursor(cursor, weights);
    cursor = findBestCursor(cursors);
  }
  return matches;
}
