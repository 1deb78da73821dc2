import type { Page } from '@playwright/test';
import { tapKeys } from '../../../e2e/support/keyboard';
import {
  changeSystemSetting,
  dragRow,
  getControl,
  pressControls,
  rotateCrown,
  swipeBack,
  waitForControl,
} from '../../../e2e/support/watchApp';
import type { Scene } from '../scene';

/** Overwrites one entry of the watch's memory, which the preview keeps in IndexedDB. */
async function corruptMemoryEntry(
  page: Page,
  memoryPart: 'values' | 'files',
  entryKey: string,
): Promise<void> {
  await page.evaluate(
    ([part, key]) =>
      new Promise(resolve => {
        const request = indexedDB.open(`nonet-watch-${part}`);
        request.addEventListener('success', () => {
          const transaction = request.result.transaction(part, 'readwrite');
          transaction
            .objectStore(part)
            .put(part === 'files' ? new Uint8Array(1) : '{', key);
          transaction.addEventListener('complete', () => resolve(null));
        });
      }),
    [memoryPart, entryKey],
  );
}

export const scenes: Scene[] = [
  {
    name: 'app-first-run',
    device: 'watch',
    options: { surface: 'app', data: 'none' },
    async run({ page, captureScreen }) {
      await captureScreen('app-first-run');
      await pressControls(page, 'settings.setup.enable');
      await changeSystemSetting(page, 'Nonet enabled');
      await captureScreen('app-first-run-choose');
      await pressControls(page, 'settings.setup.select');
      await changeSystemSetting(page, 'Nonet selected');
      await rotateCrown(page, 440);
      await captureScreen('app-first-run-language');
      await pressControls(page, 'settings.setup.addEnglish', 'common.done');
      await rotateCrown(page, 1200);
      await captureScreen('app-first-run-ready');
      await pressControls(page, 'settings.setup.tryIt');
      await tapKeys(page, '43556');
      await captureScreen('app-first-run-trial');
    },
  },
  {
    name: 'app-empty',
    device: 'watch',
    options: { surface: 'app', data: 'none' },
    async run({ page, captureScreen }) {
      await page.getByLabel('No system keyboard settings').click();
      await pressControls(page, 'settings.setup.enable');
      await captureScreen('app-first-run-manual-steps');
      await pressControls(page, 'common.done', 'settings.setup.skip');
      await captureScreen('app-home-not-set-up');
      for (const section of ['languages', 'dictionary', 'aliases'] as const) {
        await pressControls(page, `settings.${section}.title`);
        await captureScreen(`app-${section}-empty`);
        await swipeBack(page);
      }
    },
  },
  {
    name: 'app-languages',
    device: 'watch',
    options: { surface: 'app', data: 'sample' },
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.languages.title');
      await captureScreen('app-languages');
      await dragRow(page, 0, 1);
      await captureScreen('app-languages-drag');
      await page.mouse.up();
      await getControl(page, 'English').first().click();
      await captureScreen('app-language');
      await pressControls(page, 'common.delete');
      await captureScreen('app-language-delete');
    },
  },
  {
    name: 'app-install',
    device: 'watch',
    options: { surface: 'app' },
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.languages.title', 'common.add');
      await captureScreen('app-install-list');
      await page.getByLabel('Storage full').click();
      await getControl(page, 'Deutsch').click();
      await waitForControl(page, 'common.retry');
      await captureScreen('app-install-failed');
      await page.getByLabel('Storage full').click();
      await page.route('**/*.zip', async route => {
        await captureScreen('app-install-progress');
        await route.continue();
      });
      await pressControls(page, 'common.retry');
      await page.getByRole('heading', { name: 'Deutsch' }).waitFor();
      await captureScreen('app-install-done');
    },
  },
  {
    name: 'app-damaged',
    device: 'watch',
    options: { surface: 'app' },
    async run({ page, captureScreen }) {
      await corruptMemoryEntry(page, 'values', 'persist:aliases/entries');
      await corruptMemoryEntry(page, 'files', 'packs/en.pack');
      await page.reload();
      await getControl(page, 'English').waitFor();
      await captureScreen('app-home-notices');
      await getControl(page, 'English').click();
      await captureScreen('app-language-damaged');
      await swipeBack(page);
      await pressControls(page, 'settings.storage.invalidData');
      await captureScreen('app-data-damaged');
    },
  },
];
