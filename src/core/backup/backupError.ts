import { CodedError } from '../common/codedError';

export const BACKUP_ERROR_CODES = [
  'damagedBackup',
  'oversizedBackup',
  'foreignBackup',
  'newerBackup',
  'tooManyWords',
  'tooManyAliases',
] as const;

export type BackupErrorCode = (typeof BACKUP_ERROR_CODES)[number];

export class BackupError extends CodedError<BackupErrorCode> {}
