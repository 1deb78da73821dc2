import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import {
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../../../../src/theme/spacing';
import { fonts } from '../../../../../src/theme/typography';
import { CONTROL_COLORS } from '../../components/controlColors';
import { HapticPressable } from '../../components/HapticPressable';

interface CharacterChipProps {
  character: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CharacterChip({
  character,
  isSelected,
  onPress,
}: CharacterChipProps): ReactElement {
  const colors = CONTROL_COLORS[isSelected ? 'primary' : 'default'];
  return (
    <HapticPressable
      role="checkbox"
      aria-label={character}
      aria-checked={isSelected}
      style={({ pressed }) => [
        styles.chip,
        {
          backgroundColor: pressed
            ? colors.pressedBackground
            : colors.background,
        },
      ]}
      onPress={onPress}
    >
      <AppText style={[styles.character, { color: colors.label }]}>
        {character}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: spacing.md,
  },
  character: { fontFamily: fonts.medium, fontSize: 22, textAlign: 'center' },
});
