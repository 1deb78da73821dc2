import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../../../src/components/Logo';
import { spacing } from '../../../../../src/theme/spacing';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useWatchRuntime().services.deviceInfo;
  return (
    <ScalingList title="Nonet">
      <View style={styles.identity}>
        <Logo size={48} />
        <Paragraph>
          {t('settings.about.version', { version: appVersion })}
        </Paragraph>
      </View>
      <Row
        icon="shield-lock-outline"
        accent="violet"
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        icon="scale-balance"
        accent="gray"
        label={t('settings.about.licenses')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
