import type { Bigram } from '../../../../src/core/dictionary/bigramTable';
import type { Bucket } from '../../../../src/core/dictionary/groupedTable';
import type { Word } from '../../../../src/core/dictionary/wordTable';
import { LANGUAGE_CODES } from '../../../../src/core/languages/languageCodes';
import type { StateParser } from '../../../../src/persistence/sliceFormat';
import type { TableState } from './tableState';

// These tables hold up to 60,000 entries and are read when the keyboard starts,
// so they are checked in place instead of being copied by a zod schema.

const WORD_SOURCES = new Set<unknown>([...LANGUAGE_CODES, 'personal', 'alias']);

type UncheckedEntry<Entry> = Partial<Record<keyof Entry, unknown>> | null;

function isWord(entry: UncheckedEntry<Word>): entry is Word {
  return (
    typeof entry?.text === 'string' &&
    typeof entry.digitKey === 'string' &&
    typeof entry.frequency === 'number' &&
    typeof entry.isUserAdded === 'boolean' &&
    typeof entry.lastUsedAt === 'number' &&
    WORD_SOURCES.has(entry.source)
  );
}

function isBigram(entry: UncheckedEntry<Bigram>): entry is Bigram {
  return (
    typeof entry?.text === 'string' &&
    typeof entry.previousWord === 'string' &&
    typeof entry.count === 'number' &&
    typeof entry.lastUsedAt === 'number' &&
    WORD_SOURCES.has(entry.source)
  );
}

/** Creates a parser that drops only the groups that contain an invalid entry. */
function createTableParser<Entry>(
  isEntry: (entry: UncheckedEntry<Entry>) => boolean,
): StateParser<TableState<Entry>> {
  return storedBuckets => {
    const table: Record<string, Bucket<Entry>> = {};
    let isComplete = true;
    for (const [bucketKey, storedBucket] of Object.entries(storedBuckets)) {
      if (typeof storedBucket !== 'object' || storedBucket === null) {
        isComplete = false;
        continue;
      }
      const groups = Object.entries(storedBucket);
      const validGroups = groups.filter(
        ([, group]) => Array.isArray(group) && group.every(isEntry),
      );
      const isValid = validGroups.length === groups.length;
      isComplete &&= isValid;
      // A bucket that keeps its identity is not written back.
      table[bucketKey] = isValid
        ? (storedBucket as Bucket<Entry>)
        : Object.fromEntries(validGroups);
    }
    return { state: { table }, isComplete };
  };
}

export const parseWordTable = createTableParser<Word>(isWord);
export const parseBigramTable = createTableParser<Bigram>(isBigram);
