import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanion } from '../../companion/companionContext';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { clearLearnedData, eraseWatchData } from '../../runtime/eraseWatchData';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useDeletionRunner } from '../common/useDeletionRunner';

const STATEMENT_KEYS = ['added', 'learned', 'sent'] as const;

export function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useWatchRuntime();
  const companion = useCompanion();
  const { showConfirmation, showStatus } = useDialogs();
  const runDeletion = useDeletionRunner();

  function openStatement(): void {
    navigation.navigate('Article', {
      title: t('settings.privacy.stored'),
      paragraphs: STATEMENT_KEYS.map(key =>
        t(`settings.privacy.statement.${key}`),
      ),
    });
  }

  function confirmClear(): void {
    showConfirmation({
      icon: 'broom',
      title: t('settings.privacy.clearQuestion'),
      message: t('settings.privacy.clearHint'),
      confirmLabel: t('settings.privacy.clearAnswer'),
      onConfirm: () =>
        runDeletion(async () => {
          await clearLearnedData(runtime);
          showStatus({
            icon: 'check',
            accent: 'green',
            title: t('settings.privacy.cleared'),
          });
        }),
    });
  }

  function confirmErase(): void {
    showConfirmation({
      title: t('settings.privacy.eraseQuestion'),
      message: t('settings.privacy.eraseHint'),
      confirmLabel: t('settings.privacy.eraseAnswer'),
      onConfirm: () =>
        runDeletion(async () => {
          await companion.unpair();
          await eraseWatchData(runtime);
        }),
    });
  }

  return (
    <ScalingList title={t('settings.privacy.title')}>
      <Paragraph>{t('settings.privacy.summary')}</Paragraph>
      <Row
        icon="shield-lock-outline"
        accent="violet"
        label={t('settings.privacy.stored')}
        onPress={openStatement}
      />
      <Row
        icon="broom"
        accent="amber"
        label={t('settings.privacy.clear')}
        onPress={confirmClear}
      />
      <Row
        icon="trash-can-outline"
        label={t('settings.privacy.erase')}
        variant="destructive"
        onPress={confirmErase}
      />
    </ScalingList>
  );
}
