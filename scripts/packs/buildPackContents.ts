import type { PackContents } from '../../src/core/packs/packContents';
import type { LanguageSources } from './languageSources';
import type { Recipe } from './recipes';
import { buildBigrams } from './stages/buildBigrams';
import { buildVocabulary } from './stages/buildVocabulary';
import { createOffensiveWordMatcher } from './stages/createOffensiveWordMatcher';
import { toZipf } from './weights';

/** Raise this when a release changes the packs, so that installed copies are offered an update. */
const PACK_VERSION = 1;

/** The frequencies of rare words are imprecise, and fewer distinct values compress better. */
const RARE_WORD_ZIPF = 3;
const RARE_WORD_ZIPF_STEP = 0.25;

function toStoredZipf(probability: number): number {
  const zipf = Math.max(0, toZipf(probability));
  return zipf < RARE_WORD_ZIPF
    ? Math.round(zipf / RARE_WORD_ZIPF_STEP) * RARE_WORD_ZIPF_STEP
    : zipf;
}

export function buildPackContents(
  sources: LanguageSources,
  {
    maxWordCount,
    maxBigramCount,
  }: Pick<Recipe, 'maxWordCount' | 'maxBigramCount'>,
): PackContents {
  const vocabulary = buildVocabulary(sources, maxWordCount);
  const isOffensive = createOffensiveWordMatcher(sources);
  return {
    languageCode: sources.code,
    packVersion: PACK_VERSION,
    words: [...vocabulary].map(([text, probability]) => ({
      text,
      zipf: toStoredZipf(probability),
      isOffensive: isOffensive(text),
    })),
    bigrams: buildBigrams(sources, vocabulary, maxBigramCount),
  };
}
