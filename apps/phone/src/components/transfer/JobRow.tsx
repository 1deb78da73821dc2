import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  computeJobProgress,
  type TransferJob,
} from '../../../../../src/core/transfer/transferJob';
import { spacing } from '../../../../../src/theme/spacing';
import { useJobSubtitle } from '../../hooks/useJobSubtitle';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow, type ListRowProps } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

interface JobRowProps extends Pick<ListRowProps, 'title' | 'leading'> {
  job: TransferJob;
}

/** An unfinished job: its progress or the cause of its failure, with Cancel and Retry. */
export function JobRow({ job, title, leading }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const getSubtitle = useJobSubtitle();
  const hasFailed = job.state === 'failed';
  return (
    <ListRow
      title={title}
      {...getSubtitle(job)}
      leading={leading}
      isTopAligned={hasFailed}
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
        <ProgressBar fraction={computeJobProgress(job)} label={title} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
