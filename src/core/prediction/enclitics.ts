import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { computeDigitKey, PUNCTUATION_DIGIT } from '../languages/digitKey';
import { getLanguage } from '../languages/languages';
import type { LanguagePack } from '../packs/languagePack';
import { createDerivedMatch, estimateAffixedZipf } from './derivedMatch';
import type { PredictionSources } from './predictionSources';
import type { Match } from './ranking';
import { findExactMatches } from './storedMatches';

/** One letter before a mark is an elision or an abbreviation. */
const MIN_STEM_LENGTH = 2;
const STEMS_PER_KEY = 3;

const listEnclitics = memoizeByIdentity((pack: LanguagePack) =>
  getLanguage(pack.languageCode).enclitics.map(text => ({
    text,
    digitKey: computeDigitKey(text),
  })),
);

function splitAtMark(
  sources: PredictionSources,
  pack: LanguagePack,
  digits: string,
  markIndex: number,
): Match[] {
  const endingDigits = digits.slice(markIndex);
  const enclitics = listEnclitics(pack).filter(({ digitKey }) =>
    digitKey.startsWith(endingDigits),
  );
  if (enclitics.length === 0) {
    return [];
  }
  return findExactMatches(
    sources,
    digits.slice(0, markIndex),
    pack.languageCode,
  )
    .filter(stem => !stem.text.includes("'"))
    .slice(0, STEMS_PER_KEY)
    .flatMap(stem =>
      enclitics.map((enclitic, index) =>
        createDerivedMatch(sources, {
          text: stem.text + enclitic.text,
          source: pack.languageCode,
          isExactMatch: enclitic.digitKey === endingDigits,
          zipf: estimateAffixedZipf(stem, index),
          isOffensive: stem.isOffensive,
        }),
      ),
    );
}

/** Combines a word and an enclitic, once key 1 and a letter of the enclitic are typed. */
export function findEncliticMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  const matches: Match[] = [];
  for (let index = MIN_STEM_LENGTH; index < digits.length - 1; index++) {
    if (digits[index] === PUNCTUATION_DIGIT) {
      matches.push(
        ...sources.packs.flatMap(pack =>
          splitAtMark(sources, pack, digits, index),
        ),
      );
    }
  }
  return matches;
}
