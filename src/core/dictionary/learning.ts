import {
  createBigramTable,
  getBigramAddress,
  type BigramTable,
} from './bigramTable';
import { getGroup, listEntries, setGroup } from './groupedTable';
import {
  createWordTable,
  findWord,
  removeWord,
  upsertWord,
  type WordKey,
  type WordTable,
} from './wordTable';

export const MAX_LEARNED_WORD_COUNT = 20_000;
export const MAX_BIGRAM_COUNT = 20_000;

/** One commit of a known word, or its reversal. */
export interface WordUsage {
  word: WordKey;
  /** In lower case, or `SENTENCE_START`. Null records no bigram. */
  previousWord: string | null;
  countDelta: 1 | -1;
  /** Unix time in milliseconds. */
  usedAt: number;
}

export function recordWordUsage(
  table: WordTable,
  { word, countDelta, usedAt }: WordUsage,
): WordTable {
  const storedWord = findWord(table, word);
  const frequency = Math.max(0, (storedWord?.frequency ?? 0) + countDelta);
  const isUserAdded = storedWord?.isUserAdded ?? false;
  if (frequency === 0 && !isUserAdded) {
    return removeWord(table, word);
  }
  return upsertWord(table, {
    text: word.text,
    source: word.source,
    digitKey: word.digitKey,
    frequency,
    isUserAdded,
    lastUsedAt: usedAt,
  });
}

export function recordBigramUsage(
  table: BigramTable,
  { word: { text, source }, previousWord, countDelta, usedAt }: WordUsage,
): BigramTable {
  if (previousWord === null) {
    return table;
  }
  const address = getBigramAddress(previousWord);
  const group = getGroup(table, address);
  const storedBigram = group.find(
    bigram => bigram.text === text && bigram.source === source,
  );
  const updatedGroup = group.filter(bigram => bigram !== storedBigram);
  const count = (storedBigram?.count ?? 0) + countDelta;
  if (count > 0) {
    updatedGroup.push({
      previousWord,
      text,
      source,
      count,
      lastUsedAt: usedAt,
    });
  }
  return setGroup(table, address, updatedGroup);
}

function selectMostRecentlyUsed<Entry extends { lastUsedAt: number }>(
  entries: readonly Entry[],
  maxCount: number,
): Entry[] {
  return [...entries]
    .sort((first, second) => second.lastUsedAt - first.lastUsedAt)
    .slice(0, maxCount);
}

/** Enforces `MAX_LEARNED_WORD_COUNT`. Words that the user added are never evicted. */
export function evictLearnedWords(table: WordTable): WordTable {
  const words = listEntries(table);
  const learnedWords = words.filter(word => !word.isUserAdded);
  if (learnedWords.length <= MAX_LEARNED_WORD_COUNT) {
    return table;
  }
  return createWordTable([
    ...words.filter(word => word.isUserAdded),
    ...selectMostRecentlyUsed(learnedWords, MAX_LEARNED_WORD_COUNT),
  ]);
}

/** Enforces `MAX_BIGRAM_COUNT`. */
export function evictBigrams(table: BigramTable): BigramTable {
  const bigrams = listEntries(table);
  return bigrams.length <= MAX_BIGRAM_COUNT
    ? table
    : createBigramTable(selectMostRecentlyUsed(bigrams, MAX_BIGRAM_COUNT));
}
