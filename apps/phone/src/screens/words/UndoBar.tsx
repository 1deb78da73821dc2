import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhoneText } from '../../components/PhoneText';

interface UndoBarProps {
  message: string;
  onUndo: () => void;
}

export function UndoBar({ message, onUndo }: UndoBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card aria-live="polite" style={styles.bar}>
      <PhoneText variant="smallBody" numberOfLines={2} style={styles.message}>
        {message}
      </PhoneText>
      <Button
        variant="plain"
        isCompact
        label={t('common.undo')}
        onPress={onUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 16,
  },
  message: { flex: 1 },
});
