import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import type { AccentName } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';
import { PhoneText } from './PhoneText';

export interface StateMessageProps {
  icon: IconName;
  accent: AccentName;
  title: string;
  message?: string;
}

/** The centred icon and text of a dialog, or of an empty, error or success state. */
export function StateMessage({
  icon,
  accent,
  title,
  message,
}: StateMessageProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.icon}>
        <IconCircle name={icon} size={56} color={palette.accents[accent]} />
      </View>
      <PhoneText role="heading" variant="heading" isCentered>
        {title}
      </PhoneText>
      {message !== undefined && (
        <PhoneText variant="smallBody" color="textSecondary" isCentered>
          {message}
        </PhoneText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  icon: { alignItems: 'center', marginBottom: spacing.xs },
});
