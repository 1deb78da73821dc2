import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferJob } from '../../../../src/core/transfer/transferJob';
import { StatusView } from '../components/StatusView';
import { describeJob } from './describeJob';

const SUCCESS_DURATION_MS = 3000;

interface TransferResultProps {
  /** In the state 'done' or 'failed'. */
  job: TransferJob;
  onClose: () => void;
}

export function TransferResult({
  job,
  onClose,
}: TransferResultProps): ReactElement {
  const { t } = useTranslation();
  const isDone = job.state === 'done';
  const action = {
    label: t(isDone ? 'common.done' : 'transfer.close'),
    onPress: onClose,
  };

  useEffect(() => {
    if (!isDone) {
      return undefined;
    }
    const timer = setTimeout(onClose, SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [job.id, isDone, onClose]);

  if (isDone) {
    return (
      <StatusView
        icon="check"
        accent="green"
        title={describeJob(job, 'done', t)}
        action={action}
      />
    );
  }
  if (job.errorCode === 'linkLost') {
    return (
      <StatusView
        icon="cellphone-off"
        accent="amber"
        title={t('transfer.paused')}
        message={t('transfer.linkLost')}
        action={action}
      />
    );
  }
  return (
    <StatusView
      icon="alert-circle-outline"
      accent="red"
      title={t('transfer.failed')}
      message={t(
        job.errorCode === 'watchStorageFull'
          ? 'transfer.watchStorageFull'
          : 'transfer.seePhone',
      )}
      action={action}
    />
  );
}
