import { memoizeByIdentity } from '../common/memoizeByIdentity';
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

/** The part of the bigram vocabulary whose words have one frequency. */
interface VocabularyRange {
  firstId: number;
  wordIndexes: Uint32Array;
}

/** The vocabulary is ordered by descending frequency. */
function findVocabularyRange(
  { sections }: LanguagePack,
  frequency: number,
): VocabularyRange {
  const { bigramVocabulary, wordFrequencies } = sections;
  const [firstId, endId] = [frequency + 1, frequency].map(minFrequency =>
    findPartitionPoint(
      bigramVocabulary.length,
      id => wordFrequencies[bigramVocabulary[id]] >= minFrequency,
    ),
  );
  return { firstId, wordIndexes: bigramVocabulary.subarray(firstId, endId) };
}

const getRangesByFrequency = memoizeByIdentity<LanguagePack, VocabularyRange[]>(
  () => [],
);

/** Returns -1 for a word in no bigram. */
function findVocabularyId(pack: LanguagePack, wordIndex: number): number {
  const frequency = pack.sections.wordFrequencies[wordIndex];
  const range = (getRangesByFrequency(pack)[frequency] ??= findVocabularyRange(
    pack,
    frequency,
  ));
  const offset = range.wordIndexes.indexOf(wordIndex);
  return offset === -1 ? -1 : range.firstId + offset;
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
