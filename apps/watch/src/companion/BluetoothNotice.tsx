import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '../components/StatusView';
import { useCompanion, useLinkState } from './companionContext';

interface BluetoothNoticeProps {
  onBack: () => void;
}

/** Explains why Bluetooth cannot be used. */
export function BluetoothNotice({
  onBack,
}: BluetoothNoticeProps): ReactElement {
  const { t } = useTranslation();
  const companion = useCompanion();
  const { bluetoothState, permissionStatus } = useLinkState();

  if (bluetoothState === 'unsupported') {
    return (
      <StatusView
        icon="bluetooth-off"
        accent="gray"
        title={t('pairing.bluetoothUnsupported')}
        message={t('pairing.bluetoothUnsupportedHint')}
        action={{ label: t('common.back'), onPress: onBack }}
      />
    );
  }
  if (permissionStatus !== 'granted') {
    return (
      <StatusView
        icon="bluetooth"
        title={t('pairing.permission')}
        message={t('pairing.permissionHint')}
        action={{
          label: t(
            permissionStatus === 'blocked'
              ? 'common.openSettings'
              : 'pairing.allow',
          ),
          onPress: companion.requestPermission,
        }}
      />
    );
  }
  return (
    <StatusView
      icon="bluetooth-off"
      accent="amber"
      title={t('pairing.bluetoothOff')}
      message={t('pairing.bluetoothOffHint')}
      action={{
        label: t('common.openSettings'),
        onPress: companion.openBluetoothSettings,
      }}
    />
  );
}
