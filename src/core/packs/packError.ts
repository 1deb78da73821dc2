import { CodedError } from '../common/codedError';

export type PackErrorCode =
  | 'foreignFile'
  | 'unsupportedFormat'
  | 'truncatedPack'
  | 'damagedPack';

export class PackError extends CodedError<PackErrorCode> {}
