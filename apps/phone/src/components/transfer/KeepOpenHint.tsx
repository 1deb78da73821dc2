import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../../src/components/Icon';
import { spacing } from '../../../../../src/theme/spacing';
import { usePalette } from '../../hooks/usePalette';
import { PhoneText } from '../PhoneText';

export function KeepOpenHint(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.hint}>
      <Icon name="bluetooth-transfer" size={18} color={palette.primaryText} />
      <PhoneText variant="secondary" color="primaryText">
        {t('phone.connection.keepOpen')}
      </PhoneText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
