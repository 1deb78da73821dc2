import type { Browser } from '@playwright/test';
import { join } from 'node:path';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { formatPreviewUrl } from '../preview/previewOptions';
import type { Scene } from './scene';
import type { Variant } from './variants';

const ANIMATION_DURATION_MS = 350;
const ACTION_TIMEOUT_MS = 30_000;

export interface CaptureSettings {
  browser: Browser;
  baseURL: string;
  language: LanguageCode;
  fontScale: number;
  outputDirectory: string;
}

export async function runScene(
  scene: Scene,
  variant: Variant,
  { browser, baseURL, language, fontScale, outputDirectory }: CaptureSettings,
): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    viewport: { width: 1280, height: 960 },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(`${scene.name}: ${error.stack}`));
  const frame = page.getByTestId(scene.device);

  async function captureScreen(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await frame.screenshot({
      path: join(outputDirectory, variant.name, `${name}.png`),
    });
  }

  try {
    await page.goto(
      formatPreviewUrl({
        ...scene.options,
        ...variant.options,
        language,
        fontScale: String(fontScale),
      }),
    );
    await frame.waitFor();
    await scene.run({ page, captureScreen });
  } finally {
    await page.close();
  }
}
