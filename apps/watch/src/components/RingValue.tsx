import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { darkColors } from '../../../../src/theme/colors';
import { fonts } from '../../../../src/theme/typography';
import { useWatchScreen } from './useWatchScreen';

const FONT_SIZE_RATIO = 0.17;

/** The number inside a `ProgressRing`. Six digits fill the ring, so it ignores the font scale. */
export function RingValue(textProps: Omit<TextProps, 'style'>): ReactElement {
  const fontSize = Math.round(useWatchScreen().width * FONT_SIZE_RATIO);
  return (
    <AppText
      testID="ring-value"
      {...textProps}
      allowFontScaling={false}
      style={[styles.value, { fontSize }]}
    />
  );
}

const styles = StyleSheet.create({
  value: {
    color: darkColors.text,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
  },
});
