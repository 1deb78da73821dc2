import type { TFunction } from 'i18next';
import { MAX_BACKUP_BYTES } from '../../../../src/core/backup/backupArchive';
import { MAX_TRANSFER_BYTES } from '../../../../src/core/transfer/chunkedFile';
import type { TransferErrorCode } from '../../../../src/core/transfer/transferJob';
import { formatFileSize } from '../../../../src/localization/formatters';
import { formatValidationError } from '../../../../src/localization/validationMessages';

export function formatTransferError(
  errorCode: TransferErrorCode,
  t: TFunction,
): string {
  if (errorCode === 'tooManyWords' || errorCode === 'tooManyAliases') {
    return formatValidationError(errorCode, t);
  }
  const limitBytes =
    errorCode === 'oversizedBackup' ? MAX_BACKUP_BYTES : MAX_TRANSFER_BYTES;
  return t(`phone.transfer.errors.${errorCode}`, {
    limit: formatFileSize(limitBytes, t),
  });
}
