import { concatLists } from '../common/concatLists';
import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { Bucket, Group } from '../dictionary/groupedTable';
import {
  getWordGroup,
  WORD_GROUP_KEY_LENGTH,
  type Word,
} from '../dictionary/wordTable';
import type { LanguagePack } from '../packs/languagePack';
import { containsMark, hasMarksAt, type DigitQuery } from './digitQuery';
import type { PredictionSources } from './predictionSources';
import { CANDIDATE_COUNT } from './ranking';
import { selectTopWords } from './selectTopWords';
import {
  indexGroup,
  listPrefixBuckets,
  listWordTables,
  type IndexedWord,
} from './wordTableIndex';

const getBucketCache = memoizeByIdentity((packs: readonly LanguagePack[]) => {
  const listTopGroupWords = memoizeByIdentity((group: Group<Word>) =>
    selectTopWords(indexGroup(packs, group), CANDIDATE_COUNT),
  );
  return {
    listTopWords: memoizeByIdentity((bucket: Bucket<Word>) =>
      selectTopWords(
        concatLists(Object.values(bucket).map(listTopGroupWords)),
        CANDIDATE_COUNT,
      ),
    ),
    listMarkedWords: memoizeByIdentity((bucket: Bucket<Word>) =>
      indexGroup(
        packs,
        concatLists(Object.values(bucket)).filter(word =>
          containsMark(word.digitKey),
        ),
      ),
    ),
  };
});

function filterByLanguage(
  entries: IndexedWord[],
  { language }: DigitQuery,
): IndexedWord[] {
  return language === null
    ? entries
    : entries.filter(
        ({ word }) => word.source === language || word.source === 'personal',
      );
}

/** Returns the added words, learned words and alias triggers in the group of the query's letter key. */
export function listGroupWords(
  { packs, dictionary }: PredictionSources,
  query: DigitQuery,
): IndexedWord[] {
  const groups = listWordTables(dictionary).map(table =>
    indexGroup(packs, getWordGroup(table, query.letterKey)),
  );
  return filterByLanguage(concatLists(groups), query);
}

/** Returns the best or the marked words of a prefix that spans several groups. */
function listBucketWords(
  { packs, dictionary }: PredictionSources,
  query: DigitQuery,
): IndexedWord[] {
  const { listMarkedWords, listTopWords } = getBucketCache(packs);
  const buckets = listWordTables(dictionary).flatMap(table =>
    listPrefixBuckets(table, query.letterKey),
  );
  const wordLists = buckets.map(
    query.hasMarks ? listMarkedWords : listTopWords,
  );
  return filterByLanguage(concatLists(wordLists), query);
}

/** Returns, unordered, at least the best `count` longer words. `groupWords` is the result of `listGroupWords`. */
export function listLongerWords(
  sources: PredictionSources,
  query: DigitQuery,
  groupWords: readonly IndexedWord[],
  count: number,
): readonly IndexedWord[] {
  const { digits, letterKey, hasMarks } = query;
  const prefixWords =
    letterKey.length < WORD_GROUP_KEY_LENGTH
      ? listBucketWords(sources, query)
      : groupWords.filter(entry => entry.letterKey.startsWith(letterKey));
  const longerWords = prefixWords.filter(
    entry =>
      entry.letterKey.length > letterKey.length &&
      (!hasMarks || hasMarksAt(entry.word.digitKey, digits)),
  );
  return selectTopWords(longerWords, count);
}
