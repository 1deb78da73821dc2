import { memoizeByIdentity } from '../../common/memoizeByIdentity';
import type { Bigram } from '../../dictionary/bigramTable';
import { getBucket, type Group } from '../../dictionary/groupedTable';
import { computeUserDigitKey } from '../../dictionary/userDictionary';
import {
  findWord,
  getWordGroup,
  WORD_BUCKET_KEY_LENGTH,
  WORD_GROUP_KEY_LENGTH,
  type Word,
  type WordTable,
} from '../../dictionary/wordTable';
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

const listBigramTexts = memoizeByIdentity((bigrams: Group<Bigram>) =>
  bigrams.map(bigram => bigram.text),
);

/** Every commit replaces its group, so building a map would cost more than these few searches. */
function findBigramCount(bigrams: Group<Bigram>, word: Word): number {
  const texts = listBigramTexts(bigrams);
  let index = texts.indexOf(word.text);
  while (index !== -1 && bigrams[index].source !== word.source) {
    index = texts.indexOf(word.text, index + 1);
  }
  return index === -1 ? 0 : bigrams[index].count;
}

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
  bigramCount: number,
  isExactMatch: boolean,
): WordEstimate {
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
    const group = getWordGroup(table, prefix);
    // A one-digit prefix spans several buckets, so it keeps the table's bound.
    let { maxUsageCount } = this;
    if (prefix.length === WORD_BUCKET_KEY_LENGTH) {
      maxUsageCount = countBucketUsage(getBucket(table, prefix)).max;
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
      indexGroup(context.sources.packs, group),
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
      .map(({ word }) =>
        estimateWord(
          context,
          word,
          findBigramCount(context.bigrams, word),
          true,
        ),
      );
  }
}

function isLikelier(first: Bigram, second: Bigram): boolean {
  return first.count === second.count
    ? first.lastUsedAt >= second.lastUsedAt
    : first.count > second.count;
}

function findNextWord(
  sources: PredictionSources,
  { text, source }: Bigram,
): Word | undefined {
  const { dictionary } = sources;
  const key = { text, source, digitKey: computeUserDigitKey(dictionary, text) };
  return isWordAvailable(sources, key)
    ? findWord(dictionary.words, key)
    : undefined;
}

/** Thousands of words may start a sentence, so this keeps the best `maxCount` instead of sorting all. */
function listNextWords(context: UserContext, maxCount: number): WordEstimate[] {
  const { sources, bigrams } = context;
  const best: { bigram: Bigram; word: Word }[] = [];
  // The latest bigrams come last and win ties.
  for (let index = bigrams.length - 1; index >= 0; index--) {
    const bigram = bigrams[index];
    let rank = best.length;
    while (rank > 0 && isLikelier(bigram, best[rank - 1].bigram)) {
      rank--;
    }
    const word = rank < maxCount && findNextWord(sources, bigram);
    if (word) {
      best.splice(rank, 0, { bigram, word });
      best.splice(maxCount);
    }
  }
  return best.map(({ bigram, word }) =>
    estimateWord(context, word, bigram.count, false),
  );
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
