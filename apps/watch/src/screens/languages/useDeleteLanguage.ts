import { useTranslation } from 'react-i18next';
import type { LanguageCode } from '../../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { useWatchNavigation } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { selectUserWords } from '../../store/selectors';
import { useDeletionRunner } from '../common/useDeletionRunner';

/** Returns a function that asks, also about the user's own words, and then deletes the language. */
export function useDeleteLanguage(languageCode: LanguageCode): () => void {
  const { t } = useTranslation();
  const { store, packLibrary } = useWatchRuntime();
  const navigation = useWatchNavigation();
  const { showConfirmation } = useDialogs();
  const runDeletion = useDeletionRunner();

  function removeLanguage({ keepUserWords }: { keepUserWords: boolean }): void {
    navigation.goBack();
    runDeletion(() => packLibrary.removeLanguage(languageCode, keepUserWords));
  }

  return () => {
    const userWords = selectUserWords(store.getState()).filter(
      ({ source }) => source === languageCode,
    );
    const question = {
      title: t('settings.languages.deleteQuestion', {
        name: getLanguage(languageCode).name,
      }),
      onConfirm: () => removeLanguage({ keepUserWords: false }),
    };
    if (userWords.length === 0) {
      showConfirmation({ ...question, confirmLabel: t('common.delete') });
    } else {
      showConfirmation({
        ...question,
        message: t('settings.languages.keepQuestion', {
          count: userWords.length,
        }),
        confirmLabel: t('settings.languages.deleteWords'),
        alternative: {
          label: t('settings.languages.keepWords'),
          onPress: () => removeLanguage({ keepUserWords: true }),
        },
      });
    }
  };
}
