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

function combineCounts(parts: readonly UsageCounts[]): UsageCounts {
  const counts = { total: 0, max: 0 };
  parts.forEach(({ total, max }) => {
    counts.total += total;
    counts.max = Math.max(counts.max, max);
  });
  return counts;
}

export const countGroupUsage = memoizeByIdentity(
  (group: Group<Word>): UsageCounts => ({
    total: group.reduce((sum, word) => sum + word.frequency, 0),
    max: group.reduce((max, word) => Math.max(max, word.frequency), 0),
  }),
);

export const countBucketUsage = memoizeByIdentity((bucket: Bucket<Word>) =>
  combineCounts(Object.values(bucket).map(countGroupUsage)),
);

export const countTableUsage = memoizeByIdentity((table: WordTable) =>
  combineCounts(listBuckets(table).map(countBucketUsage)),
);

export const countBigramUses = memoizeByIdentity((bigrams: Group<Bigram>) =>
  bigrams.reduce((sum, bigram) => sum + bigram.count, 0),
);
