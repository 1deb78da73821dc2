import type { TFunction } from 'i18next';
import {
  MAX_ALIAS_COUNT,
  MAX_REPLACEMENT_LENGTH,
  MAX_TRIGGER_LENGTH,
  type AliasErrorCode,
} from '../core/dictionary/aliases';
import {
  MAX_USER_WORD_COUNT,
  MAX_WORD_LENGTH,
  type WordErrorCode,
} from '../core/dictionary/userWords';

export type ValidationErrorCode = WordErrorCode | AliasErrorCode;

const LIMIT_BY_ERROR_CODE: Partial<Record<ValidationErrorCode, number>> = {
  wordTooLong: MAX_WORD_LENGTH,
  tooManyWords: MAX_USER_WORD_COUNT,
  triggerTooLong: MAX_TRIGGER_LENGTH,
  replacementTooLong: MAX_REPLACEMENT_LENGTH,
  tooManyAliases: MAX_ALIAS_COUNT,
};

export function formatValidationError(
  errorCode: ValidationErrorCode,
  t: TFunction,
): string {
  return t(`validation.${errorCode}`, {
    limit: LIMIT_BY_ERROR_CODE[errorCode],
  });
}
