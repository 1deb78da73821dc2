import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { fonts, MAX_FONT_SCALE } from '../theme/typography';

/** Text in the bundled font that follows the system font scale up to `MAX_FONT_SCALE`. */
export function AppText({ style, ...textProps }: TextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.regular, includeFontPadding: false },
});
