import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';

export const CARD_RADIUS = 20;

interface CardProps extends ViewProps {
  /** Off for a card of rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({
  isPadded,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: palette.surface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)',
  },
  padded: { padding: spacing.md, gap: spacing.md },
});
