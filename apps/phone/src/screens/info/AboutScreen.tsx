import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Logo } from '../../../../../src/components/Logo';
import {
  DATA_CREDITS,
  SOFTWARE_CREDITS,
  type Credit,
} from '../../../../../src/core/help/credits';
import { spacing } from '../../../../../src/theme/spacing';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PhoneText } from '../../components/PhoneText';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';

function renderCredit({ name, author, license, url }: Credit): ReactElement {
  return (
    <ListRow key={name} title={name} subtitle={`${author} · ${license}`}>
      <PhoneText selectable variant="secondary" color="textSecondary">
        {url}
      </PhoneText>
    </ListRow>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePhoneRuntime().services.deviceInfo;
  return (
    <Screen title={t('phone.about.title')}>
      <ScrollContent>
        <Card style={styles.identity}>
          <Logo size={72} />
          <PhoneText variant="title">Nonet</PhoneText>
          <PhoneText variant="smallBody" isCentered>
            {t('phone.about.tagline')}
          </PhoneText>
          <PhoneText variant="secondary" color="textSecondary">
            {t('phone.about.version', { version: appVersion })}
          </PhoneText>
        </Card>
        <Notice
          icon="shield-lock-outline"
          accent="green"
          title={t('phone.about.privacyTitle')}
          message={t('phone.about.privacyMessage')}
        />
        <RowGroup title={t('settings.about.data')}>
          {DATA_CREDITS.map(renderCredit)}
        </RowGroup>
        <RowGroup title={t('settings.about.software')}>
          {SOFTWARE_CREDITS.map(renderCredit)}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
