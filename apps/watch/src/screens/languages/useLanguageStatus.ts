import { useTranslation } from 'react-i18next';
import { useWatchSelector } from '../../store/hooks';
import type { InstalledLanguage } from '../../store/languagesSlice';
import { selectEnabledLanguageCodes } from '../../store/selectors';
import { usePackProblem } from './packProblems';

/** Returns the line under a language's name: its problem, its priority or "Off". */
export function useLanguageStatus(language: InstalledLanguage): string {
  const { t } = useTranslation();
  const problem = usePackProblem(language);
  const priority =
    useWatchSelector(selectEnabledLanguageCodes).indexOf(language.code) + 1;
  if (problem) {
    return t(`settings.languages.${problem}`);
  }
  return language.isEnabled
    ? t('settings.languages.priority', { priority })
    : t('common.off');
}
