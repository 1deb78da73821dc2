import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferErrorCode } from '../../../../src/core/transfer/transferJob';
import { formatTransferError } from '../formatting/transferMessages';
import { Dialog } from './Dialog';

interface ErrorDialogProps {
  title: string;
  errorCode: TransferErrorCode;
  onDismiss: () => void;
}

export function ErrorDialog({
  title,
  errorCode,
  onDismiss,
}: ErrorDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="alert-circle-outline"
      accent="red"
      title={title}
      message={formatTransferError(errorCode, t)}
      dismissLabel={t('phone.dismiss')}
      onDismiss={onDismiss}
    />
  );
}
