import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { useFontScale } from '../../../../src/hooks/useFontScale';
import { watchTypography } from '../../../../src/theme/typography';
import { fitFontSize } from './fitFontSize';

interface FittedTextProps extends TextProps {
  /** The width that the layout leaves for the text, in dp. */
  availableWidth: number;
  children: string;
}

/** Text that shrinks rather than break a word, which `adjustsFontSizeToFit` does not prevent. */
export function FittedText({
  availableWidth,
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const fontScale = useFontScale();
  const fontSize =
    StyleSheet.flatten(style)?.fontSize ?? watchTypography.body.fontSize;
  const fittedSize = fitFontSize(
    textProps.children,
    fontSize * fontScale,
    availableWidth,
  );
  return (
    <AppText
      {...textProps}
      style={[style, { fontSize: fittedSize / fontScale }]}
    />
  );
}
