import { createObservable, type Observable } from '../common/observable';
import type { HapticEffect } from '../device/watchHardware';
import { startTouchTimer, type CancelTimer, type Clock } from '../input/clock';
import { MIN_DWELL_MS } from './dwellTracker';
import { isDigitKey, type Gesture } from './gesture';
import type { KeyboardLayout, KeyId, Point } from './keyboardLayout';
import { startStroke, type Stroke, type StrokeContext } from './stroke';
import type { TouchSample } from './touchSample';

export const LONG_PRESS_MS = 450;

// Each delay is extended by the two frames of `startTouchTimer`.
const FIRST_REPEAT_DELAY_MS = 130;
const MIN_REPEAT_DELAY_MS = 16;
const REPEAT_DELAY_FACTOR = 0.8;

/** Digits have a long press too. Other keys are tapped however long they are held. */
const LONG_PRESS_KEYS: readonly KeyId[] = ['star', 'hash', 'mode', 'backspace'];

const NO_KEYS: readonly KeyId[] = [];
const NO_TRAIL: readonly Point[] = [];

export interface StrokeRecognizerOptions {
  layout: KeyboardLayout;
  clock: Clock;
  /** Returns null while touches are to be ignored. */
  getContext: () => StrokeContext | null;
  onGesture: (gesture: Gesture) => void;
  onHaptic: (effect: HapticEffect) => void;
}

/** Turns touch samples into gestures. It decides by event times, and by timers only while no event comes. */
export interface StrokeRecognizer {
  pressedKeys: Observable<readonly KeyId[]>;
  swipeTrail: Observable<readonly Point[]>;
  handleTouch: (sample: TouchSample) => void;
  cancelStroke: () => void;
}

interface ActiveTouch {
  pointerId: number;
  stroke: Stroke;
  isLongPress: boolean;
  previewDigits: string;
}

function canLongPress({ stroke, isLongPress }: ActiveTouch): boolean {
  const hasLongPress =
    isDigitKey(stroke.key) || LONG_PRESS_KEYS.includes(stroke.key);
  return hasLongPress && !isLongPress && !stroke.hasMoved();
}

export function createStrokeRecognizer(
  options: StrokeRecognizerOptions,
): StrokeRecognizer {
  const { layout, clock, getContext, onGesture, onHaptic } = options;
  const pressedKeys = createObservable(NO_KEYS);
  const swipeTrail = createObservable(NO_TRAIL);
  let activeTouch: ActiveTouch | null = null;
  let cancelTimer: CancelTimer | undefined;

  function repeatBackspace(delayMs: number): void {
    const nextDelayMs = Math.max(
      delayMs * REPEAT_DELAY_FACTOR,
      MIN_REPEAT_DELAY_MS,
    );
    cancelTimer = startTouchTimer(
      clock,
      () => repeatBackspace(nextDelayMs),
      delayMs,
    );
    onHaptic('tick');
    onGesture({ type: 'keyPressed', key: 'backspace', touch: null });
  }

  function triggerLongPress(touch: ActiveTouch): void {
    if (!canLongPress(touch)) {
      return;
    }
    cancelTimer?.();
    touch.isLongPress = true;
    if (touch.stroke.key === 'backspace') {
      repeatBackspace(FIRST_REPEAT_DELAY_MS);
    } else {
      onHaptic('longPress');
      onGesture({ type: 'keyLongPressed', key: touch.stroke.key });
    }
  }

  function endStroke(gesture: Gesture | null): void {
    const hasPreview = Boolean(activeTouch?.previewDigits);
    cancelTimer?.();
    activeTouch = null;
    pressedKeys.setValue(NO_KEYS);
    swipeTrail.setValue(NO_TRAIL);
    if (hasPreview && gesture?.type !== 'swipeEnded') {
      onGesture({ type: 'digitsSwiped', digits: '' });
    }
    if (gesture) {
      onGesture(gesture);
    }
  }

  function previewDigits(touch: ActiveTouch, digits: string): void {
    if (digits !== touch.previewDigits) {
      touch.previewDigits = digits;
      onHaptic('tick');
      onGesture({ type: 'digitsSwiped', digits });
    }
  }

  function releaseTouch(touch: ActiveTouch): void {
    const gesture = touch.isLongPress ? null : touch.stroke.toGesture();
    if (gesture?.type === 'swipeEnded' && touch.previewDigits !== '') {
      previewDigits(touch, gesture.swipe.digits);
    }
    endStroke(gesture);
  }

  function startTouch(sample: TouchSample): void {
    // A second finger ends the first one's stroke, so overlapping taps keep their order.
    // The same finger means that the end of its last stroke was lost.
    if (activeTouch?.pointerId === sample.pointerId) {
      endStroke(null);
    } else if (activeTouch) {
      releaseTouch(activeTouch);
    }
    const context = getContext();
    const stroke = context && startStroke(layout, sample, context);
    if (stroke) {
      const touch = {
        pointerId: sample.pointerId,
        stroke,
        isLongPress: false,
        previewDigits: '',
      };
      activeTouch = touch;
      cancelTimer = startTouchTimer(
        clock,
        () => triggerLongPress(touch),
        LONG_PRESS_MS,
      );
      pressedKeys.setValue([stroke.key]);
      onHaptic('keyPress');
    }
  }

  function moveTouch(touch: ActiveTouch, sample: TouchSample): void {
    const { stroke } = touch;
    stroke.addPoint(sample);
    if (!pressedKeys.getValue().includes(stroke.getPressedKey())) {
      pressedKeys.setValue([stroke.getPressedKey()]);
    }
    swipeTrail.setValue(stroke.getTrail() ?? NO_TRAIL);
    const digits = stroke.getSwipedDigits();
    if (digits) {
      previewDigits(touch, digits.held);
      // A resting finger sends no events. This timer affects only the preview.
      cancelTimer?.();
      cancelTimer = startTouchTimer(
        clock,
        () => previewDigits(touch, digits.final),
        MIN_DWELL_MS,
      );
    }
    if (sample.timeMs - stroke.start.timeMs >= LONG_PRESS_MS) {
      triggerLongPress(touch);
    }
  }

  function handleTouch(sample: TouchSample): void {
    const touch =
      activeTouch?.pointerId === sample.pointerId ? activeTouch : null;
    if (sample.phase === 'down') {
      startTouch(sample);
    } else if (touch && sample.phase === 'cancel') {
      endStroke(null);
    } else if (touch) {
      if (!touch.isLongPress) {
        moveTouch(touch, sample);
      }
      if (sample.phase === 'up') {
        releaseTouch(touch);
      }
    }
  }

  return {
    pressedKeys,
    swipeTrail,
    handleTouch,
    cancelStroke: () => endStroke(null),
  };
}
