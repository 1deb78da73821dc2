import { useRef } from 'react';
import { useCrown } from '../runtime/useCrown';
import { useHaptics } from '../runtime/useHaptics';

const STEP_DISTANCE_DP = 40;

/** Reports the crown's rotation in whole steps, each time with a haptic tick. */
export function useCrownSteps(onStep: (stepCount: number) => void): void {
  const playHaptic = useHaptics();
  const pendingDistance = useRef(0);

  useCrown(distance => {
    pendingDistance.current += distance;
    const stepCount = Math.trunc(pendingDistance.current / STEP_DISTANCE_DP);
    if (stepCount !== 0) {
      pendingDistance.current = 0;
      playHaptic('tick');
      onStep(stepCount);
    }
  });
}
