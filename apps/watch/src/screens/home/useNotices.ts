import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { storageProblemsDismissed } from '../../../../../src/persistence/storageStatusSlice';
import type { RowProps } from '../../components/Row';
import { useWatchNavigation } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { useDamagedLanguageCodes } from '../languages/packProblems';
import { useKeyboardStatus } from '../setup/useKeyboardStatus';

type Notice = Pick<RowProps, 'label' | 'detail' | 'onPress'>;

/** Returns the problems that need the user's attention, most urgent first. */
export function useNotices(): Notice[] {
  const { t } = useTranslation();
  const navigation = useWatchNavigation();
  const dispatch = useWatchDispatch();
  const { showStatus } = useDialogs();
  const keyboardStatus = useKeyboardStatus();
  const storageStatus = useWatchSelector(state => state.storageStatus);
  const damagedLanguageCodes = useDamagedLanguageCodes();

  function createStorageNotice(problem: 'writeFailed' | 'invalidData'): Notice {
    const title = t(`settings.storage.${problem}`);
    return {
      label: title,
      onPress: () =>
        showStatus({
          icon: 'database-alert-outline',
          accent: 'amber',
          title,
          message: t(`settings.storage.${problem}Hint`),
          action: {
            label: t('settings.storage.dismiss'),
            onPress: () => dispatch(storageProblemsDismissed()),
          },
        }),
    };
  }

  const notices: Notice[] = [];
  if (keyboardStatus && !keyboardStatus.isSelected) {
    const step = keyboardStatus.isEnabled ? 'select' : 'enable';
    notices.push({
      label: t(`settings.setup.${step}`),
      detail: t(`settings.setup.${step}Hint`),
      onPress: () => navigation.navigate('Setup'),
    });
  }
  if (storageStatus.hasWriteFailure) {
    notices.push(createStorageNotice('writeFailed'));
  }
  if (storageStatus.hasInvalidData) {
    notices.push(createStorageNotice('invalidData'));
  }
  for (const languageCode of damagedLanguageCodes) {
    notices.push({
      label: getLanguage(languageCode).name,
      detail: t('settings.languages.damaged'),
      onPress: () => navigation.navigate('Language', { languageCode }),
    });
  }
  return notices;
}
