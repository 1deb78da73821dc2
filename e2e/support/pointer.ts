import type { Locator, Page } from '@playwright/test';

// Timers and event times follow the page's clock. With that paused, a gesture
// lasts exactly as long as the test says, however slow the machine is.

const LONG_PRESS_DURATION_MS = 800;

export const DRAG_STEP_COUNT = 8;

/** Timers that started before the first call of any `page.clock` method still fire. */
export async function pauseClock(page: Page) {
  const time = Date.now();
  // `pauseAt` rejects a time that has passed.
  await page.clock.setFixedTime(time);
  await page.clock.pauseAt(time);
  await page.clock.setSystemTime(time);
}

export async function tapElement(element: Locator, tapCount = 1) {
  await element.hover();
  await pauseClock(element.page());
  await element.click({ clickCount: tapCount });
  await element.page().clock.resume();
}

export async function longPressElement(element: Locator) {
  const page = element.page();
  await element.hover();
  await pauseClock(page);
  await page.mouse.down();
  await page.clock.runFor(LONG_PRESS_DURATION_MS);
  await page.mouse.up();
  await page.clock.resume();
}

export async function getElementCenter(element: Locator) {
  const box = await element.boundingBox();
  if (box === null) {
    throw new Error(`element ${element} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags along a line whose midpoint is the centre of `element`. Distances are in px. */
export async function dragAcrossElement(
  element: Locator,
  distanceX: number,
  distanceY: number,
) {
  const { mouse } = element.page();
  const { x, y } = await getElementCenter(element);
  await mouse.move(x - distanceX / 2, y - distanceY / 2);
  await mouse.down();
  await mouse.move(x + distanceX / 2, y + distanceY / 2, {
    steps: DRAG_STEP_COUNT,
  });
  await mouse.up();
}
