import {
  iterateCompletions,
  iterateMarkedWords,
} from '../packs/packCompletions';
import type { PackNode } from '../packs/packTrie';
import type { DigitQuery } from './digitQuery';
import { readPackMatch, scorePackWord, type EnabledPack } from './packMatches';
import { insertMatch, type Match } from './ranking';

const END_SCORE = -1;

/** The words of one pack that start with a query's letter key. */
export interface PackPrefix {
  enabledPack: EnabledPack;
  node: PackNode;
}

/** A position in a list of completions that is ordered by descending score. */
export interface CompletionCursor {
  /** The score of the next match, or `END_SCORE`. */
  score: number;
  takeMatch(): Match;
}

export function createListCursor(matches: readonly Match[]): CompletionCursor {
  let position = 0;
  return {
    score: matches.at(position)?.score ?? END_SCORE,
    takeMatch() {
      const match = matches[position++];
      this.score = matches.at(position)?.score ?? END_SCORE;
      return match;
    },
  };
}

/** Decodes a word only when it is taken. */
export function createPackCursor(
  { enabledPack, node }: PackPrefix,
  { digits, hasMarks }: DigitQuery,
): CompletionCursor {
  const getNextIndex = hasMarks
    ? iterateMarkedWords(enabledPack.pack, node, digits)
    : iterateCompletions(enabledPack.pack, node);
  let wordIndex = -1;

  function scoreNextWord(): number {
    wordIndex = getNextIndex();
    return wordIndex === -1 ? END_SCORE : scorePackWord(enabledPack, wordIndex);
  }

  return {
    score: scoreNextWord(),
    takeMatch() {
      const match = readPackMatch(enabledPack, wordIndex, false);
      this.score = scoreNextWord();
      return match;
    },
  };
}

/** The earliest cursor wins a tie. */
function findBestCursor(
  cursors: readonly CompletionCursor[],
): CompletionCursor {
  let bestCursor = cursors[0];
  for (let index = 1; index < cursors.length; index++) {
    if (cursors[index].score > bestCursor.score) {
      bestCursor = cursors[index];
    }
  }
  return bestCursor;
}

/** Returns the best `count` matches that pass `isAccepted`, in ranking order. `cursors` must not be empty. */
export function mergeCompletions(
  cursors: readonly CompletionCursor[],
  count: number,
  isAccepted: (match: Match) => boolean,
): Match[] {
  const completions: Match[] = [];
  while (completions.length < count) {
    const cursor = findBestCursor(cursors);
    if (cursor.score === END_SCORE) {
      break;
    }
    const match = cursor.takeMatch();
    if (isAccepted(match)) {
      insertMatch(completions, match);
    }
  }
  return completions;
}
