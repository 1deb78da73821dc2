import { useTranslation } from 'react-i18next';
import {
  computeJobProgress,
  type TransferJob,
} from '../../../../src/core/transfer/transferJob';
import { formatPercent } from '../../../../src/localization/formatters';
import type { ListRowProps } from '../components/ListRow';
import { formatTransferError } from '../formatting/transferMessages';
import { useCompanionState } from './useCompanionState';

type Subtitle = Pick<ListRowProps, 'subtitle' | 'subtitleColor'>;

/** Returns a function that describes an unfinished job: its progress, or the cause of its failure. */
export function useJobSubtitle(): (job: TransferJob) => Subtitle {
  const { t, i18n } = useTranslation();
  const isConnected = useCompanionState().pairingState === 'paired';

  function formatStatus(job: TransferJob): string {
    const percent = formatPercent(computeJobProgress(job), i18n.language);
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

  return job => ({
    subtitle: formatStatus(job),
    subtitleColor: job.state === 'failed' ? 'error' : 'primaryText',
  });
}
