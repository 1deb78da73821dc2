import { useEffect, useEffectEvent, useState } from 'react';
import {
  getOnlineErrorCode,
  type OnlineErrorCode,
} from '../core/online/onlineError';

export type SendOnlineRequest<Value> = (signal: AbortSignal) => Promise<Value>;

type OnlineRequestState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; errorCode: OnlineErrorCode; retry: () => void };

/**
 * Calls `send` on mount and on `retry` only, so that a render never causes a
 * request. Unmounting cancels the request and ignores its reply.
 */
export function useOnlineRequest<Value>(
  send: SendOnlineRequest<Value>,
): OnlineRequestState<Value> {
  const [state, setState] = useState<OnlineRequestState<Value>>({
    status: 'loading',
  });
  const sendRequest = useEffectEvent(send);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function startRequest(): void {
      setState({ status: 'loading' });
      sendRequest(signal).then(
        value => !signal.aborted && setState({ status: 'loaded', value }),
        error =>
          !signal.aborted &&
          setState({
            status: 'failed',
            errorCode: getOnlineErrorCode(error),
            retry: startRequest,
          }),
      );
    }
    startRequest();
    return () => controller.abort();
  }, []);

  return state;
}
