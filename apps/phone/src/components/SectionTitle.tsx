import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { PhoneText } from './PhoneText';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactElement {
  return (
    <PhoneText
      role="heading"
      variant="smallLabel"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </PhoneText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginHorizontal: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
