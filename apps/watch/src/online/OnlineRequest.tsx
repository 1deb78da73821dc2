import type { ReactElement } from 'react';
import {
  useOnlineRequest,
  type SendOnlineRequest,
} from '../../../../src/hooks/useOnlineRequest';
import { LoadingView } from './LoadingView';
import { OnlineErrorView, type OnlineErrorViewProps } from './OnlineErrorView';

interface OnlineRequestProps<Value>
  extends Pick<OnlineErrorViewProps, 'service' | 'languageAction' | 'onBack'> {
  /** Called on mount and on Retry. */
  send: SendOnlineRequest<Value>;
  /** Omitted for a local check, which is too short for a spinner. */
  loadingTitle?: string;
  children?: (value: Value) => ReactElement;
}

/** Shows the loading and error states of one request, then its result. */
export function OnlineRequest<Value>({
  send,
  loadingTitle,
  children,
  ...errorProps
}: OnlineRequestProps<Value>): ReactElement | null {
  const request = useOnlineRequest(send);
  switch (request.status) {
    case 'loading':
      return loadingTitle ? (
        <LoadingView title={loadingTitle} onCancel={errorProps.onBack} />
      ) : null;
    case 'failed':
      return (
        <OnlineErrorView
          {...errorProps}
          errorCode={request.errorCode}
          onRetry={request.retry}
        />
      );
    case 'loaded':
      return children?.(request.value) ?? null;
  }
}
