import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../src/components/Icon';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { FittedText } from '../components/FittedText';
import { HapticPressable } from '../components/HapticPressable';

const BUTTON_HEIGHT = 26;
const ICON_SIZE = 14;
/** Clears the rim of every round screen. */
const BUTTON_WIDTH = 96;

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
      <Icon name="magnify" size={ICON_SIZE} color={darkColors.textSecondary} />
      <FittedText
        availableWidth={BUTTON_WIDTH - 2 * spacing.sm - ICON_SIZE - spacing.xs}
        numberOfLines={1}
        style={styles.label}
      >
        {t('common.search')}
      </FittedText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: BUTTON_WIDTH,
    height: BUTTON_HEIGHT,
    marginTop: spacing.sm,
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
