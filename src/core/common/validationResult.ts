export type ValidationResult<Value, ErrorCode extends string> =
  | { isValid: true; value: Value }
  | { isValid: false; errorCode: ErrorCode };
