import type { OnlineErrorCode } from '../onlineError';

interface ErrorRule {
  status: number;
  /** Searched in the whole body, because providers nest their errors differently. */
  bodyPattern?: RegExp;
  code: OnlineErrorCode;
}

/** The first match applies. Google reports an invalid key as 400 and a quota as 403. */
const ERROR_RULES: ErrorRule[] = [
  { status: 400, bodyPattern: /api[ _]key/i, code: 'rejectedKey' },
  { status: 400, bodyPattern: /content_(filter|policy)/i, code: 'refused' },
  { status: 400, bodyPattern: /context_length|too long/i, code: 'textTooLong' },
  {
    status: 400,
    bodyPattern: /(bad|target|unsupported|supported for) language/i,
    code: 'unsupportedLanguage',
  },
  { status: 401, code: 'rejectedKey' },
  { status: 402, code: 'quota' },
  { status: 403, bodyPattern: /(limit|quota)[ _]?exceeded/i, code: 'quota' },
  { status: 403, code: 'rejectedKey' },
  { status: 408, code: 'timeout' },
  { status: 413, code: 'textTooLong' },
  { status: 429, code: 'quota' },
];

export function classifyHttpError(
  status: number,
  body: unknown,
): OnlineErrorCode {
  const bodyText = JSON.stringify(body);
  const matchingRule = ERROR_RULES.find(
    rule =>
      rule.status === status && (rule.bodyPattern?.test(bodyText) ?? true),
  );
  return (
    matchingRule?.code ?? (status >= 500 ? 'serviceFailure' : 'badRequest')
  );
}
