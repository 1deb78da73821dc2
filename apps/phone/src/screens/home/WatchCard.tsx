import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../../src/components/Icon';
import { toTint } from '../../../../../src/theme/colors';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhoneText } from '../../components/PhoneText';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePalette } from '../../hooks/usePalette';
import { usePhoneNavigation } from '../../navigation/routes';
import { KeyboardPreview } from './KeyboardPreview';

function Welcome(): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  return (
    <>
      <View style={styles.texts}>
        <PhoneText variant="heading" isCentered>
          {t('phone.home.welcomeTitle')}
        </PhoneText>
        <PhoneText variant="smallBody" color="textSecondary" isCentered>
          {t('phone.home.welcomeMessage')}
        </PhoneText>
      </View>
      <Button
        label={t('phone.pair.title')}
        onPress={() => navigation.navigate('Pair')}
      />
    </>
  );
}

function WatchStatus(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = usePhoneNavigation();
  const { watchName, pairingState } = useCompanionState();
  const isConnected = pairingState === 'paired';
  const color = isConnected ? 'success' : 'textSecondary';
  const fill = isConnected
    ? toTint(palette.accents.green)
    : palette.surfaceMuted;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Watch')}
      style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
    >
      <PhoneText variant="heading" isCentered>
        {watchName}
      </PhoneText>
      <View style={[styles.status, { backgroundColor: fill }]}>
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
        <Icon name="chevron-right" size={16} color={palette[color]} />
      </View>
    </Pressable>
  );
}

export function WatchCard(): ReactElement {
  const { watchName } = useCompanionState();
  return (
    <Card isPadded>
      <KeyboardPreview />
      {watchName === null ? <Welcome /> : <WatchStatus />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6 },
  pressed: { opacity: 0.6 },
  status: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 20,
  },
});
