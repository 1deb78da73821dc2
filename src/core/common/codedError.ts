/**
 * Base class of errors that a screen reports. The screen translates `code`.
 * `message` is for developers and must not contain typed text or secrets.
 */
export class CodedError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
