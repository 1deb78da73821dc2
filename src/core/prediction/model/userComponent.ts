import { memoizeByIdentity } from '../../common/memoizeByIdentity';
import type { Bigram } from '../../dictionary/bigramTable';
import { getCustomDigits } from '../../dictionary/diacritics';
import { getBucket, getGroup, type Group } from '../../dictionary/groupedTable';
import {
  findWord,
  WORD_BUCKET_KEY_LENGTH,
  WORD_GROUP_KEY_LENGTH,
  type Word,
  type WordSource,
  type WordTable,
} from '../../dictionary/wordTable';
import { computeDigitKey } from '../../languages/digitKey';
import type { PredictionSources } from '../predictionSources';
import { getUserMatch, isWordAvailable } from '../userMatches';
import {
  indexGroup,
  listWordTables,
  type IndexedWord,
} from '../wordTableIndex';
import { LexiconNode, type ModelComponent, type WordEstimate } from './lexicon';
import {
  countBucketUsage,
  countGroupUsage,
  countTableUsage,
} from './usageStatistics';

/** Stands in for the pack probability of a word that the user defined. */
const USER_DEFINED_PROBABILITY = 1e-5;

interface UserContext {
  sources: PredictionSources;
  /** The words that the user typed after the previous word. */
  bigrams: Group<Bigram>;
  probabilityPerUse: number;
  /** The share of the model that the user's bigrams leave. */
  backoffShare: number;
  probabilityPerBigramUse: number;
}

const indexBigramCounts = memoizeByIdentity((bigrams: Group<Bigram>) => {
  const counts: Partial<Record<WordSource, Map<string, number>>> = {};
  bigrams.forEach(({ source, text, count }) => {
    (counts[source] ??= new Map()).set(text, count);
  });
  return counts;
});

const sortBigrams = memoizeByIdentity((bigrams: Group<Bigram>) =>
  [...bigrams].sort(
    (first, second) =>
      second.count - first.count || second.lastUsedAt - first.lastUsedAt,
  ),
);

function estimateUnigram(context: UserContext, word: Word): number {
  const isUserDefined = word.isUserAdded || word.source === 'alias';
  return (
    word.frequency * context.probabilityPerUse +
    (isUserDefined ? USER_DEFINED_PROBABILITY : 0)
  );
}

function estimateWord(
  context: UserContext,
  word: Word,
  isExactMatch: boolean,
): WordEstimate {
  const bigramCount =
    indexBigramCounts(context.bigrams)[word.source]?.get(word.text) ?? 0;
  const priorProbability = estimateUnigram(context, word);
  return {
    match: getUserMatch(context.sources, word, isExactMatch),
    probability:
      priorProbability * context.backoffShare +
      bigramCount * context.probabilityPerBigramUse,
    priorProbability,
  };
}

/** Follows the table's buckets and groups for the first digits, and filters one group after them. */
class TableLexiconNode extends LexiconNode {
  readonly bestProbability: number;

  constructor(
    private readonly context: UserContext,
    private readonly table: WordTable,
    private readonly prefix: string,
    /** The words of the prefix's group that start with the prefix. */
    private readonly entries: readonly IndexedWord[],
    private readonly maxUsageCount: number,
  ) {
    super();
    this.bestProbability =
      maxUsageCount * context.probabilityPerUse + USER_DEFINED_PROBABILITY;
  }

  protected createChild(digit: number): LexiconNode | null {
    const prefix = this.prefix + digit;
    return prefix.length > WORD_GROUP_KEY_LENGTH
      ? this.filterEntries(prefix)
      : this.openGroup(prefix);
  }

  private openGroup(prefix: string): LexiconNode | null {
    const { context, table } = this;
    const bucketKey = prefix.slice(0, WORD_BUCKET_KEY_LENGTH);
    const group = getGroup(table, { bucketKey, groupKey: prefix });
    // A one-digit prefix spans several buckets, so it keeps the table's bound.
    let { maxUsageCount } = this;
    if (prefix.length === WORD_BUCKET_KEY_LENGTH) {
      maxUsageCount = countBucketUsage(getBucket(table, bucketKey)).max;
    } else if (prefix.length === WORD_GROUP_KEY_LENGTH) {
      if (group.length === 0) {
        return null;
      }
      maxUsageCount = countGroupUsage(group).max;
    }
    return new TableLexiconNode(
      context,
      table,
      prefix,
      indexGroup(group),
      maxUsageCount,
    );
  }

  private filterEntries(prefix: string): LexiconNode | null {
    const entries = this.entries.filter(entry =>
      entry.letterKey.startsWith(prefix),
    );
    const maxUsageCount = entries.reduce(
      (max, { word }) => Math.max(max, word.frequency),
      0,
    );
    return entries.length > 0
      ? new TableLexiconNode(
          this.context,
          this.table,
          prefix,
          entries,
          maxUsageCount,
        )
      : null;
  }

  protected estimateWords(): WordEstimate[] {
    const { context, prefix } = this;
    return this.entries
      .filter(
        ({ letterKey, word }) =>
          letterKey === prefix && isWordAvailable(context.sources, word),
      )
      .map(({ word }) => estimateWord(context, word, true));
  }
}

function listNextWords(context: UserContext, maxCount: number): WordEstimate[] {
  const { words, diacritics } = context.sources.dictionary;
  const estimates: WordEstimate[] = [];
  for (const { text, source } of sortBigrams(context.bigrams)) {
    if (estimates.length === maxCount) {
      break;
    }
    if (isWordAvailable(context.sources, { text, source })) {
      const digitKey = computeDigitKey(text, getCustomDigits(diacritics));
      const word = findWord(words, { text, source, digitKey });
      if (word) {
        estimates.push(estimateWord(context, word, false));
      }
    }
  }
  return estimates;
}

/** Covers added words, learned words and alias triggers. */
export function createUserComponent(context: UserContext): ModelComponent {
  const lexicon = listWordTables(context.sources.dictionary).map(
    table =>
      new TableLexiconNode(context, table, '', [], countTableUsage(table).max),
  );
  return {
    lexicon,
    listNextWords: maxCount => listNextWords(context, maxCount),
  };
}
