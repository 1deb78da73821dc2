import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { darkColors } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { CHIP_PADDING } from './stripLayout';

interface StripChipProps
  extends Pick<
    PressableProps,
    'testID' | 'aria-label' | 'aria-selected' | 'onPress' | 'onLongPress'
  > {
  text: string;
  icon?: IconName;
  isHighlighted: boolean;
  width: number;
  pillHeight: number;
  fontSize: number;
}

export function StripChip({
  text,
  icon,
  isHighlighted,
  width,
  pillHeight,
  fontSize,
  ...pressableProps
}: StripChipProps): ReactElement {
  const pillShape = {
    height: pillHeight,
    minWidth: pillHeight,
    borderRadius: pillHeight / 2,
  };
  return (
    <Pressable
      {...pressableProps}
      role="button"
      style={[styles.chip, { width }]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            pillShape,
            isHighlighted && styles.highlightedPill,
            pressed && styles.pressedPill,
          ]}
        >
          {icon && (
            <Icon name={icon} size={fontSize} color={darkColors.primaryText} />
          )}
          <AppText
            numberOfLines={1}
            style={[
              styles.text,
              (isHighlighted || pressed) && styles.highlightedText,
              { fontSize },
            ]}
          >
            {text}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: CHIP_PADDING,
    // `width` is an estimate, so the pill may exceed it instead of cutting its label.
    marginHorizontal: -2 * CHIP_PADDING,
  },
  highlightedPill: { backgroundColor: darkColors.primaryTint },
  pressedPill: { backgroundColor: darkColors.primary },
  text: { color: darkColors.textSecondary, fontFamily: fonts.medium },
  highlightedText: { color: darkColors.text, fontFamily: fonts.semiBold },
});
