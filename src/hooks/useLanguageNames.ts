import { useCallback } from 'react';
import type { FileStorage } from '../core/storage/fileStorage';
import { useAsyncValue } from './useAsyncValue';
import { useUiLanguage } from './useUiLanguage';

/** Maps each translation language code, which includes each `LanguageCode`, to a name. */
export type LanguageNames = Readonly<Partial<Record<string, string>>>;

const NO_NAMES: LanguageNames = {};

/** Returns language names in the interface language, or none while they load. */
export function useLanguageNames(fileStorage: FileStorage): LanguageNames {
  const uiLanguage = useUiLanguage();
  const loadNames = useCallback(
    async (): Promise<LanguageNames> =>
      JSON.parse(
        await fileStorage.readAssetText(`language-names/${uiLanguage}.json`),
      ),
    [fileStorage, uiLanguage],
  );
  const names = useAsyncValue(loadNames);
  return names.status === 'loaded' ? names.value : NO_NAMES;
}
