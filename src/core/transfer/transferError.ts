import { CodedError } from '../common/codedError';
import { RemoteError } from '../link/requests';
import { transferErrorCodeSchema, type TransferErrorCode } from './transferJob';

export class TransferError extends CodedError<TransferErrorCode> {}

/** `device` is where `error` was caught. A `RemoteError` comes from the watch. */
export function getTransferErrorCode(
  error: unknown,
  device: 'watch' | 'phone',
): TransferErrorCode {
  if (!(error instanceof CodedError)) {
    return 'unexpected';
  }
  if (error.code === 'storageFull') {
    return device === 'watch' || error instanceof RemoteError
      ? 'watchStorageFull'
      : 'phoneStorageFull';
  }
  return transferErrorCodeSchema.catch('unexpected').parse(error.code);
}
