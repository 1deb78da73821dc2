import type { AliasErrorCode, AliasInput } from './aliases';

/** Returns the field of a form beside which `errorCode` is shown. */
export function getAliasErrorField(
  errorCode: AliasErrorCode,
): keyof AliasInput {
  return errorCode === 'emptyReplacement' || errorCode === 'replacementTooLong'
    ? 'replacement'
    : 'trigger';
}
