import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { HapticPressable } from '../components/HapticPressable';
import type { CellSize } from '../keyboard/panels/gridRows';

const FONT_SIZE_RATIO = 0.72;

interface EmojiCellProps extends CellSize {
  character: string;
  label: string;
  onSelect: (character: string) => void;
  onLongPress?: (character: string) => void;
}

function UnmemoizedEmojiCell({
  character,
  label,
  width,
  height,
  onSelect,
  onLongPress,
}: EmojiCellProps): ReactElement {
  return (
    <HapticPressable
      testID={`emoji-${character}`}
      aria-label={label}
      style={({ pressed }) => [
        styles.cell,
        { width, height },
        pressed && styles.pressed,
      ]}
      onPress={() => onSelect(character)}
      onLongPress={onLongPress && (() => onLongPress(character))}
    >
      {/* Not AppText: Inter has monochrome glyphs for some emojis. */}
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.emoji, { fontSize: height * FONT_SIZE_RATIO }]}
      >
        {character}
      </Text>
    </HapticPressable>
  );
}

export const EmojiCell = memo(UnmemoizedEmojiCell);

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  pressed: { backgroundColor: darkColors.surfacePressed },
  emoji: {
    color: darkColors.text,
    includeFontPadding: false,
    userSelect: 'none',
  },
});
