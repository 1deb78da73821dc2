import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';

interface ScrollContentProps {
  children: ReactNode;
}

export function ScrollContent({ children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.padding, contentStyles.stack]}
    >
      {children}
    </ScrollView>
  );
}

export const contentStyles = StyleSheet.create({
  padding: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  stack: { gap: 12 },
});
