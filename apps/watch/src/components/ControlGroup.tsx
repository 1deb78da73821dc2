import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';

interface ControlGroupProps {
  children: ReactNode;
}

/** A list row of round controls, side by side. */
export function ControlGroup({ children }: ControlGroupProps): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs / 2,
  },
});
