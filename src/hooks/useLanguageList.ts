import { useMemo } from 'react';
import {
  LANGUAGE_CODES,
  type LanguageCode,
} from '../core/languages/languageCodes';
import { getLanguage } from '../core/languages/languages';
import type { FileStorage } from '../core/storage/fileStorage';
import { useLanguageNames } from './useLanguageNames';

export interface LanguageListItem {
  code: LanguageCode;
  /** The endonym. */
  name: string;
  /** The name in the interface language, unless it equals `name`. */
  translatedName?: string;
}

/** Returns every language, sorted by `name`. */
export function useLanguageList(fileStorage: FileStorage): LanguageListItem[] {
  const translatedNames = useLanguageNames(fileStorage);
  return useMemo(
    () =>
      LANGUAGE_CODES.map(code => {
        const { name } = getLanguage(code);
        const translatedName = translatedNames[code];
        return {
          code,
          name,
          translatedName: translatedName === name ? undefined : translatedName,
        };
      }).sort((first, second) => first.name.localeCompare(second.name)),
    [translatedNames],
  );
}
