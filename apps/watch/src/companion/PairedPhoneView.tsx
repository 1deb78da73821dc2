import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../components/Confirmation';
import { PillButton } from '../components/PillButton';
import { StatusView } from '../components/StatusView';
import { useCompanion } from './companionContext';

interface PairedPhoneViewProps {
  phoneName: string;
  isConnected: boolean;
  onDone: () => void;
}

export function PairedPhoneView({
  phoneName,
  isConnected,
  onDone,
}: PairedPhoneViewProps): ReactElement {
  const { t } = useTranslation();
  const companion = useCompanion();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <Confirmation
        icon="link-variant-off"
        title={t('pairing.unpairQuestion')}
        message={t('pairing.unpairHint')}
        confirmLabel={t('pairing.unpair')}
        onConfirm={companion.unpair}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }

  const unpairButton = (
    <PillButton
      label={t('pairing.unpair')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return isConnected ? (
    <StatusView
      icon="cellphone-check"
      accent="green"
      title={t('pairing.pairedWith', { name: phoneName })}
      message={t('pairing.pairedHint')}
      action={{ label: t('common.done'), onPress: onDone }}
    >
      {unpairButton}
    </StatusView>
  ) : (
    <StatusView
      icon="cellphone-off"
      accent="amber"
      title={t('pairing.lost')}
      message={t('pairing.lostHint', { name: phoneName })}
      action={{
        label: t('pairing.pairAgain'),
        onPress: companion.startPairing,
      }}
    >
      {unpairButton}
    </StatusView>
  );
}
