import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TransferJob } from '../../../../../src/core/transfer/transferJob';
import { formatPercent } from '../../../../../src/localization/formatters';
import { spacing } from '../../../../../src/theme/spacing';
import { formatTransferError } from '../../formatting/transferMessages';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow, type ListRowProps } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

export function isJobActive({ state }: TransferJob): boolean {
  return state !== 'done' && state !== 'failed';
}

interface JobRowProps extends Pick<ListRowProps, 'title' | 'leading'> {
  job: TransferJob;
}

/** An unfinished job: its progress or the cause of its failure, with Cancel and Retry. */
export function JobRow({ job, title, leading }: JobRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { companion } = usePhoneRuntime();
  const isConnected = useCompanionState().pairingState === 'paired';
  const hasFailed = job.state === 'failed';
  const fraction = job.bytesTotal > 0 ? job.bytesDone / job.bytesTotal : 0;

  function formatStatus(): string {
    const percent = formatPercent(fraction, i18n.language);
    switch (job.state) {
      case 'queued':
        return isConnected
          ? t('phone.transfer.queued')
          : t('phone.transfer.waitingForWatch');
      case 'sending':
        return job.kind === 'backup'
          ? t('phone.transfer.receiving', { percent })
          : t('phone.transfer.sending', { percent });
      case 'failed':
        return formatTransferError(job.errorCode ?? 'unexpected', t);
      default:
        return t('phone.transfer.verifying');
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={formatStatus()}
      subtitleColor={hasFailed ? 'error' : 'textSecondary'}
      leading={leading}
      trailing={
        job.state !== 'verifying' && (
          <IconButton
            icon="close"
            label={t('phone.transfer.cancel', { name: title })}
            onPress={() => companion.removeJob(job.id)}
            isTrailing
          />
        )
      }
    >
      {hasFailed ? (
        <Button
          variant="tonal"
          isCompact
          label={t('common.retry')}
          onPress={() => companion.retryJob(job.id)}
          style={styles.retry}
        />
      ) : (
        <ProgressBar fraction={fraction} label={title} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
