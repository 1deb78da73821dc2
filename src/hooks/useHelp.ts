import { useCallback } from 'react';
import { loadHelp, type Help } from '../core/help/loadHelp';
import type { FileStorage } from '../core/storage/fileStorage';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useUiLanguage } from './useUiLanguage';

/** Loads the help articles of the interface language. */
export function useHelp(fileStorage: FileStorage): AsyncValue<Help> {
  const uiLanguage = useUiLanguage();
  return useAsyncValue(
    useCallback(
      () => loadHelp(fileStorage, uiLanguage),
      [fileStorage, uiLanguage],
    ),
  );
}
