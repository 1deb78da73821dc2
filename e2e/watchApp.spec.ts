import { expect, test } from '@playwright/test';
import { tapKeys } from './support/keyboard';
import { dragAcrossElement } from './support/pointer';
import { openPreview } from './support/preview';
import {
  changeSystemSetting,
  dragRow,
  getControl,
  pressControls,
  rotateCrown,
  swipeBack,
} from './support/watchApp';

test('a new user goes from the first run to a first message', async ({
  page,
}) => {
  const { hostText } = await openPreview(page, {
    surface: 'app',
    data: 'none',
  });

  await pressControls(page, 'settings.setup.enable');
  await changeSystemSetting(page, 'Nonet enabled');
  await pressControls(page, 'settings.setup.select');
  await changeSystemSetting(page, 'Nonet selected');
  await pressControls(page, 'settings.setup.addEnglish', 'common.done');
  await expect(getControl(page, 'English, Done')).toBeVisible();
  await pressControls(page, 'common.done');
  await expect(getControl(page, 'Languages, English')).toBeVisible();
  await swipeBack(page);
  await tapKeys(page, '43556096753');

  await expect(hostText).toHaveText('Hello world');
});

test('dragging a language changes its priority', async ({ page }) => {
  await openPreview(page, { surface: 'app', data: 'sample' });
  await pressControls(page, 'settings.languages.title');

  await dragRow(page, 0, 1);
  await page.mouse.up();

  await expect(getControl(page, 'Deutsch, Priority 1')).toBeVisible();
  await expect(getControl(page, 'English, Priority 2')).toBeVisible();
});

test('a swipe that starts on a row goes back without pressing it', async ({
  page,
}) => {
  await openPreview(page, { surface: 'app' });
  await pressControls(page, 'settings.preferences.title');

  await swipeBack(page);

  await expect(getControl(page, 'Preferences')).toBeVisible();
});

test('the crown scrolls Home to its last row', async ({ page }) => {
  await openPreview(page, { surface: 'app' });
  await getControl(page, 'Languages').hover();

  await rotateCrown(page, 2000);

  await expect(getControl(page, 'About')).toBeInViewport({ ratio: 1 });
});

test('dragging Home scrolls it without pressing a row', async ({ page }) => {
  const { watch } = await openPreview(page, { surface: 'app' });
  await getControl(page, 'Languages').hover();

  await dragAcrossElement(watch, 0, -160);

  await expect(getControl(page, 'Preferences')).toBeInViewport();
});
