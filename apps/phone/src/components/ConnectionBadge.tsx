import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../src/components/Icon';
import { toTint } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { useCompanionState } from '../hooks/useCompanionState';
import { usePalette } from '../hooks/usePalette';
import { PhoneText } from './PhoneText';

interface ConnectionBadgeProps {
  hasChevron?: boolean;
}

export function ConnectionBadge({
  hasChevron,
}: ConnectionBadgeProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isConnected = useCompanionState().pairingState === 'paired';
  const color = isConnected ? 'success' : 'textSecondary';
  const backgroundColor = isConnected
    ? toTint(palette.accents.green)
    : palette.surfaceMuted;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon
        name={isConnected ? 'bluetooth' : 'bluetooth-off'}
        size={16}
        color={palette[color]}
      />
      <PhoneText variant="smallLabel" color={color}>
        {isConnected
          ? t('phone.connection.connected')
          : t('phone.connection.notConnected')}
      </PhoneText>
      {hasChevron && (
        <Icon name="chevron-right" size={16} color={palette[color]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 20,
  },
});
