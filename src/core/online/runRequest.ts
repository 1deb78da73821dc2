import { assertOnline, type Connectivity } from './connectivity';
import { isSecureUrl } from './endpoint';
import { OnlineError } from './onlineError';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestContext {
  connectivity: Connectivity;
  url: string;
  signal: AbortSignal;
}

/**
 * Applies the rules of every request: HTTPS only, nothing while offline, the
 * timeout and cancellation. `send` must reject when its signal aborts.
 */
export async function runRequest<Reply>(
  { connectivity, url, signal }: RequestContext,
  send: (signal: AbortSignal) => Promise<Reply>,
): Promise<Reply> {
  if (!isSecureUrl(url)) {
    throw new OnlineError('badRequest', 'url is not a plain HTTPS URL');
  }
  await assertOnline(connectivity);
  if (signal.aborted) {
    throw new Error('signal aborted before the request was sent');
  }

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    return await send(controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    throw hasTimedOut
      ? new OnlineError('timeout', `no reply in ${REQUEST_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
