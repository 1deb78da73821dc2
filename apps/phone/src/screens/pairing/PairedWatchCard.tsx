import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../../../../src/components/Logo';
import { spacing } from '../../../../../src/theme/spacing';
import { Card } from '../../components/Card';
import { ConnectionBadge } from '../../components/ConnectionBadge';
import { PhoneText } from '../../components/PhoneText';
import { WatchFace } from '../../components/WatchFace';

interface PairedWatchCardProps {
  title: string;
  message: string;
}

export function PairedWatchCard({
  title,
  message,
}: PairedWatchCardProps): ReactElement {
  return (
    <Card aria-live="polite" style={styles.card}>
      <WatchFace size={136}>
        <Logo size={64} />
      </WatchFace>
      <PhoneText role="heading" variant="heading" isCentered>
        {title}
      </PhoneText>
      <ConnectionBadge />
      <PhoneText variant="smallBody" color="textSecondary" isCentered>
        {message}
      </PhoneText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: spacing.lg },
});
