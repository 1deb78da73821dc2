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
