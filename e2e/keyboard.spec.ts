import { expect, test } from '@playwright/test';
import { WATCH_SCREEN_NAMES } from '../dev/preview/previewOptions';
import {
  dragAcrossKeys,
  getKey,
  getSuggestion,
  spellText,
  tapKeys,
} from './support/keyboard';
import {
  dragAcrossElement,
  getElementCenter,
  pauseClock,
  tapElement,
} from './support/pointer';
import { openPreview, reloadPreview } from './support/preview';

for (const screen of WATCH_SCREEN_NAMES) {
  test(`types and sends a message on ${screen}`, async ({ page }) => {
    await openPreview(page, { screen });

    await tapKeys(page, [
      ...'733',
      'space',
      'shift',
      ...'9680',
      ...'288',
      'backspace',
      'space',
    ]);
    await tapKeys(page, ['mode', 'hash', '7', 'action']);

    await expect(page.getByTestId('host-action')).toHaveText(
      'send: See You at 7',
    );
  });
}

test('a swipe across 4, 6 and 3 offers "home"', async ({ page }) => {
  const { hostText } = await openPreview(page, { text: 'Back ' });

  const releaseMouse = await dragAcrossKeys(page, '463');
  await releaseMouse();
  await tapElement(getSuggestion(page, 'home'));

  await expect(hostText).toHaveText('Back home');
});

test('the crown keeps the highlighted candidate in view', async ({ page }) => {
  const { watch } = await openPreview(page, { field: 'text' });
  await tapKeys(page, '4663');

  await page.mouse.wheel(0, 400);

  await expect(watch.getByTestId('suggestion-0')).not.toBeInViewport();
  await expect(watch.locator('[aria-selected=true]')).toBeInViewport({
    ratio: 0.9,
  });
});

test('dragging the strip scrolls it without choosing a word', async ({
  page,
}) => {
  const { watch } = await openPreview(page, { field: 'text' });
  await tapKeys(page, '4663');
  await watch.getByTestId('suggestion-5').waitFor();
  await pauseClock(page);

  await dragAcrossElement(watch.getByTestId('suggestion-1'), -120, 0);

  await expect(watch.getByTestId('suggestion-0')).not.toBeInViewport();
  await expect(watch.getByTestId('preview-composing')).toHaveText('good');
});

test('a word added from the keyboard survives a reload', async ({ page }) => {
  const { watch, hostText } = await openPreview(page, { field: 'text' });
  await tapKeys(page, '9979');
  await watch.getByRole('button', { name: 'Add word…' }).click();
  await getKey(page, 'back').waitFor();
  await spellText(page, 'zyqx');
  await tapKeys(page, ['action']);
  await watch.getByRole('button', { name: 'Personal' }).click();
  await expect(hostText).toHaveText('zyqx');

  await reloadPreview(page);
  await tapKeys(page, '9979');

  await expect(watch.getByTestId('suggestion-0')).toHaveText('zyqx');
});

test('the category list jumps to the last emoji category', async ({ page }) => {
  const { watch } = await openPreview(page);
  await tapKeys(page, ['emoji']);

  await watch.getByRole('button', { name: 'Categories' }).click();
  await watch.getByRole('button', { name: 'Flags' }).click();

  await expect(watch.getByTestId('emoji-🏁')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two overlapping fingers type in the order that they landed', async ({
    page,
    context,
  }) => {
    const { hostText } = await openPreview(page, { field: 'number' });
    const session = await context.newCDPSession(page);
    const firstFinger = {
      id: 0,
      ...(await getElementCenter(getKey(page, '4'))),
    };
    const secondFinger = {
      id: 1,
      ...(await getElementCenter(getKey(page, '9'))),
    };
    await pauseClock(page);

    for (const [type, touchPoints] of [
      ['touchStart', [firstFinger]],
      ['touchStart', [firstFinger, secondFinger]],
      ['touchEnd', [firstFinger]],
      ['touchEnd', []],
    ]) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    await expect(hostText).toHaveText('49');
  });
});
