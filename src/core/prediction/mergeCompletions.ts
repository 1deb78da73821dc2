import {
  iterateCompletions,
  iterateMarkedWords,
  type WordIterator,
} from '../packs/packCompletions';
import type { PackNode } from '../packs/packTrie';
import type { DigitQuery } from './digitQuery';
import { readPackMatch, scorePackWord, type EnabledPack } from './packMatches';
import { insertMatch, type Match } from './ranking';

/** Lower than the score of any word. */
const END_SCORE = -1;

/** The words of one pack that start with a query's letter key. */
export interface PackPrefix {
  enabledPack: EnabledPack;
  node: PackNode;
}

/** The next completion of one pack, which is decoded only if it is taken. */
interface PackCursor {
  readonly enabledPack: EnabledPack;
  readonly getNextIndex: WordIterator;
  wordIndex: number;
  /** `END_SCORE` after the last word. */
  score: number;
}

function advanceCursor(cursor: PackCursor): void {
  const wordIndex = cursor.getNextIndex();
  cursor.wordIndex = wordIndex;
  cursor.score =
    wordIndex === -1 ? END_SCORE : scorePackWord(cursor.enabledPack, wordIndex);
}

function createCursor(
  { enabledPack, node }: PackPrefix,
  { digits, hasMarks }: DigitQuery,
): PackCursor {
  const getNextIndex = hasMarks
    ? iterateMarkedWords(enabledPack.pack, node, digits)
    : iterateCompletions(enabledPack.pack, node);
  const cursor = { enabledPack, getNextIndex, wordIndex: -1, score: END_SCORE };
  advanceCursor(cursor);
  return cursor;
}

/** Returns the first cursor with the highest score, if that exceeds `minScore`. */
function findBestCursor(
  cursors: readonly PackCursor[],
  minScore: number,
): PackCursor | null {
  let bestCursor = null;
  let bestScore = minScore;
  for (let index = 0; index < cursors.length; index++) {
    const cursor = cursors[index];
    if (cursor.score > bestScore) {
      bestCursor = cursor;
      bestScore = cursor.score;
    }
  }
  return bestCursor;
}

/** Returns the best `count` of `rankedMatches` and the packs' completions that pass `isAccepted`, in ranking order. */
export function mergeCompletions(
  rankedMatches: readonly Match[],
  prefixes: readonly PackPrefix[],
  query: DigitQuery,
  count: number,
  isAccepted: (match: Match) => boolean,
): Match[] {
  const cursors = prefixes.map(prefix => createCursor(prefix, query));
  const completions: Match[] = [];
  let position = 0;
  while (completions.length < count) {
    let match: Match | undefined = rankedMatches[position];
    const cursor = findBestCursor(cursors, match?.score ?? END_SCORE);
    if (cursor) {
      match = readPackMatch(cursor.enabledPack, cursor.wordIndex, false);
      advanceCursor(cursor);
    } else if (match) {
      position++;
    } else {
      break;
    }
    if (isAccepted(match)) {
      insertMatch(completions, match);
    }
  }
  return completions;
}
