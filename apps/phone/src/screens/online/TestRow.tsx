import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../../src/components/Icon';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { PhoneText, type ColorName } from '../../components/PhoneText';
import { usePalette } from '../../hooks/usePalette';

interface TestRowProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  isBusy?: boolean;
  onTest: () => void;
}

/** The Test button, beside its hint or its result. */
export function TestRow({
  message,
  icon,
  color = 'textSecondary',
  isBusy,
  onTest,
}: TestRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={22} color={palette[color]} />}
      <PhoneText
        aria-live="polite"
        variant={icon ? 'smallLabel' : 'secondary'}
        color={color}
        style={styles.message}
      >
        {message}
      </PhoneText>
      <Button
        variant="tonal"
        isCompact
        label={t('online.phone.test')}
        isBusy={isBusy}
        onPress={onTest}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
  button: { minWidth: 96 },
});
