import type { ReactElement } from 'react';
import { StyleSheet, type Role } from 'react-native';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { FittedText } from './FittedText';
import { useRowWidth } from './useWatchScreen';

const PADDING_PERCENT = 6;

type ParagraphVariant = 'title' | 'heading' | 'body' | 'secondary' | 'error';

const ROLES: Partial<Record<ParagraphVariant, Role>> = {
  title: 'heading',
  heading: 'heading',
  error: 'alert',
};

interface ParagraphProps {
  variant?: ParagraphVariant;
  children: string;
}

/** Centred text in a list. */
export function Paragraph({
  variant = 'secondary',
  children,
}: ParagraphProps): ReactElement {
  const rowWidth = useRowWidth();
  return (
    <FittedText
      availableWidth={rowWidth * (1 - (2 * PADDING_PERCENT) / 100)}
      role={ROLES[variant]}
      aria-live={variant === 'error' ? 'polite' : undefined}
      style={[styles.paragraph, styles[variant]]}
    >
      {children}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    alignSelf: 'stretch',
    paddingVertical: spacing.xs / 2,
    paddingHorizontal: `${PADDING_PERCENT}%`,
    color: darkColors.text,
    textAlign: 'center',
  },
  title: watchTypography.title,
  heading: {
    ...watchTypography.secondary,
    paddingTop: spacing.sm,
    fontFamily: fonts.semiBold,
    color: darkColors.primaryText,
  },
  body: { ...watchTypography.body, lineHeight: 19 },
  secondary: { ...watchTypography.secondary, color: darkColors.textSecondary },
  error: { ...watchTypography.secondary, color: darkColors.error },
});
