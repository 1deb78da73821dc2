import type { LanguageCode } from '../../src/core/languages/languageCodes';
import dutchToFrisian from './dutchToFrisian.json';
import type { SubtitleList } from './sources/frequencyLists';
import type { TranslationRules } from './stages/createTranslator';

/** The names of one language in the source packages, and the size of its pack. */
export interface Recipe {
  /** The wordfreq list, or a related language whose statistics are translated. */
  frequencySource: string | { code: LanguageCode; rules: TranslationRules };
  /** The npm packages `dictionary-*`. A word is valid if any of them accepts it. */
  dictionaries: string[];
  tesseract: string;
  subtitles?: SubtitleList;
  /** A pyspellchecker list that continues a short wordfreq list. */
  rareWordList?: string;
  /** The directory of the PocketSphinx language model. */
  sphinxModel?: string;
  /** The locale names in the paths of translated text. */
  locales: string[];
  capitalizesNouns: boolean;
  /** Also scales the number of candidates that get a spell check. Often fewer words pass it. */
  maxWordCount: number;
  maxBigramCount: number;
  /** An SPDX identifier. */
  license: string;
}

function createRecipe(
  code: string,
  overrides: Partial<Recipe> & Pick<Recipe, 'tesseract' | 'maxWordCount'>,
): Recipe {
  return {
    frequencySource: code,
    dictionaries: [code],
    locales: [code],
    capitalizesNouns: false,
    maxBigramCount: 90_000,
    license: 'CC-BY-SA-4.0',
    ...overrides,
  };
}

export const RECIPES: Record<LanguageCode, Recipe> = {
  ca: createRecipe('ca', {
    tesseract: 'cat',
    subtitles: { source: 'mostCommonWords', name: 'catalan' },
    maxWordCount: 170_000,
    maxBigramCount: 135_000,
  }),
  cs: createRecipe('cs', {
    tesseract: 'ces',
    subtitles: { source: 'mostCommonWords', name: 'czech' },
    maxWordCount: 335_000,
  }),
  da: createRecipe('da', {
    tesseract: 'dan',
    subtitles: { source: 'mostCommonWords', name: 'danish' },
    maxWordCount: 250_000,
  }),
  de: createRecipe('de', {
    tesseract: 'deu',
    subtitles: { source: 'mostCommonWords', name: 'german' },
    capitalizesNouns: true,
    maxWordCount: 280_000,
  }),
  en: createRecipe('en', {
    dictionaries: ['en', 'en-gb'],
    tesseract: 'eng',
    subtitles: { source: 'subtlex' },
    sphinxModel: 'en-us',
    locales: [],
    maxWordCount: 110_000,
    maxBigramCount: 200_000,
  }),
  es: createRecipe('es', {
    tesseract: 'spa',
    subtitles: { source: 'mostCommonWords', name: 'spanish' },
    locales: ['es', 'es-ES'],
    maxWordCount: 220_000,
    maxBigramCount: 135_000,
  }),
  fr: createRecipe('fr', {
    tesseract: 'fra',
    subtitles: { source: 'pyspellchecker', name: 'fr' },
    maxWordCount: 200_000,
    maxBigramCount: 135_000,
  }),
  fy: createRecipe('fy', {
    frequencySource: { code: 'nl', rules: dutchToFrisian },
    tesseract: 'fry',
    locales: ['fy', 'fy-NL'],
    maxWordCount: 240_000,
    maxBigramCount: 70_000,
    license: 'GPL-3.0-only',
  }),
  it: createRecipe('it', {
    tesseract: 'ita',
    subtitles: { source: 'mostCommonWords', name: 'italian' },
    maxWordCount: 190_000,
  }),
  lt: createRecipe('lt', {
    tesseract: 'lit',
    subtitles: { source: 'mostCommonWords', name: 'lithuanian' },
    maxWordCount: 440_000,
  }),
  lv: createRecipe('lv', {
    tesseract: 'lav',
    rareWordList: 'lv',
    subtitles: { source: 'mostCommonWords', name: 'latvian' },
    maxWordCount: 600_000,
    maxBigramCount: 110_000,
  }),
  nl: createRecipe('nl', {
    tesseract: 'nld',
    subtitles: { source: 'mostCommonWords', name: 'dutch' },
    maxWordCount: 150_000,
  }),
  no: createRecipe('nb', {
    tesseract: 'nor',
    subtitles: { source: 'mostCommonWords', name: 'norwegian' },
    locales: ['nb', 'nb_NO', 'nb-NO'],
    maxWordCount: 230_000,
  }),
  pl: createRecipe('pl', {
    tesseract: 'pol',
    subtitles: { source: 'mostCommonWords', name: 'polish' },
    maxWordCount: 340_000,
  }),
  pt: createRecipe('pt', {
    dictionaries: ['pt', 'pt-pt'],
    tesseract: 'por',
    subtitles: { source: 'mostCommonWords', name: 'portuguese' },
    locales: ['pt', 'pt_BR', 'pt-BR'],
    maxWordCount: 180_000,
  }),
  ro: createRecipe('ro', {
    tesseract: 'ron',
    subtitles: { source: 'mostCommonWords', name: 'romanian' },
    maxWordCount: 280_000,
  }),
  sk: createRecipe('sk', {
    tesseract: 'slk',
    subtitles: { source: 'mostCommonWords', name: 'slovak' },
    maxWordCount: 450_000,
  }),
  sl: createRecipe('sl', {
    tesseract: 'slv',
    subtitles: { source: 'mostCommonWords', name: 'slovenian' },
    maxWordCount: 480_000,
  }),
  sv: createRecipe('sv', {
    tesseract: 'swe',
    subtitles: { source: 'mostCommonWords', name: 'swedish' },
    locales: ['sv', 'sv-SE'],
    maxWordCount: 210_000,
  }),
  tr: createRecipe('tr', {
    tesseract: 'tur',
    subtitles: { source: 'mostCommonWords', name: 'turkish' },
    maxWordCount: 330_000,
  }),
};
