import { join } from 'node:path';
import type {
  KeywordEntry,
  KeywordFile,
} from '../../src/core/emoji/emojiFiles';
import { toSearchTerms } from '../../src/core/common/searchTerms';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { readJsonFile } from '../readJsonFile';

export interface CldrDirectories {
  annotations: string;
  derivedAnnotations: string;
}

/** `tts` holds the name, and `default` the keywords. */
type Annotations = Record<
  string,
  { tts?: string[]; default?: string[] } | undefined
>;

/** CLDR keys omit the emoji presentation selector. */
const PRESENTATION_SELECTOR = '\uFE0F';

function readAnnotationFile(
  directory: string,
  kind: 'annotations' | 'annotationsDerived',
  languageCode: LanguageCode,
): Annotations {
  const path = join(directory, kind, languageCode, 'annotations.json');
  return readJsonFile<Record<string, { annotations: Annotations }>>(path)[kind]
    .annotations;
}

export function readAnnotations(
  directories: CldrDirectories,
  languageCode: LanguageCode,
): Annotations {
  return {
    ...readAnnotationFile(
      directories.derivedAnnotations,
      'annotationsDerived',
      languageCode,
    ),
    ...readAnnotationFile(directories.annotations, 'annotations', languageCode),
  };
}

function createKeywordEntry(name: string, keywords: string[]): KeywordEntry {
  const nameTerms = toSearchTerms(name);
  const keywordTerms = new Set(toSearchTerms(keywords.join(' ')).split(' '));
  nameTerms.split(' ').forEach(term => keywordTerms.delete(term));
  return [name, nameTerms, [...keywordTerms].join(' ')];
}

/** An emoji that `annotations` does not name yet takes its English name. */
export function createKeywordFile(
  characters: string[],
  annotations: Annotations,
  englishAnnotations: Annotations,
): KeywordFile {
  return characters.map(character => {
    const key = character.replaceAll(PRESENTATION_SELECTOR, '');
    const name =
      annotations[key]?.tts?.[0] ?? englishAnnotations[key]?.tts?.[0];
    if (name === undefined) {
      throw new Error(
        `CLDR has no name for emoji ${character}; use a CLDR release as new as emojibase-data`,
      );
    }
    return createKeywordEntry(name, annotations[key]?.default ?? []);
  });
}
