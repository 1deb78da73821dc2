import type { TFunction } from 'i18next';
import {
  requiresModel,
  type Endpoint,
  type ServiceName,
} from '../core/online/endpoint';
import type { OnlineErrorCode } from '../core/online/onlineError';

export function formatOnlineError(
  service: ServiceName,
  errorCode: OnlineErrorCode,
  t: TFunction,
): string {
  return errorCode === 'offline'
    ? t(`online.offline.${service}`)
    : t(`online.errors.${errorCode}`);
}

export function formatEndpointLabel(
  service: ServiceName,
  field: keyof Endpoint,
  t: TFunction,
): string {
  return field === 'model' && !requiresModel(service)
    ? t('online.form.optionalModel')
    : t(`online.form.${field}`);
}
