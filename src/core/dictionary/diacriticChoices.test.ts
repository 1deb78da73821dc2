import { getCharacterDigit, LETTER_DIGITS } from '../languages/digitKey';
import { LANGUAGE_CODES } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';
import {
  appendCustomCharacters,
  listDiacriticChoices,
} from './diacriticChoices';
import type { DiacriticMap } from './diacritics';

const DIACRITIC_MAP: DiacriticMap = {
  languageCode: 'en',
  digit: '3',
  characters: ['é'],
};

test.each(LETTER_DIGITS)(
  'every choice for key %s belongs to that key',
  digit => {
    const digits = listDiacriticChoices('en', digit).map(letter =>
      getCharacterDigit(letter),
    );

    expect(new Set(digits)).toEqual(new Set([digit]));
  },
);

test.each(LETTER_DIGITS)(
  'key %s can get the letters of every other language',
  digit => {
    const availableLetters = [
      ...getLanguage('en').keyMap[digit],
      ...listDiacriticChoices('en', digit),
    ];
    const letters = LANGUAGE_CODES.flatMap(
      code => getLanguage(code).keyMap[digit],
    );

    expect(
      letters.filter(letter => !availableLetters.includes(letter)),
    ).toEqual([]);
  },
);

test('a letter that the language has is not a choice', () => {
  expect(listDiacriticChoices('fr', '3')).not.toContain('é');
});

test.each([
  ['splits text into characters', '€ ę', ['é', '€', 'ę']],
  ['converts to lower case', 'Ę', ['é', 'ę']],
  ['drops a decomposed duplicate', 'e\u0301', ['é']],
  ['keeps a combining mark with its letter', 'f\u0301', ['é', 'f\u0301']],
])('appending %s', (_, text, expectedCharacters) => {
  expect(appendCustomCharacters(DIACRITIC_MAP, text)).toEqual({
    isValid: true,
    value: expectedCharacters,
  });
});

test('appending past the limit is refused', () => {
  expect(appendCustomCharacters(DIACRITIC_MAP, 'abcdefghijklmnopqrst')).toEqual(
    {
      isValid: false,
      errorCode: 'tooManyCharacters',
    },
  );
});
