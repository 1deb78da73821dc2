import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { computeDigitKey, toLetterKey } from '../languages/digitKey';
import { getLanguage } from '../languages/languages';
import type { LanguagePack } from '../packs/languagePack';
import { createDerivedMatch } from './derivedMatch';
import type { PredictionSources } from './predictionSources';
import type { Match } from './ranking';
import { findStoredMatches } from './storedMatches';

/** Packs list the frequent combinations, so any other is much rarer than its word. */
const ELISION_ZIPF_PENALTY = 2;

/** Keeps elisions on the same keys, such as l' and j', in the language's order. */
const ELISION_ORDER_ZIPF_STEP = 0.02;

/** Stands in for the frequency of a word that only the user dictionary has. */
const MIN_WORD_ZIPF = 2.5;

const VOWEL_SOUND_PATTERN = /^[aeiouyhàâäæèéêëìíîïòóôöœùúûü]/i;

interface Elision {
  text: string;
  digitKey: string;
  letterKey: string;
  zipfPenalty: number;
  /** Only the pack of the elision's language. */
  packs: readonly [LanguagePack];
}

const listElisions = memoizeByIdentity(
  (enabledPacks: readonly LanguagePack[]): Elision[] =>
    enabledPacks.flatMap(pack => {
      const packs = [pack] as const;
      return getLanguage(pack.languageCode).elisions.map((text, index) => {
        const digitKey = computeDigitKey(text);
        const letterKey = toLetterKey(digitKey);
        const zipfPenalty =
          ELISION_ZIPF_PENALTY + index * ELISION_ORDER_ZIPF_STEP;
        return { text, digitKey, letterKey, zipfPenalty, packs };
      });
    }),
);

function combineWithWords(
  sources: PredictionSources,
  elision: Elision,
  wordDigits: string,
): Match[] {
  const { packs } = elision;
  return findStoredMatches({ ...sources, packs }, wordDigits)
    .filter(
      word => word.source !== 'alias' && VOWEL_SOUND_PATTERN.test(word.text),
    )
    .map(word =>
      createDerivedMatch(sources, {
        text: elision.text + word.text,
        source: packs[0].languageCode,
        digitKey: elision.digitKey + word.digitKey,
        isExactMatch: word.isExactMatch,
        zipf: Math.max(word.zipf, MIN_WORD_ZIPF) - elision.zipfPenalty,
        isOffensive: word.isOffensive,
      }),
    );
}

/**
 * Combines each elision that `digits` starts with and the words that match the
 * rest. `typedKey` selects whether the apostrophe was typed or left out.
 */
export function findElidedMatches(
  sources: PredictionSources,
  digits: string,
  typedKey: 'digitKey' | 'letterKey',
): Match[] {
  return listElisions(sources.packs).flatMap(elision => {
    const prefix = elision[typedKey];
    return digits.length > prefix.length && digits.startsWith(prefix)
      ? combineWithWords(sources, elision, digits.slice(prefix.length))
      : [];
  });
}
