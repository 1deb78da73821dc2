import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { Icon } from '../../../../src/components/Icon';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { HapticPressable } from '../components/HapticPressable';

const BUTTON_HEIGHT = 26;

/** The button and the margin above it, in dp. */
export const SEARCH_AREA_HEIGHT = spacing.sm + BUTTON_HEIGHT;

interface SearchButtonProps {
  onPress: () => void;
}

export function SearchButton({ onPress }: SearchButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HapticPressable
      testID="emoji-search"
      aria-label={t('common.search')}
      hitSlop={spacing.md}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Icon name="magnify" size={14} color={darkColors.textSecondary} />
      <AppText numberOfLines={1} style={styles.label}>
        {t('common.search')}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    height: BUTTON_HEIGHT,
    maxWidth: '54%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xs,
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: darkColors.surface,
  },
  pressed: { backgroundColor: darkColors.surfacePressed },
  label: {
    ...watchTypography.secondary,
    flexShrink: 1,
    color: darkColors.textSecondary,
    fontFamily: fonts.medium,
  },
});
