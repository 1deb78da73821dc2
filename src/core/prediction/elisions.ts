import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { computeDigitKey, toLetterKey } from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';
import type { LanguagePack } from '../packs/languagePack';
import { createDerivedMatch, estimateAffixedZipf } from './derivedMatch';
import type { PredictionSources } from './predictionSources';
import type { Match } from './ranking';
import { findExactMatches, findStoredMatches } from './storedMatches';

const VOWEL_SOUND_PATTERN = /^[aeiouyhàâäæèéêëìíîïòóôöœùúûü]/i;

/** The elisions of one language that share their keys, such as l' and j'. */
interface ElisionGroup {
  texts: string[];
  digitKey: string;
  letterKey: string;
  language: LanguageCode;
}

function groupElisions({ languageCode }: LanguagePack): ElisionGroup[] {
  const { elisions } = getLanguage(languageCode);
  const digitKeys = new Set(elisions.map(text => computeDigitKey(text)));
  return [...digitKeys].map(digitKey => ({
    texts: elisions.filter(text => computeDigitKey(text) === digitKey),
    digitKey,
    letterKey: toLetterKey(digitKey),
    language: languageCode,
  }));
}

const listElisionGroups = memoizeByIdentity((packs: readonly LanguagePack[]) =>
  packs.flatMap(groupElisions),
);

function combineWithWords(
  sources: PredictionSources,
  { texts, language }: ElisionGroup,
  words: readonly Match[],
): Match[] {
  return words
    .filter(word => VOWEL_SOUND_PATTERN.test(word.text))
    .flatMap(word =>
      texts.map((text, index) =>
        createDerivedMatch(sources, {
          text: text + word.text,
          source: language,
          isExactMatch: word.isExactMatch,
          zipf: estimateAffixedZipf(word, index),
          isOffensive: word.isOffensive,
        }),
      ),
    );
}

/** `typedKey` is 'digitKey' for an elision typed with key 1, and 'letterKey' for one without. */
function findElidedMatches(
  sources: PredictionSources,
  digits: string,
  typedKey: 'digitKey' | 'letterKey',
  findWords: typeof findExactMatches,
): Match[] {
  return listElisionGroups(sources.packs)
    .filter(
      group => digits.startsWith(group[typedKey]) && digits !== group[typedKey],
    )
    .flatMap(group => {
      const wordDigits = digits.slice(group[typedKey].length);
      const words = findWords(sources, wordDigits, group.language);
      return combineWithWords(sources, group, words);
    });
}

/** Combines an elision typed with key 1 and every word that matches the remaining digits. */
export function findTypedElisions(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return findElidedMatches(sources, digits, 'digitKey', findStoredMatches);
}

/** Combines an elision typed without key 1 and the exact matches of the remaining digits. */
export function findImpliedElisions(
  sources: PredictionSources,
  digits: string,
): Match[] {
  return findElidedMatches(sources, digits, 'letterKey', findExactMatches);
}
