import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBluetoothReady } from '../../../../src/core/link/bluetoothAccess';
import { useObservable } from '../../../../src/hooks/useObservable';
import { StatusView } from '../components/StatusView';
import { BluetoothNotice } from './BluetoothNotice';
import { useCompanion, useLinkState } from './companionContext';
import { PairedPhoneView } from './PairedPhoneView';
import { PairingCodeView } from './PairingCodeView';

export function PairingScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const companion = useCompanion();
  const linkState = useLinkState();
  const code = useObservable(companion.pairingCode);
  const isReady = isBluetoothReady(linkState);

  // An unpaired watch opens on a code, and a code is valid only while it is shown.
  useLayoutEffect(() => {
    if (isReady && companion.linkState.getValue().pairingState === 'unpaired') {
      companion.startPairing();
    }
    return companion.cancelPairing;
  }, [companion, isReady]);

  if (!isReady) {
    return <BluetoothNotice onBack={goBack} />;
  }
  if (code) {
    return <PairingCodeView code={code} onRenew={companion.startPairing} />;
  }
  if (linkState.peerName !== null) {
    return (
      <PairedPhoneView
        phoneName={linkState.peerName}
        isConnected={linkState.pairingState === 'paired'}
        onDone={goBack}
      />
    );
  }
  return (
    <StatusView
      icon="cellphone-link"
      title={t('pairing.unpaired')}
      message={t('pairing.unpairedHint')}
      action={{ label: t('pairing.newCode'), onPress: companion.startPairing }}
    />
  );
}
