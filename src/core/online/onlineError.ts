import { CodedError } from '../common/codedError';

export type OnlineErrorCode =
  | 'notSetUp'
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'rejectedKey'
  | 'quota'
  | 'badRequest'
  | 'serviceFailure'
  | 'invalidReply'
  | 'unsupportedLanguage'
  | 'textTooLong'
  | 'refused'
  | 'contentChanged'
  | 'noSpeech'
  | 'microphoneUnavailable'
  | 'unexpected';

/** Never has a `cause`, because an HTTP client's error holds the key and the text. */
export class OnlineError extends CodedError<OnlineErrorCode> {}

export function getOnlineErrorCode(error: unknown): OnlineErrorCode {
  return error instanceof OnlineError ? error.code : 'unexpected';
}
