const TOUCH_SLOP_PX = 8;

type Axis = 'x' | 'y';

/** Returns null if `target` or an ancestor, such as a drag handle, handles the gesture. */
function findScrollView(target: Element | null, axis: Axis): Element | null {
  if (target === null || target.matches('.device-screen')) {
    return null;
  }
  const { touchAction, overflowX, overflowY } = getComputedStyle(target);
  if (touchAction === 'none') {
    return null;
  }
  const overflow = axis === 'x' ? overflowX : overflowY;
  return overflow === 'auto' || overflow === 'scroll'
    ? target
    : findScrollView(target.parentElement, axis);
}

/** Handles `pointerdown`, so that a mouse drag scrolls a list or the strip as a finger does. */
export function startDragScroll(startEvent: PointerEvent): void {
  if (startEvent.pointerType !== 'mouse') {
    return;
  }
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  let scrollView: Element | null | undefined;
  let previousEvent = startEvent;

  function scrollToPointer(event: PointerEvent): void {
    const left = previousEvent.clientX - event.clientX;
    const top = previousEvent.clientY - event.clientY;
    if (scrollView === undefined && Math.hypot(left, top) > TOUCH_SLOP_PX) {
      const axis = Math.abs(left) > Math.abs(top) ? 'x' : 'y';
      scrollView = findScrollView(startEvent.target as Element, axis);
    }
    if (scrollView && event.buttons !== 0) {
      scrollView.scrollBy({ left, top });
      previousEvent = event;
    }
  }

  function cancelClick(event: MouseEvent): void {
    if (scrollView) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointermove', scrollToPointer, options);
  window.addEventListener('click', cancelClick, { ...options, once: true });
  window.addEventListener('pointerdown', () => listeners.abort(), options);
}
