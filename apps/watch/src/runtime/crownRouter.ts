import type { Subscribe } from '../../../../src/core/common/emitter';
import type { RotaryInput } from '../../../../src/core/device/watchHardware';

export interface CrownRouter {
  /** Only the most recent listener that is still subscribed receives events. */
  captureCrown: Subscribe<number>;
}

export function createCrownRouter(rotaryInput: RotaryInput): CrownRouter {
  let listeners: ((distance: number) => void)[] = [];
  rotaryInput.onRotate(distance => listeners.at(-1)?.(distance));
  return {
    captureCrown: listener => {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}
