import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolbarChip } from './ToolbarChip';

interface BackButtonProps {
  /** The accessibility label. Defaults to "Back". */
  label?: string;
  onPress: () => void;
}

export function BackButton({ label, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolbarChip
      icon="arrow-left"
      label={label ?? t('common.back')}
      onPress={onPress}
    />
  );
}
