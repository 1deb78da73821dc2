import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { getLanguage } from '../../src/core/languages/languages';
import { toLowerCase } from '../../src/core/languages/letterCase';

const MAX_PACK_WORD_LENGTH = 30;

const LOANWORD_LETTERS = 'àçéèêñ';

export const JOINING_MARK = /['-]/;

/** Letters that some sources spell out. */
export const LIGATURES = [
  { letter: 'ß', expansion: 'ss' },
  { letter: 'œ', expansion: 'oe' },
];

/** Returns NFC with ASCII apostrophes and, in Romanian, commas instead of cedillas. */
export function normalizeText(text: string, code: LanguageCode): string {
  const decomposed = text.replaceAll('’', "'").normalize('NFD');
  return (
    code === 'ro' ? decomposed.replaceAll('\u0327', '\u0326') : decomposed
  ).normalize('NFC');
}

/** Returns the form under which sources are compared: "Straße" gives "strasse". */
export function foldWord(word: string, code: LanguageCode): string {
  return LIGATURES.reduce(
    (result, { letter, expansion }) => result.replaceAll(letter, expansion),
    toLowerCase(word, code),
  );
}

export function removeAccents(word: string): string {
  return word
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('ı', 'i')
    .replaceAll('ł', 'l');
}

/** Matches a folded word: letters of the language, joined by single marks. */
export function createWordPattern(code: LanguageCode): RegExp {
  const letters = `[${Object.values(getLanguage(code).keyMap)
    .flat()
    .join('')}${LOANWORD_LETTERS}]+`;
  return new RegExp(
    `^(?=.{1,${MAX_PACK_WORD_LENGTH}}$)${letters}(['·-]${letters})*$`,
  );
}
