import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadHelp, type Help } from '../core/help/loadHelp';
import { isLanguageCode } from '../core/languages/languageCodes';
import type { FileStorage } from '../core/storage/fileStorage';

export type HelpState =
  | { status: 'loading' }
  | { status: 'loaded'; help: Help }
  | { status: 'failed'; retry: () => void };

/** Loads the help articles of the interface language. */
export function useHelp(fileStorage: FileStorage): HelpState {
  const { language } = useTranslation().i18n;
  const languageCode = isLanguageCode(language) ? language : 'en';
  const [state, setState] = useState<HelpState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => setRetryCount(retryCount + 1);
    loadHelp(fileStorage, languageCode).then(
      help => isCurrent && setState({ status: 'loaded', help }),
      () => isCurrent && setState({ status: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, languageCode, retryCount]);

  return state;
}
