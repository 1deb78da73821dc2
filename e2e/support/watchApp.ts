import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import {
  DRAG_STEP_COUNT,
  dragAcrossElement,
  getElementCenter,
} from './pointer';
import { createTranslator } from './translator';

const SWIPE_DISTANCE_PX = 160;

/** Finds a control of the focused screen by its label, without the detail that may follow it. */
export function getControl(page: Page, label: string) {
  const selector = `[aria-label=${JSON.stringify(
    label,
  )}], [aria-label^=${JSON.stringify(`${label}, `)}]`;
  return page
    .getByTestId('watch')
    .locator(`:is(${selector}):not([aria-hidden="true"] *)`);
}

/** Presses the controls with these strings in turn, in the preview's language. */
export async function pressControls(page: Page, ...keys: ParseKeys[]) {
  const t = await createTranslator(page);
  for (const key of keys) {
    await getControl(page, t(key)).click();
  }
}

export async function waitForControl(page: Page, key: ParseKeys) {
  const t = await createTranslator(page);
  await getControl(page, t(key)).waitFor();
}

export async function rotateCrown(page: Page, wheelDelta: number) {
  await page.getByTestId('watch').hover();
  await page.mouse.wheel(0, wheelDelta);
}

export async function swipeBack(page: Page) {
  await dragAcrossElement(page.getByTestId('watch'), SWIPE_DISTANCE_PX, 0);
}

/** Drags the handle of one row onto that of another, and leaves the mouse button down. */
export async function dragRow(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const { x, y } = await getElementCenter(handles.nth(toIndex));
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
}

/** Ticks a box in the preview's stand-in for the system keyboard settings, and returns to the app. */
export async function changeSystemSetting(
  page: Page,
  label: 'Nonet enabled' | 'Nonet selected',
) {
  await page.getByLabel(label).click();
  await page.getByRole('button', { name: 'Return to app' }).click();
}
