import { useCallback } from 'react';
import type { HapticEffect } from '../../../../src/core/device/watchHardware';
import { useWatchRuntime } from './WatchProvider';

/** Returns a stable function that plays an effect unless haptics are turned off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { services, store } = useWatchRuntime();
  return useCallback(
    effect => {
      if (store.getState().preferences.haptics) {
        services.haptics.playEffect(effect);
      }
    },
    [services, store],
  );
}
