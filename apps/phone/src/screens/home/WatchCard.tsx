import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { isBluetoothReady } from '../../../../../src/core/link/bluetoothAccess';
import { isJobRunning } from '../../../../../src/core/transfer/transferJob';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConnectionBadge } from '../../components/ConnectionBadge';
import { PhoneText } from '../../components/PhoneText';
import { BluetoothNotice } from '../../components/transfer/BluetoothNotice';
import { KeepOpenHint } from '../../components/transfer/KeepOpenHint';
import { PairAgainButton } from '../../components/transfer/PairAgainButton';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneNavigation } from '../../navigation/routes';
import { KeyboardPreview } from './KeyboardPreview';

function Welcome(): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  return (
    <>
      <View style={styles.texts}>
        <PhoneText variant="heading" isCentered>
          {t('phone.home.welcomeTitle')}
        </PhoneText>
        <PhoneText variant="smallBody" color="textSecondary" isCentered>
          {t('phone.home.welcomeMessage')}
        </PhoneText>
      </View>
      <Button
        label={t('phone.pair.title')}
        onPress={() => navigation.navigate('Pair')}
      />
    </>
  );
}

function WatchStatus(): ReactElement {
  const navigation = usePhoneNavigation();
  const { watchName } = useCompanionState();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Watch')}
      style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
    >
      <PhoneText variant="heading" isCentered>
        {watchName}
      </PhoneText>
      <ConnectionBadge hasChevron />
    </Pressable>
  );
}

function ReconnectionHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <PhoneText variant="secondary" color="textSecondary" isCentered>
        {t('phone.connection.reconnectHint')}
      </PhoneText>
      <PairAgainButton />
    </View>
  );
}

export function WatchCard(): ReactElement {
  const state = useCompanionState();
  const isLost = state.pairingState === 'lost';
  return (
    <>
      <Card isPadded>
        <KeyboardPreview />
        {state.watchName === null ? <Welcome /> : <WatchStatus />}
        {isLost && isBluetoothReady(state) && <ReconnectionHint />}
        {state.jobs.some(isJobRunning) && <KeepOpenHint />}
      </Card>
      {isLost && !isBluetoothReady(state) && <BluetoothNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6 },
  pressed: { opacity: 0.6 },
  hint: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
