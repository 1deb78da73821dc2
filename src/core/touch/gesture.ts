import type { GridKeyId, KeyId } from './keyboardLayout';
import type { GridPoint, SwipeSample } from './touchDecoder';

export type DigitKeyId = GridKeyId | '0';

/** The times are native event times. */
export interface KeyTouch {
  point: GridPoint;
  releasePoint: GridPoint;
  pressTimeMs: number;
  releaseTimeMs: number;
}

export interface Swipe {
  samples: readonly SwipeSample[];
  /** The first key, the last key and every key that was held between them. */
  digits: string;
}

export type Gesture =
  /** `touch` is null for a press by a screen reader or by key repeat. */
  | { type: 'keyPressed'; key: KeyId; touch: KeyTouch | null }
  | { type: 'keyLongPressed'; key: KeyId }
  /** The digits so far of a swipe in 123 mode. Empty if it did not end as a swipe. */
  | { type: 'digitsSwiped'; digits: string }
  | { type: 'swipeEnded'; swipe: Swipe };

export function isDigitKey(target: string): target is DigitKeyId {
  return /^\d$/.test(target);
}
