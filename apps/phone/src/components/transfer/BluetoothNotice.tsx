import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { Notice } from '../Notice';

/** Shows the state of Bluetooth and its permission, with the action that fixes a problem. */
export function BluetoothNotice(): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const { bluetoothState, permissionStatus } = useCompanionState();

  if (bluetoothState === 'unsupported') {
    return (
      <Notice
        icon="bluetooth-off"
        accent="red"
        title={t('phone.connection.bluetoothUnsupported')}
        message={t('phone.connection.bluetoothUnsupportedHint')}
      />
    );
  }
  if (permissionStatus !== 'granted') {
    const label =
      permissionStatus === 'blocked'
        ? t('common.openSettings')
        : t('phone.connection.allow');
    return (
      <Notice
        icon="shield-key-outline"
        accent="amber"
        title={t('phone.connection.permissionNeeded')}
        message={t('phone.connection.bluetoothPurpose')}
        action={{ label, onPress: companion.requestPermission }}
      />
    );
  }
  if (bluetoothState === 'off') {
    return (
      <Notice
        icon="bluetooth-off"
        accent="amber"
        title={t('phone.connection.bluetoothOff')}
        message={t('phone.connection.bluetoothPurpose')}
        action={{
          label: t('phone.connection.turnOn'),
          onPress: companion.openBluetoothSettings,
        }}
      />
    );
  }
  return (
    <Notice
      icon="bluetooth"
      accent="green"
      title={t('phone.connection.bluetoothOn')}
      message={t('phone.connection.keepOpen')}
    />
  );
}
