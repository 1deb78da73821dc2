import type { Locator, Page } from '@playwright/test';
import {
  BASE_LETTERS,
  computeDigitKey,
  type LetterDigit,
} from '../../src/core/languages/digitKey';

const LONG_PRESS_DURATION_MS = 800;
const SWIPE_DWELL_MS = 80;
const SWIPE_TRAVEL_MS = 30;

/** `key` is a test ID without its "key-" prefix. */
export function getKey(page: Page, key: string) {
  return page.getByTestId('watch').getByTestId(`key-${key}`);
}

export function getSuggestion(page: Page, text: string) {
  return page.getByTestId(/^suggestion-/).getByText(text, { exact: true });
}

/** A string gives one key per character. */
export async function tapKeys(page: Page, keys: string | string[]) {
  for (const key of keys) {
    await getKey(page, key).click();
  }
}

/** Types letters a-z. The keyboard must be in multi-tap mode. */
export async function spellText(page: Page, text: string) {
  const composingText = page
    .getByTestId('keyboard')
    .getByTestId('preview-composing');
  let previousDigit;
  for (const letter of text) {
    const digit = computeDigitKey(letter) as LetterDigit;
    if (digit === previousDigit) {
      await composingText.waitFor({ state: 'hidden' });
    }
    // One call sends all taps at once, so a slow machine cannot pass the timeout between them.
    await getKey(page, digit).click({
      clickCount: BASE_LETTERS[digit].indexOf(letter) + 1,
    });
    previousDigit = digit;
  }
}

export async function longPressElement(element: Locator) {
  const page = element.page();
  await element.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.up();
}

export async function getElementCenter(element: Locator) {
  const box = await element.boundingBox();
  if (box === null) {
    throw new Error(`element ${element} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Moves the mouse across the keys, resting on each, and returns a function that
 * releases it. The events carry their own times, so a slow machine draws the same stroke.
 */
export async function dragAcrossKeys(page: Page, digits: string) {
  const points = await Promise.all(
    [...digits].map(digit => getElementCenter(getKey(page, digit))),
  );
  const session = await page.context().newCDPSession(page);
  let timeMs = Date.now();

  function sendEvent(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    pointIndex: number,
    delayMs: number,
  ) {
    timeMs += delayMs;
    return session.send('Input.dispatchMouseEvent', {
      type,
      ...points[pointIndex],
      button: 'left',
      timestamp: timeMs / 1000,
    });
  }

  // Sent together, so that the long press timer cannot run between them.
  await Promise.all([
    sendEvent('mousePressed', 0, 0),
    sendEvent('mouseMoved', 1, SWIPE_TRAVEL_MS),
  ]);
  for (let index = 2; index < points.length; index++) {
    await sendEvent('mouseMoved', index - 1, SWIPE_DWELL_MS);
    await sendEvent('mouseMoved', index, SWIPE_TRAVEL_MS);
  }
  return () => sendEvent('mouseReleased', points.length - 1, SWIPE_DWELL_MS);
}
