import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import {
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../../../../src/theme/spacing';
import { fonts } from '../../../../../src/theme/typography';
import { CONTROL_COLORS } from '../../components/controlColors';
import { FilledPressable } from '../../components/FilledPressable';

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
    <FilledPressable
      role="checkbox"
      aria-label={character}
      aria-checked={isSelected}
      colors={colors}
      style={styles.chip}
      onPress={onPress}
    >
      <AppText style={[styles.character, { color: colors.label }]}>
        {character}
      </AppText>
    </FilledPressable>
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
