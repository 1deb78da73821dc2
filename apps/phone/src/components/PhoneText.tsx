import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import type { Palette } from '../../../../src/theme/colors';
import { fonts, phoneTypography } from '../../../../src/theme/typography';
import { usePalette } from '../hooks/usePalette';

export type ColorName = Exclude<keyof Palette, 'accents'>;

interface PhoneTextProps extends TextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorName;
  isCentered?: boolean;
}

export function PhoneText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: PhoneTextProps): ReactElement {
  const palette = usePalette();
  return (
    <AppText
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        variantStyles[variant],
        styles.text,
        isCentered && styles.centered,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  title: { ...phoneTypography.title, lineHeight: 30, letterSpacing: -0.4 },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  label: { ...phoneTypography.label, lineHeight: 21 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  body: { ...phoneTypography.body, lineHeight: 23 },
  smallBody: { fontSize: 14, lineHeight: 20 },
  secondary: { ...phoneTypography.secondary, lineHeight: 18 },
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
