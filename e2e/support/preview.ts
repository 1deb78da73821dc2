import type { Page } from '@playwright/test';
import {
  formatPreviewUrl,
  type PreviewOptions,
} from '../../dev/preview/previewOptions';

/** Opens the preview on a fresh install and returns its main regions. */
export async function openPreview(
  page: Page,
  options: Partial<PreviewOptions> = {},
) {
  await page.goto(formatPreviewUrl(options));
  const watch = page.getByTestId('watch');
  await watch.waitFor();
  return {
    watch,
    phone: page.getByTestId('phone'),
    hostText: page.getByTestId('host-text'),
  };
}

/** Waits for the watch's pending IndexedDB writes, which a reload would abort. */
export async function reloadPreview(page: Page) {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('nonet-watch-values');
        request.onsuccess = () => {
          // A read starts only after every earlier write has committed.
          const transaction = request.result.transaction('values');
          transaction.objectStore('values').count();
          transaction.oncomplete = () => resolve(null);
        };
      }),
  );
  await page.reload();
}
