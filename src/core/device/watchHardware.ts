import type { Subscribe } from '../common/emitter';

export type ScreenShape = 'round' | 'square';

/** `width` and `height` are in dp. */
export interface WatchScreen {
  shape: ScreenShape;
  width: number;
  height: number;
}

export type HapticEffect = 'keyPress' | 'tick' | 'longPress';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface RotaryInput {
  /** Emits the scroll distance of each crown event in dp. Positive scrolls down. */
  onRotate: Subscribe<number>;
}
