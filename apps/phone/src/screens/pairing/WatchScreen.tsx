import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ErrorDialog } from '../../components/ErrorDialog';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ConnectionNotice } from '../../components/transfer/ConnectionNotice';
import { useCompanionState } from '../../hooks/useCompanionState';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';

export function WatchScreen({
  navigation,
}: ScreenProps<'Watch'>): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const { watchName, pairingState } = useCompanionState();
  const [openDialog, setOpenDialog] = useState<'confirmation' | 'error' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);

  function unpairWatch(): void {
    companion.unpair().then(closeDialog, () => setOpenDialog('error'));
  }

  const dialogs = {
    confirmation: (
      <Dialog
        icon="link-variant-off"
        accent="red"
        title={t('phone.watch.unpairTitle')}
        message={t('phone.watch.unpairMessage')}
        action={{
          label: t('phone.watch.unpair'),
          variant: 'destructive',
          onPress: unpairWatch,
        }}
        onDismiss={closeDialog}
      />
    ),
    error: (
      <ErrorDialog
        title={t('phone.watch.unpair')}
        errorCode="unexpected"
        onDismiss={closeDialog}
      />
    ),
  };

  return (
    <Screen
      title={watchName ?? t('phone.watch.title')}
      dialog={openDialog && dialogs[openDialog]}
    >
      <ScrollContent>
        {pairingState === 'paired' ? (
          <Notice
            icon="bluetooth"
            accent="green"
            title={t('phone.connection.connected')}
            message={t('phone.connection.keepOpen')}
          />
        ) : (
          <ConnectionNotice />
        )}
        {watchName !== null && (
          <RowGroup>
            <NavigationRow
              icon="watch"
              accent="blue"
              title={t('phone.watch.pairNew')}
              subtitle={t('phone.watch.pairNewHint')}
              onPress={() => navigation.navigate('Pair')}
            />
            <NavigationRow
              icon="link-variant-off"
              accent="red"
              title={t('phone.watch.unpair')}
              onPress={() => setOpenDialog('confirmation')}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
