import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchNavigation } from './routes';
import { useDialogs } from './useDialogs';

/** Asks before a form with unsaved changes closes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useWatchNavigation();
  const { showConfirmation } = useDialogs();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (isCloseAllowed.current) {
      resumeNavigation();
    } else {
      showConfirmation({
        icon: 'pencil-off-outline',
        title: t('settings.form.discardQuestion'),
        confirmLabel: t('settings.form.discard'),
        onConfirm: resumeNavigation,
      });
    }
  });

  return () => {
    isCloseAllowed.current = true;
    navigation.goBack();
  };
}
