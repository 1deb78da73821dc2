export type CancelTimer = () => void;

export interface Clock {
  /** Unix time in milliseconds. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Two frames, in which React Native delivers the touch events that it has queued. */
const TOUCH_DELIVERY_DELAY_MS = 32;

/**
 * Starts a timer that touch events older than `delayMs` can still cancel. After
 * a JavaScript stall an overdue timer can run before the events that were queued
 * meanwhile, so a second timer lets those arrive first.
 */
export function startTouchTimer(
  clock: Clock,
  callback: () => void,
  delayMs: number,
): CancelTimer {
  let cancelTimer = clock.startTimer(() => {
    cancelTimer = clock.startTimer(callback, TOUCH_DELIVERY_DELAY_MS);
  }, delayMs);
  return () => cancelTimer();
}
