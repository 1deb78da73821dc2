import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { foldCase } from '../dictionary/userText';
import type { LanguageCode } from '../languages/languageCodes';
import {
  capitalizeWord,
  toLowerCase,
  toUpperCase,
} from '../languages/letterCase';
import type { LanguagePack } from '../packs/languagePack';
import { getWordZipf, readWordText } from '../packs/packWords';

/** Ten times as frequent. */
const EVERYDAY_WORD_ZIPF_MARGIN = 1;

/** Maps each flagged word, in each letter case, to its highest Zipf value in a pack that flags it. */
export type FlaggedZipfs = ReadonlyMap<string, number>;

function listCaseVariants(text: string, languageCode: LanguageCode): string[] {
  const lowerCaseText = toLowerCase(text, languageCode);
  return [
    text,
    lowerCaseText,
    capitalizeWord(lowerCaseText, languageCode),
    toUpperCase(text, languageCode),
  ];
}

/** Listing the case variants once spares converting the case of every candidate. */
export const getFlaggedZipfs = memoizeByIdentity(
  (packs: readonly LanguagePack[]): FlaggedZipfs => {
    const zipfs = new Map<string, number>();
    for (const pack of packs) {
      for (const wordIndex of pack.sections.offensiveWords) {
        const zipf = getWordZipf(pack, wordIndex);
        const text = readWordText(pack, wordIndex);
        for (const variant of listCaseVariants(text, pack.languageCode)) {
          zipfs.set(variant, Math.max(zipf, zipfs.get(variant) ?? 0));
        }
      }
    }
    return zipfs;
  },
);

/** A flag applies in every language, except where the word is far more frequent: French flags "bitte". */
export function isOffensiveWord(
  flaggedZipfs: FlaggedZipfs,
  text: string,
  zipf: number,
): boolean {
  const flaggedZipf = flaggedZipfs.get(text);
  return (
    flaggedZipf !== undefined && zipf < flaggedZipf + EVERYDAY_WORD_ZIPF_MARGIN
  );
}

/** Also tests the parts between marks, because a learned word may have an elision or an enclitic. */
export function containsOffensiveWord(
  packs: readonly LanguagePack[],
  text: string,
): boolean {
  const flaggedZipfs = getFlaggedZipfs(packs);
  return [text, ...text.split(/['-]/)].some(part =>
    flaggedZipfs.has(foldCase(part)),
  );
}
