import { memoizeByIdentity } from '../common/memoizeByIdentity';
import {
  computeDigitKey,
  PUNCTUATION_DIGIT,
  toLetterKey,
} from '../languages/digitKey';
import { getLanguage } from '../languages/languages';
import type { LanguagePack } from '../packs/languagePack';
import { createDerivedMatch } from './derivedMatch';
import type { PredictionSources } from './predictionSources';
import type { Match } from './ranking';
import { findExactMatches, findStoredMatches } from './storedMatches';

/** Packs list the frequent combinations, so any other is much rarer than its word. */
const ELISION_ZIPF_PENALTY = 2;

/** Keeps elisions on the same keys, such as l' and j', in the language's order. */
const ELISION_ORDER_ZIPF_STEP = 0.02;

/** Stands in for the frequency of a word that only the user dictionary has. */
const MIN_WORD_ZIPF = 2.5;

const VOWEL_SOUND_PATTERN = /^[aeiouyhàâäæèéêëìíîïòóôöœùúûü]/i;

/** The elisions of one language that share their keys, such as l' and j'. */
interface ElisionGroup {
  texts: string[];
  digitKey: string;
  letterKey: string;
  /** Only the pack of that language. */
  packs: readonly [LanguagePack];
}

function groupElisions(pack: LanguagePack): ElisionGroup[] {
  const packs = [pack] as const;
  const { elisions } = getLanguage(pack.languageCode);
  const digitKeys = new Set(elisions.map(text => computeDigitKey(text)));
  return [...digitKeys].map(digitKey => ({
    texts: elisions.filter(text => computeDigitKey(text) === digitKey),
    digitKey,
    letterKey: toLetterKey(digitKey),
    packs,
  }));
}

const listElisionGroups = memoizeByIdentity((packs: readonly LanguagePack[]) =>
  packs.flatMap(groupElisions),
);

function combineWithWords(
  sources: PredictionSources,
  { texts, digitKey, packs }: ElisionGroup,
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
          source: packs[0].languageCode,
          digitKey: digitKey + word.digitKey,
          isExactMatch: word.isExactMatch,
          zipf:
            Math.max(word.zipf, MIN_WORD_ZIPF) -
            ELISION_ZIPF_PENALTY -
            index * ELISION_ORDER_ZIPF_STEP,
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
  findWords: (sources: PredictionSources, digits: string) => Match[],
): Match[] {
  return listElisionGroups(sources.packs)
    .filter(
      group => digits.startsWith(group[typedKey]) && digits !== group[typedKey],
    )
    .flatMap(group => {
      const wordDigits = digits.slice(group[typedKey].length);
      const words = findWords({ ...sources, packs: group.packs }, wordDigits);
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
