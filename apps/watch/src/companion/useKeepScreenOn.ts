import { useEffect } from 'react';
import { useWatchRuntime } from '../runtime/WatchProvider';

/** A watch whose screen turns off pauses the app, which ends the link. */
export function useKeepScreenOn(isActive = true): void {
  const { appLifecycle } = useWatchRuntime().services;
  useEffect(
    () => (isActive ? appLifecycle.keepScreenOn() : undefined),
    [appLifecycle, isActive],
  );
}
