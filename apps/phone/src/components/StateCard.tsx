import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { Card } from './Card';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface StateCardProps extends StateMessageProps {
  children?: ReactNode;
}

export function StateCard({
  children,
  ...messageProps
}: StateCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StateMessage {...messageProps} />
      {children && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
