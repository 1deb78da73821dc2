import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '../components/StatusView';
import { useKeepScreenOn } from '../runtime/useKeepScreenOn';

interface LoadingViewProps {
  title: string;
  onCancel: () => void;
}

export function LoadingView({
  title,
  onCancel,
}: LoadingViewProps): ReactElement {
  const { t } = useTranslation();
  useKeepScreenOn();
  return (
    <StatusView
      isLoading
      title={title}
      backLabel={t('common.cancel')}
      onBack={onCancel}
    />
  );
}
