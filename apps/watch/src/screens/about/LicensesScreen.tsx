import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DATA_CREDITS,
  SOFTWARE_CREDITS,
  type Credit,
} from '../../../../../src/core/help/credits';
import { spacing } from '../../../../../src/theme/spacing';
import { Paragraph } from '../../components/Paragraph';
import { ScalingList } from '../../components/ScalingList';

/** A zero-width space lets the line break after each slash. */
function formatUrl(url: string): string {
  return url.replace('https://', '').replace(/\//g, '/\u200B');
}

function renderCredit({ name, author, license, url }: Credit): ReactElement {
  return (
    <View key={name} accessible style={styles.credit}>
      <Paragraph variant="body">{name}</Paragraph>
      <Paragraph>{[author, license, formatUrl(url)].join('\n')}</Paragraph>
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScalingList title={t('settings.about.licenses')}>
      <Paragraph variant="heading">{t('settings.about.data')}</Paragraph>
      {DATA_CREDITS.map(renderCredit)}
      <Paragraph variant="heading">{t('settings.about.software')}</Paragraph>
      {SOFTWARE_CREDITS.map(renderCredit)}
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  credit: { paddingVertical: spacing.xs },
});
