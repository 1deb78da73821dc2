import type { TouchSample } from '../../core/touch/touchSample';

/** The drag distance that moves the cursor by one grapheme, in dp. */
const CURSOR_STEP_DISTANCE = 8;

interface PreviewGestureHandlers {
  onDrag: (stepCount: number) => void;
  onTap: (x: number) => void;
}

/** Follows the first finger on the preview. A stroke that never moves the cursor is a tap. */
export function createPreviewGesture({
  onDrag,
  onTap,
}: PreviewGestureHandlers): (sample: TouchSample) => void {
  let stroke: { pointerId: number; x: number; isDrag: boolean } | null = null;

  return ({ phase, pointerId, x }) => {
    if (phase === 'down') {
      stroke ??= { pointerId, x, isDrag: false };
      return;
    }
    if (stroke?.pointerId !== pointerId) {
      return;
    }
    if (phase === 'move') {
      const stepCount = Math.trunc((x - stroke.x) / CURSOR_STEP_DISTANCE);
      if (stepCount !== 0) {
        stroke = {
          pointerId,
          x: stroke.x + stepCount * CURSOR_STEP_DISTANCE,
          isDrag: true,
        };
        onDrag(stepCount);
      }
      return;
    }
    if (phase === 'up' && !stroke.isDrag) {
      onTap(stroke.x);
    }
    stroke = null;
  };
}
