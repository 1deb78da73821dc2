import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; retry: () => void };

/** Calls the memoised `loadValue`. When it changes, the earlier result stays until the new one arrives. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncValue<Value> {
  const [state, setState] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    function startLoading(): void {
      loadValue().then(
        value => isCurrent && setState({ status: 'loaded', value }),
        () => isCurrent && setState({ status: 'failed', retry: startLoading }),
      );
    }
    startLoading();
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return state;
}
