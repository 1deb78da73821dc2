import type { OnlineErrorCode } from '../../src/core/online/onlineError';

export const ERROR_FAULTS = [
  'timeout',
  'unreachable',
  'rejectedKey',
  'quota',
  'badRequest',
  'serviceFailure',
  'invalidReply',
  'unsupportedLanguage',
  'textTooLong',
  'refused',
] as const satisfies OnlineErrorCode[];

/**
 * 'noAnswer' loads until the timeout. 'emptyReply' is no speech, or an empty
 * correction. 'addedContent' is a correction that the guard must reject.
 */
export const SERVICE_FAULTS = [
  'none',
  'noAnswer',
  'emptyReply',
  'addedContent',
  ...ERROR_FAULTS,
] as const;

export type ServiceFault = (typeof SERVICE_FAULTS)[number];

export function findErrorCode(
  fault: ServiceFault,
): OnlineErrorCode | undefined {
  return ERROR_FAULTS.find(errorCode => errorCode === fault);
}
