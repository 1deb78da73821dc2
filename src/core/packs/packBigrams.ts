import { findPartitionPoint } from './binarySearch';
import type { LanguagePack } from './languagePack';
import { STEPS_PER_DECADE } from './packFormat';

/** The words that a pack lists after one previous word, likeliest first. */
export interface Successors {
  readonly ids: Uint16Array;
  readonly costs: Uint8Array;
  /** The probability that an unlisted word follows. */
  readonly backoffProbability: number;
}

function toProbability(cost: number): number {
  return 10 ** (-cost / STEPS_PER_DECADE);
}

/** Returns -1 for a word in no bigram. The vocabulary is ordered by descending frequency. */
function findVocabularyId(
  { sections }: LanguagePack,
  wordIndex: number,
): number {
  const { bigramVocabulary, wordFrequencies } = sections;

  function countWordsAbove(frequency: number): number {
    return findPartitionPoint(
      bigramVocabulary.length,
      id => wordFrequencies[bigramVocabulary[id]] > frequency,
    );
  }

  return bigramVocabulary
    .subarray(0, countWordsAbove(wordFrequencies[wordIndex] - 1))
    .indexOf(wordIndex, countWordsAbove(wordFrequencies[wordIndex]));
}

function readSuccessors({ sections }: LanguagePack, id: number): Successors {
  const start = sections.successorStarts[id];
  const end = sections.successorStarts[id + 1];
  return {
    ids: sections.successorIds.subarray(start, end),
    costs: sections.successorCosts.subarray(start, end),
    backoffProbability: toProbability(sections.backoffCosts[id]),
  };
}

export const NO_SUCCESSORS: Successors = {
  ids: new Uint16Array(),
  costs: new Uint8Array(),
  backoffProbability: 1,
};

export function getWordSuccessors(
  pack: LanguagePack,
  wordIndex: number,
): Successors {
  const id = findVocabularyId(pack, wordIndex);
  return id === -1 ? NO_SUCCESSORS : readSuccessors(pack, id);
}

export function getSentenceStartSuccessors(pack: LanguagePack): Successors {
  return readSuccessors(pack, pack.sections.bigramVocabulary.length);
}

/** Returns P(word | previous word), or 0 if the pair is not listed. */
export function getSuccessorProbability(
  pack: LanguagePack,
  { ids, costs }: Successors,
  wordIndex: number,
): number {
  const id = findVocabularyId(pack, wordIndex);
  const position = id === -1 ? -1 : ids.indexOf(id);
  return position === -1 ? 0 : toProbability(costs[position]);
}

/** Returns the word indexes of the likeliest successors. */
export function listSuccessorWords(
  pack: LanguagePack,
  { ids }: Successors,
  maxCount: number,
): number[] {
  return Array.from(
    ids.subarray(0, maxCount),
    id => pack.sections.bigramVocabulary[id],
  );
}
