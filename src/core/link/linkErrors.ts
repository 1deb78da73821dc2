import { CodedError } from '../common/codedError';

export type LinkErrorCode =
  | 'linkLost'
  | 'scanTimeout'
  | 'invalidMessage'
  | 'peerRefused';

/** Ends one connection. The link then reconnects. */
export class LinkError extends CodedError<LinkErrorCode> {}

/** The reasons for which the watch refuses a phone. */
export const REFUSAL_REASONS = [
  'wrongCode',
  'codeExpired',
  'tooManyAttempts',
  'noCodeShown',
  'unknownPeer',
  'incompatibleVersion',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** Thrown on the phone when the watch refuses the handshake. */
export class RefusalError extends CodedError<RefusalReason> {}

type PairingErrorCode =
  | Exclude<RefusalReason, 'unknownPeer'>
  | 'watchNotFound'
  | 'bluetoothUnavailable';

export type PairingResult = 'paired' | 'cancelled' | PairingErrorCode;
