import { getBigramAddress, type BigramTable } from './bigramTable';
import {
  getGroup,
  listEntries,
  removeEntries,
  setGroup,
  type GroupedTable,
} from './groupedTable';
import {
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

function evictLeastRecentlyUsed<Entry extends { lastUsedAt: number }>(
  table: GroupedTable<Entry>,
  evictableEntries: readonly Entry[],
  maxCount: number,
): GroupedTable<Entry> {
  const excessCount = evictableEntries.length - maxCount;
  if (excessCount <= 0) {
    return table;
  }
  // A native sort of the times leaves only a few entries for the comparator.
  const times = new Float64Array(
    evictableEntries.map(entry => entry.lastUsedAt),
  ).sort();
  const evictedEntries = new Set(
    evictableEntries
      .filter(entry => entry.lastUsedAt <= times[excessCount - 1])
      .sort((first, second) => first.lastUsedAt - second.lastUsedAt)
      .slice(0, excessCount),
  );
  return removeEntries(table, entry => evictedEntries.has(entry));
}

/** Enforces `MAX_LEARNED_WORD_COUNT`. Words that the user added are never evicted. */
export function evictLearnedWords(table: WordTable): WordTable {
  const learnedWords = listEntries(table).filter(word => !word.isUserAdded);
  return evictLeastRecentlyUsed(table, learnedWords, MAX_LEARNED_WORD_COUNT);
}

/** Enforces `MAX_BIGRAM_COUNT`. */
export function evictBigrams(table: BigramTable): BigramTable {
  return evictLeastRecentlyUsed(table, listEntries(table), MAX_BIGRAM_COUNT);
}
