import { memoizeByIdentity } from '../../common/memoizeByIdentity';
import type { Bigram } from '../../dictionary/bigramTable';
import {
  listBuckets,
  type Bucket,
  type Group,
} from '../../dictionary/groupedTable';
import type { Word, WordTable } from '../../dictionary/wordTable';

interface UsageCounts {
  total: number;
  max: number;
}

/** The words that the user typed after one previous word. */
export interface UserSuccessors {
  bigrams: Group<Bigram>;
  totalCount: number;
}

function combineCounts(parts: readonly UsageCounts[]): UsageCounts {
  return {
    total: parts.reduce((sum, part) => sum + part.total, 0),
    max: parts.reduce((max, part) => Math.max(max, part.max), 0),
  };
}

const countGroupUsage = memoizeByIdentity((group: Group<Word>) =>
  combineCounts(
    group.map(({ frequency }) => ({ total: frequency, max: frequency })),
  ),
);

const countBucketUsage = memoizeByIdentity((bucket: Bucket<Word>) =>
  combineCounts(Object.values(bucket).map(countGroupUsage)),
);

export function countUsage(buckets: readonly Bucket<Word>[]): UsageCounts {
  return combineCounts(buckets.map(countBucketUsage));
}

export const countTableUsage = memoizeByIdentity((table: WordTable) =>
  countUsage(listBuckets(table)),
);

export const summarizeBigrams = memoizeByIdentity(
  (bigrams: Group<Bigram>): UserSuccessors => ({
    bigrams,
    totalCount: bigrams.reduce((sum, bigram) => sum + bigram.count, 0),
  }),
);
