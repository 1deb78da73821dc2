import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairingCode } from '../../../../src/core/link/pairingCode';
import { useObservable } from '../../../../src/hooks/useObservable';
import { StatusView } from '../components/StatusView';
import { CodeCountdown } from './CodeCountdown';

interface PairingCodeViewProps {
  code: PairingCode;
  onRenew: () => void;
}

export function PairingCodeView({
  code,
  onRenew,
}: PairingCodeViewProps): ReactElement {
  const { t } = useTranslation();
  const status = useObservable(code.status);
  if (status === 'active') {
    return <CodeCountdown code={code} />;
  }
  const isExpired = status === 'codeExpired';
  return (
    <StatusView
      icon={isExpired ? 'timer-off-outline' : 'shield-lock-outline'}
      accent={isExpired ? 'amber' : 'red'}
      title={t(`pairing.${status}`)}
      message={t(`pairing.${status}Hint`)}
      action={{ label: t('pairing.newCode'), onPress: onRenew }}
    />
  );
}
