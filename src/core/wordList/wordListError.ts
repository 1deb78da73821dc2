import { CodedError } from '../common/codedError';

type WordListErrorCode =
  | 'tooLarge'
  | 'tooManyWords'
  | 'tooManyLines'
  | 'notUtf8Text'
  | 'unbalancedQuote'
  | 'empty';

/** The refusal of a whole file. A problem with one entry is a `SkippedLine` instead. */
export class WordListError extends CodedError<WordListErrorCode> {
  /** 1-based. Set for 'unbalancedQuote'. */
  readonly lineNumber?: number;

  constructor(code: WordListErrorCode, message: string, lineNumber?: number) {
    super(code, message);
    this.lineNumber = lineNumber;
  }
}
