import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBluetoothReady } from '../../../../../src/core/link/bluetoothAccess';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorDialog } from '../../components/ErrorDialog';
import { NavigationRow } from '../../components/NavigationRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateCard } from '../../components/StateCard';
import { BluetoothNotice } from '../../components/transfer/BluetoothNotice';
import { useCompanionState } from '../../hooks/useCompanionState';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { PairedWatchCard } from './PairedWatchCard';

export function WatchScreen({
  navigation,
}: ScreenProps<'Watch'>): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const state = useCompanionState();
  const { watchName, pairingState } = state;
  const [dialogName, setDialogName] = useState<'confirmation' | 'error' | null>(
    null,
  );
  const closeDialog = (): void => setDialogName(null);

  function unpairWatch(): void {
    companion.unpair().then(closeDialog, () => setDialogName('error'));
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
      title={t('phone.watch.title')}
      dialog={dialogName && dialogs[dialogName]}
    >
      <ScrollContent>
        {watchName === null ? (
          <StateCard
            icon="watch"
            accent="blue"
            title={t('phone.connection.notPaired')}
            message={t('phone.home.welcomeMessage')}
          >
            <Button
              label={t('phone.pair.title')}
              onPress={() => navigation.navigate('Pair')}
            />
          </StateCard>
        ) : (
          <>
            {!isBluetoothReady(state) && <BluetoothNotice />}
            <PairedWatchCard
              title={watchName}
              message={
                pairingState === 'paired'
                  ? t('phone.connection.keepOpen')
                  : t('phone.connection.reconnectHint')
              }
            />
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
                onPress={() => setDialogName('confirmation')}
              />
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
