const TOUCH_SLOP_PX = 8;

type Axis = 'x' | 'y';

/** Returns null if an element on the way, such as a drag handle, claims the gesture. */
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
export function startDragScroll(start: PointerEvent): void {
  if (start.pointerType !== 'mouse') {
    return;
  }
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  let scrollView: Element | null | undefined;
  let previous = start;

  function scrollToPointer(event: PointerEvent): void {
    const left = previous.clientX - event.clientX;
    const top = previous.clientY - event.clientY;
    if (scrollView === undefined && Math.hypot(left, top) > TOUCH_SLOP_PX) {
      const axis = Math.abs(left) > Math.abs(top) ? 'x' : 'y';
      scrollView = findScrollView(start.target as Element, axis);
    }
    if (scrollView && event.buttons !== 0) {
      scrollView.scrollBy({ left, top });
      previous = event;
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
