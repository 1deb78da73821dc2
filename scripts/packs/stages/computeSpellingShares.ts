import { capitalizeWord } from '../../../src/core/languages/letterCase';
import type { LanguageSources } from '../languageSources';
import {
  mergeWeights,
  normalizeWeights,
  selectWords,
  type Weights,
} from '../weights';

/** Added to the count of each base spelling. */
const BASE_SPELLING_PRIOR_COUNT = 2;
const MIN_NOUN_SHARE = 0.3;
const MIN_NAME_SHARE = 0.55;
/** Menus and buttons on the web capitalise many ordinary words. */
const MIN_OTHER_SHARE = 0.88;

/** Returns the share of each base spelling of one word, and of common others: "Essen" beside "essen". */
export function computeSpellingShares(
  baseSpellings: readonly string[],
  attestedCounts: Weights,
  { code, headwords, capitalizesNouns }: LanguageSources,
): Weights {
  function getMinShare(spelling: string): number {
    if (baseSpellings.includes(spelling)) {
      return 0;
    }
    const isNoun =
      capitalizesNouns &&
      baseSpellings.some(base => capitalizeWord(base, code) === spelling);
    if (isNoun) {
      return MIN_NOUN_SHARE;
    }
    return headwords.has(spelling) ? MIN_NAME_SHARE : MIN_OTHER_SHARE;
  }

  const priorCounts = baseSpellings.map(
    spelling => [spelling, BASE_SPELLING_PRIOR_COUNT] as const,
  );
  const shares = normalizeWeights(mergeWeights(priorCounts, attestedCounts));
  return normalizeWeights(
    selectWords(shares, (spelling, share) => share >= getMinShare(spelling)),
  );
}
