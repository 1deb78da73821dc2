import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LanguageCode } from '../../../src/core/languages/languageCodes';
import { readCorrections } from '../corrections';
import type { LanguageSources } from '../languageSources';
import { RECIPES } from '../recipes';
import { borrowStatistics } from '../stages/borrowStatistics';
import { countWordPairs } from '../stages/countWordPairs';
import { createTranslator } from '../stages/createTranslator';
import {
  addPairWeight,
  findMinWeight,
  mergeWeights,
  normalizeWeights,
  type PairWeights,
  type Weights,
} from '../weights';
import { foldWord, normalizeText } from '../wordText';
import { readJsonFile } from '../../readJsonFile';
import {
  readPyspellchecker,
  readSubtitleList,
  readWordfreq,
} from './frequencyLists';
import { createSpellChecker, readHeadwords } from './hunspell';
import type { SourceDirectories } from './sourceDirectories';
import { parseSphinxBigrams } from './sphinxModel';
import { readTesseractList } from './tesseract';
import { readTranslatedText } from './translatedText';

function foldFrequencies(frequencies: Weights, code: LanguageCode): Weights {
  return mergeWeights(
    [...frequencies].map(
      ([word, probability]) =>
        [foldWord(normalizeText(word, code), code), probability] as const,
    ),
  );
}

function readWrittenFrequencies(
  directories: SourceDirectories,
  code: LanguageCode,
): Weights {
  const { frequencySource, rareWordList } = RECIPES[code];
  if (typeof frequencySource !== 'string') {
    return new Map();
  }
  const frequencies = readWordfreq(directories, frequencySource);
  if (rareWordList === undefined) {
    return frequencies;
  }
  const cutoff = findMinWeight(frequencies);
  const rareWords = [
    ...normalizeWeights(readPyspellchecker(directories, rareWordList)),
  ].map(
    ([word, probability]) => [word, Math.min(probability, cutoff)] as const,
  );
  return new Map([...rareWords, ...frequencies]);
}

function readTextPairs(
  directories: SourceDirectories,
  code: LanguageCode,
): PairWeights {
  const { sphinxModel, locales } = RECIPES[code];
  if (sphinxModel !== undefined) {
    const path = `usr/share/pocketsphinx/model/${sphinxModel}/${sphinxModel}.lm.bin`;
    return parseSphinxBigrams(readFileSync(join(directories.debian, path)));
  }
  return countWordPairs(
    readTranslatedText(directories.debian, locales).map(message =>
      normalizeText(message, code),
    ),
  );
}

function parseWebPairs(lines: readonly string[]): PairWeights {
  const pairs: PairWeights = new Map();
  for (const line of lines) {
    const [first, second] = line.split(' ');
    if (first && second) {
      addPairWeight(pairs, first, second, 1);
    }
  }
  return pairs;
}

function readOffensiveWords(
  directories: SourceDirectories,
  code: LanguageCode,
): string[] {
  const path = join(directories.npm, 'naughty-words', `${code}.json`);
  return existsSync(path) ? readJsonFile(path) : [];
}

function readOwnSources(
  directories: SourceDirectories,
  code: LanguageCode,
): LanguageSources {
  const recipe = RECIPES[code];
  const { subtitles } = recipe;
  const [words, legacyWords, bigrams] = (
    ['words', 'legacyWords', 'bigrams'] as const
  ).map(listName =>
    normalizeText(
      readTesseractList(directories, recipe.tesseract, listName),
      code,
    ).split('\n'),
  );
  const written = readWrittenFrequencies(directories, code);
  const spoken = subtitles
    ? readSubtitleList(directories, subtitles)
    : new Map();
  return {
    code,
    writtenFrequencies: foldFrequencies(written, code),
    spokenFrequencies: foldFrequencies(normalizeWeights(spoken), code),
    englishFrequencies: readWordfreq(directories, 'en'),
    webWords: [...new Set([...words, ...legacyWords])],
    webPairs: parseWebPairs(bigrams),
    textPairs: readTextPairs(directories, code),
    headwords: new Set(
      recipe.dictionaries.flatMap(name => readHeadwords(directories, name)),
    ),
    capitalizesNouns: recipe.capitalizesNouns,
    offensiveWords: readOffensiveWords(directories, code),
    corrections: readCorrections(code),
    findValidWords: createSpellChecker(directories, recipe.dictionaries),
  };
}

export function readLanguageSources(
  directories: SourceDirectories,
  code: LanguageCode,
): LanguageSources {
  const sources = readOwnSources(directories, code);
  const { frequencySource } = RECIPES[code];
  return typeof frequencySource === 'string'
    ? sources
    : borrowStatistics(
        sources,
        readOwnSources(directories, frequencySource.code),
        createTranslator(frequencySource.rules, sources.headwords),
      );
}
