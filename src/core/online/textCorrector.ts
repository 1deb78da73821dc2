import { preservesContent } from './correctionGuard';
import { OnlineError } from './onlineError';
import { assertTextLength } from './textLimit';

export interface TextCorrector {
  /** Resolves with the model's unchecked reply, which can be empty. Rejects with an `OnlineError`. */
  correct(text: string, signal: AbortSignal): Promise<string>;
}

/** Resolves with `text` if the reply is empty, and rejects if the reply adds or drops content. */
export async function correctText(
  corrector: TextCorrector,
  text: string,
  signal: AbortSignal,
): Promise<string> {
  assertTextLength(text);
  const reply = (await corrector.correct(text, signal)).trim();
  if (reply === '') {
    return text;
  }
  if (!preservesContent(text, reply)) {
    throw new OnlineError('contentChanged', 'reply adds or drops content');
  }
  return reply;
}
