import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import {
  computeJobProgress,
  type TransferJob,
} from '../../../../src/core/transfer/transferJob';
import { formatPercent } from '../../../../src/localization/formatters';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { Paragraph } from '../components/Paragraph';
import { ProgressRing } from '../components/ProgressRing';
import { RingValue } from '../components/RingValue';
import { ToolbarChip } from '../components/ToolbarChip';
import { useIsSmallScreen } from '../components/useWatchScreen';
import { describeJob } from './describeJob';

const ICONS: Record<TransferJob['kind'], IconName> = {
  pack: 'cellphone-arrow-down',
  backup: 'cellphone-check',
  restore: 'backup-restore',
};

interface TransferProgressProps {
  job: TransferJob;
  onCancel: () => void;
}

export function TransferProgress({
  job,
  onCancel,
}: TransferProgressProps): ReactElement {
  const { t, i18n } = useTranslation();
  const iconSize = useIsSmallScreen() ? 30 : 38;
  const isSending = job.state === 'sending';
  const progress = computeJobProgress(job);
  const description = isSending
    ? describeJob(job, 'sending', t)
    : t('transfer.verifying');

  return (
    <ProgressRing progress={progress} label={description} accent="green">
      <IconCircle
        name={ICONS[job.kind]}
        size={iconSize}
        color={darkColors.success}
      />
      <RingValue>{formatPercent(progress, i18n.language)}</RingValue>
      <View aria-live="polite" style={styles.description}>
        <Paragraph>{description}</Paragraph>
      </View>
      {isSending && (
        <View style={styles.cancelButton}>
          <ToolbarChip
            icon="close"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  description: { alignSelf: 'stretch' },
  cancelButton: { marginTop: spacing.xs },
});
