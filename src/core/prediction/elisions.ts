import { memoizeByIdentity } from '../common/memoizeByIdentity';
import {
  computeDigitKey,
  PUNCTUATION_DIGIT,
  toLetterKey,
} from '../languages/digitKey';
import { getLanguage } from '../languages/languages';
import type { LanguagePack } from '../packs/languagePack';
import {
  createDerivedMatch,
  estimateAffixedZipf,
  isOffensiveStem,
  restrictToPack,
} from './derivedMatch';
import type { PredictionSources } from './predictionSources';
import type { Match } from './ranking';
import { findExactMatches, findStoredMatches } from './storedMatches';

const VOWEL_SOUND_PATTERN = /^[aeiouyhàâäæèéêëìíîïòóôöœùúûü]/i;

/** The elisions of one language that share their keys, such as l' and j'. */
interface ElisionGroup {
  texts: string[];
  digitKey: string;
  letterKey: string;
  pack: LanguagePack;
}

function groupElisions(pack: LanguagePack): ElisionGroup[] {
  const { elisions } = getLanguage(pack.languageCode);
  const digitKeys = new Set(elisions.map(text => computeDigitKey(text)));
  return [...digitKeys].map(digitKey => ({
    texts: elisions.filter(text => computeDigitKey(text) === digitKey),
    digitKey,
    letterKey: toLetterKey(digitKey),
    pack,
  }));
}

const listElisionGroups = memoizeByIdentity((packs: readonly LanguagePack[]) =>
  packs.flatMap(groupElisions),
);

function combineWithWords(
  sources: PredictionSources,
  { texts, pack }: ElisionGroup,
  words: readonly Match[],
): Match[] {
  return words
    .filter(
      word => word.source !== 'alias' && VOWEL_SOUND_PATTERN.test(word.text),
    )
    .flatMap(word =>
      texts.map((text, index) =>
        createDerivedMatch(sources, {
          text: text + word.text,
          source: pack.languageCode,
          isExactMatch: word.isExactMatch,
          zipf: estimateAffixedZipf(word, index),
          isOffensive: isOffensiveStem(sources, word),
        }),
      ),
    );
}

/** `typedKey` is 'digitKey' for an elision typed with key 1, and 'letterKey' for one without. */
function findElidedMatches(
  sources: PredictionSources,
  digits: string,
  typedKey: 'digitKey' | 'letterKey',
  findWords: (sources: PredictionSources, digits: string) => Match[],
): Match[] {
  return listElisionGroups(sources.packs)
    .filter(
      group => digits.startsWith(group[typedKey]) && digits !== group[typedKey],
    )
    .flatMap(group => {
      const wordDigits = digits.slice(group[typedKey].length);
      const words = findWords(restrictToPack(sources, group.pack), wordDigits);
      return combineWithWords(sources, group, words);
    });
}

/** Combines an elision typed with key 1 and every word that matches the remaining digits. */
export function findTypedElisions(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return digits.includes(PUNCTUATION_DIGIT)
    ? findElidedMatches(sources, digits, 'digitKey', findStoredMatches)
    : [];
}

/** Combines an elision typed without key 1 and the exact matches of the remaining digits. */
export function findImpliedElisions(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return findElidedMatches(sources, digits, 'letterKey', findExactMatches);
}
