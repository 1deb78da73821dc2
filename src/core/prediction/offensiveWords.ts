import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { foldCase } from '../dictionary/userText';
import {
  capitalizeWord,
  toLowerCase,
  toUpperCase,
} from '../languages/letterCase';
import type { LanguagePack } from '../packs/languagePack';
import { readWordText } from '../packs/packWords';

/** Listing the case variants once spares converting the case of every candidate. */
const listOffensiveTexts = memoizeByIdentity((pack: LanguagePack) =>
  Array.from(pack.sections.offensiveWords).flatMap(wordIndex => {
    const { languageCode } = pack;
    const text = readWordText(pack, wordIndex);
    const lowerCaseText = toLowerCase(text, languageCode);
    return [
      text,
      lowerCaseText,
      capitalizeWord(lowerCaseText, languageCode),
      toUpperCase(text, languageCode),
    ];
  }),
);

/** Returns the words that any of `packs` flags, also in lower case, capitalised and in upper case. */
export const getOffensiveTexts = memoizeByIdentity(
  (packs: readonly LanguagePack[]): ReadonlySet<string> =>
    new Set(packs.flatMap(listOffensiveTexts)),
);

/** Also tests the parts between marks, because a learned word may have an elision or an enclitic. */
export function containsOffensiveWord(
  packs: readonly LanguagePack[],
  text: string,
): boolean {
  const offensiveTexts = getOffensiveTexts(packs);
  return [text, ...text.split(/['-]/)].some(part =>
    offensiveTexts.has(foldCase(part)),
  );
}
