import type { KeyboardController } from '../../src/core/input/keyboardController';
import { isDigitKey } from '../../src/core/touch/gesture';
import { getIconCenter } from '../../src/core/touch/hitTest';
import type { KeyId } from '../../src/core/touch/keyboardLayout';
import { LONG_PRESS_MS } from '../../src/core/touch/strokeRecognizer';
import type { TimedPoint, TouchSample } from '../../src/core/touch/touchSample';
import type { VirtualClock } from './virtualClock';

// Together these put consecutive taps 100 ms apart.
const TAP_DURATION_MS = 50;
const STROKE_PAUSE_MS = 50;

export interface TouchSimulator {
  /** Plays one finger stroke. The points are in dp, and their times count from the stroke's start. */
  playStroke(points: readonly TimedPoint[]): void;
  /** Touches the centre of `key` for `durationMs`, by default as a tap. */
  pressKey(key: KeyId, durationMs?: number): void;
  longPressKey(key: KeyId): void;
  /** Taps each of the characters 0-9, * and #. */
  tapKeys(characters: string): void;
}

export function toKeyId(character: string): KeyId {
  if (isDigitKey(character)) {
    return character;
  }
  if (character === '*' || character === '#') {
    return character === '*' ? 'star' : 'hash';
  }
  throw new RangeError(`character "${character}" is not 0-9, * or #`);
}

export function createTouchSimulator(
  controller: KeyboardController,
  clock: VirtualClock,
): TouchSimulator {
  function playStroke(points: readonly TimedPoint[]): void {
    clock.advanceTime(STROKE_PAUSE_MS);
    const startTime = clock.getTime();
    function sendSample(phase: TouchSample['phase'], point: TimedPoint): void {
      const timeMs = startTime + point.timeMs;
      clock.advanceTime(timeMs - clock.getTime());
      controller.handleTouch({
        phase,
        pointerId: 0,
        x: point.x,
        y: point.y,
        timeMs,
      });
    }
    sendSample('down', points[0]);
    points.slice(1, -1).forEach(point => sendSample('move', point));
    sendSample('up', points[points.length - 1]);
  }

  function pressKey(key: KeyId, durationMs = TAP_DURATION_MS): void {
    const center = getIconCenter(controller.layout, key);
    playStroke([
      { ...center, timeMs: 0 },
      { ...center, timeMs: durationMs },
    ]);
  }

  return {
    playStroke,
    pressKey,
    longPressKey: key => pressKey(key, LONG_PRESS_MS),
    tapKeys: characters =>
      [...characters].forEach(character => pressKey(toKeyId(character))),
  };
}
