import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import {
  LANGUAGE_CODES,
  type LanguageCode,
} from '../../src/core/languages/languageCodes';
import { capitalizeWord } from '../../src/core/languages/letterCase';
import translationLanguageCodes from '../../src/core/online/translationLanguageCodes.json';
import { readJsonFile } from '../readJsonFile';

const OUTPUT_DIRECTORY = 'assets/language-names';

/** Translation language codes that CLDR spells differently. */
const CLDR_CODES: Record<string, string> = {
  gom: 'kok',
  iw: 'he',
  jw: 'jv',
  'mni-Mtei': 'mni',
  tl: 'fil',
  'zh-CN': 'zh-Hans',
  'zh-TW': 'zh-Hant',
};

interface CldrNamesFile {
  main: Record<
    string,
    { localeDisplayNames: { languages: Record<string, string> } }
  >;
}

function readCldrNames(
  sourceDirectory: string,
  locale: LanguageCode,
): Record<string, string> {
  const path = join(sourceDirectory, 'main', locale, 'languages.json');
  return readJsonFile<CldrNamesFile>(path).main[locale].localeDisplayNames
    .languages;
}

function buildLanguageNames(sourceDirectory: string): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  copyFileSync(
    join(sourceDirectory, 'LICENSE'),
    join(OUTPUT_DIRECTORY, 'LICENSE.txt'),
  );
  const englishNames = readCldrNames(sourceDirectory, 'en');
  for (const locale of LANGUAGE_CODES) {
    const cldrNames = {
      ...englishNames,
      ...readCldrNames(sourceDirectory, locale),
    };
    const names = translationLanguageCodes.map(code => [
      code,
      capitalizeWord(cldrNames[CLDR_CODES[code] ?? code], locale),
    ]);
    writeFileSync(
      join(OUTPUT_DIRECTORY, `${locale}.json`),
      JSON.stringify(Object.fromEntries(names)),
    );
  }
}

const { values: options } = parseArgs({
  options: { 'cldr-localenames': { type: 'string' } },
});
if (!options['cldr-localenames']) {
  throw new Error(
    '--cldr-localenames must name the directory of the cldr-localenames-full package',
  );
}
buildLanguageNames(options['cldr-localenames']);
