import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';
import { readCorrections } from './corrections';
import { foldWord } from './wordText';

test.each(LANGUAGE_CODES)(
  'the %s corrections remove no word that they also keep',
  code => {
    const { spellings, frequencies, removed } = readCorrections(code);

    const keptWords = [spellings, ...Object.values(frequencies)]
      .flat()
      .map(word => foldWord(word, code));

    expect(
      removed.filter(word => keptWords.includes(foldWord(word, code))),
    ).toEqual([]);
  },
);
