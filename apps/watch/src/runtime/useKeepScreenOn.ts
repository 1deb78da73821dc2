import { useEffect } from 'react';
import { useWatchRuntime } from './WatchProvider';

/** A watch whose screen turns off pauses the app, which ends the link or the editor session. */
export function useKeepScreenOn(isActive = true): void {
  const { appLifecycle } = useWatchRuntime().services;
  useEffect(
    () => (isActive ? appLifecycle.keepScreenOn() : undefined),
    [appLifecycle, isActive],
  );
}
