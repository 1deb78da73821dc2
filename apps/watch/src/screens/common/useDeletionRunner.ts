import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../navigation/useDialogs';

/** Returns a function that runs `deleteData` and offers Retry if it rejects. */
export function useDeletionRunner(): (deleteData: () => Promise<void>) => void {
  const { t } = useTranslation();
  const { showStatus, closeDialog } = useDialogs();

  return function runDeletion(deleteData): void {
    deleteData().catch(() =>
      showStatus({
        icon: 'alert-outline',
        accent: 'red',
        title: t('settings.storage.deleteFailed'),
        action: {
          label: t('common.retry'),
          onPress: () => runDeletion(deleteData),
        },
        onBack: closeDialog,
      }),
    );
  };
}
