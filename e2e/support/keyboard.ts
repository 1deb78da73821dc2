import type { Locator, Page } from '@playwright/test';
import { computeDigitKey } from '../../src/core/languages/digitKey';

const LONG_PRESS_DURATION_MS = 800;
const SWIPE_DWELL_MS = 80;
const SWIPE_STEP_COUNT = 4;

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

/** Picks each letter from the multi-tap strip, so that equal keys in a row need no pause. */
export async function spellText(page: Page, text: string) {
  for (const character of text) {
    await tapKeys(page, computeDigitKey(character));
    await getSuggestion(page, character).click();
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

/** Moves the mouse across the keys, resting on each, and leaves its button down. */
export async function dragAcrossKeys(page: Page, digits: string) {
  await getKey(page, digits[0]).hover();
  await page.mouse.down();
  for (const digit of digits.slice(1)) {
    const { x, y } = await getElementCenter(getKey(page, digit));
    await page.mouse.move(x, y, { steps: SWIPE_STEP_COUNT });
    await page.waitForTimeout(SWIPE_DWELL_MS);
  }
}
