import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../../src/components/Icon';
import type { ButtonAction } from './EdgeButton';
import { PillButton } from './PillButton';
import { StatusView } from './StatusView';

export interface ConfirmationProps {
  icon?: IconName;
  title: string;
  message?: string;
  /** The destructive answer. */
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** A safer answer. It becomes the main action, and Cancel replaces the icon. */
  alternative?: ButtonAction;
}

/** A full-screen question before a destructive action. */
export function Confirmation({
  icon = 'trash-can-outline',
  confirmLabel,
  onConfirm,
  onCancel,
  alternative,
  ...texts
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const cancelLabel = t('common.cancel');
  const controls = alternative
    ? { action: alternative, backLabel: cancelLabel, onBack: onCancel }
    : { action: { label: cancelLabel, onPress: onCancel }, icon };

  return (
    <StatusView {...texts} {...controls} accent="red">
      <PillButton
        label={confirmLabel}
        variant="destructive"
        onPress={onConfirm}
      />
    </StatusView>
  );
}
