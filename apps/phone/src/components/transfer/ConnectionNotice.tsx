import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBluetoothReady } from '../../../../../src/core/link/bluetoothAccess';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneNavigation } from '../../navigation/routes';
import { Notice } from '../Notice';
import { BluetoothNotice } from './BluetoothNotice';

/** Says why the watch is not connected. Renders nothing while it is. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  const state = useCompanionState();

  if (state.pairingState === 'paired') {
    return null;
  }
  if (state.watchName === null) {
    return (
      <Notice
        icon="watch"
        accent="blue"
        title={t('phone.connection.notPaired')}
        action={{
          label: t('phone.pair.title'),
          onPress: () => navigation.navigate('Pair'),
        }}
      />
    );
  }
  if (!isBluetoothReady(state)) {
    return <BluetoothNotice />;
  }
  return (
    <Notice
      icon="watch"
      accent="amber"
      title={t('phone.connection.notConnected')}
      message={t('phone.connection.reconnectHint')}
    />
  );
}
