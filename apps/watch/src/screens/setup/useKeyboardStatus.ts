import { useEffect, useState } from 'react';
import type { KeyboardStatus } from '../../../../../src/core/device/keyboardSetup';
import { useObservable } from '../../../../../src/hooks/useObservable';
import { useWatchRuntime } from '../../runtime/WatchProvider';

/** Reads the status whenever the app returns to the foreground. Null until the first answer. */
export function useKeyboardStatus(): KeyboardStatus | null {
  const { keyboardSetup, appLifecycle } = useWatchRuntime().services;
  const isForeground = useObservable(appLifecycle.isForeground);
  const [status, setStatus] = useState<KeyboardStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      keyboardSetup.getStatus().then(setStatus);
    }
  }, [keyboardSetup, isForeground]);

  return status;
}
