import { createTextSearch } from '../dictionary/textSearch';
import translationLanguageCodes from './translationLanguageCodes.json';

export interface TargetLanguage {
  code: string;
  /** In the interface language. */
  name: string;
}

/** Omits a language that has no entry in `names`. */
export function listTargetLanguages(
  names: Readonly<Partial<Record<string, string>>>,
): TargetLanguage[] {
  return translationLanguageCodes.flatMap(code => {
    const name = names[code];
    return name === undefined ? [] : [{ code, name }];
  });
}

export const searchTargetLanguages = createTextSearch<TargetLanguage>(
  language => language.name,
);
