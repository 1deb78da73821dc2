import { useEffect, useEffectEvent } from 'react';
import { useWatchRuntime } from './WatchProvider';

/** Captures the crown while `isActive`. `distance` is in dp, and positive scrolls down. */
export function useCrown(
  onRotate: (distance: number) => void,
  isActive = true,
): void {
  const { crownRouter } = useWatchRuntime();
  const handleRotate = useEffectEvent(onRotate);
  useEffect(
    () =>
      isActive
        ? crownRouter.captureCrown(distance => handleRotate(distance))
        : undefined,
    [crownRouter, isActive],
  );
}
