import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../src/components/Icon';
import type { ButtonAction } from './EdgeButton';
import { PillButton } from './PillButton';
import { StatusView } from './StatusView';

/** Touches are ignored this long, so that the second tap of a double tap cannot answer. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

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
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setAcceptsTouches(true),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const cancelLabel = t('common.cancel');
  const controls = alternative
    ? { action: alternative, backLabel: cancelLabel, onBack: onCancel }
    : { action: { label: cancelLabel, onPress: onCancel }, icon };

  return (
    <View style={[styles.container, !acceptsTouches && styles.inert]}>
      <StatusView {...texts} {...controls} accent="red">
        <PillButton
          label={confirmLabel}
          variant="destructive"
          onPress={onConfirm}
        />
      </StatusView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
});
