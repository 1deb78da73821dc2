import type { Page } from '@playwright/test';
import {
  BASE_LETTERS,
  computeDigitKey,
  type LetterDigit,
} from '../../src/core/languages/digitKey';
import { getElementCenter, pauseClock, tapElement } from './pointer';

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
    await tapElement(getKey(page, key));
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
    await tapElement(
      getKey(page, digit),
      BASE_LETTERS[digit].indexOf(letter) + 1,
    );
    previousDigit = digit;
  }
}

/** Moves the mouse across the keys, resting on each, and returns a function that releases it. */
export async function dragAcrossKeys(page: Page, digits: string) {
  const [firstDigit, ...otherDigits] = digits;

  async function moveToKey(digit: string, delayMs: number) {
    const { x, y } = await getElementCenter(getKey(page, digit));
    await page.clock.runFor(delayMs);
    await page.mouse.move(x, y);
  }

  await getKey(page, firstDigit).hover();
  await pauseClock(page);
  await page.mouse.down();
  await moveToKey(firstDigit, SWIPE_DWELL_MS);
  for (const digit of otherDigits) {
    await moveToKey(digit, SWIPE_TRAVEL_MS);
    await moveToKey(digit, SWIPE_DWELL_MS);
  }
  return async () => {
    await page.mouse.up();
    await page.clock.resume();
  };
}
