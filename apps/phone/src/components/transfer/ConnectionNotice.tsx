import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isBluetoothReady } from '../../../../../src/core/link/bluetoothAccess';
import { spacing } from '../../../../../src/theme/spacing';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneNavigation } from '../../navigation/routes';
import { Notice } from '../Notice';
import { BluetoothNotice } from './BluetoothNotice';
import { PairAgainButton } from './PairAgainButton';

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
    >
      <PairAgainButton style={styles.pairAgain} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  pairAgain: {
    alignSelf: 'flex-start',
    marginStart: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
