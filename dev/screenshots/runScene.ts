import type { Browser } from '@playwright/test';
import { join } from 'node:path';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { formatPreviewUrl } from '../preview/previewOptions';
import type { Scene } from './scene';
import type { Variant } from './variants';

const ANIMATION_DURATION_MS = 350;
const ACTION_TIMEOUT_MS = 30_000;
const INTER_X_HEIGHT_RATIO = 0.546;

export interface CaptureSettings {
  browser: Browser;
  baseURL: string;
  language: LanguageCode;
  fontScale: number;
  outputDirectory: string;
}

/** Browsers have no font scale. The excluded elements set `allowFontScaling` to false. */
function createFontScaleStyle(fontScale: number): string {
  return `.device-screen :is([dir], input):not([aria-hidden], [data-testid="keyboard"] *, [data-testid="pairing-code"]) {
    font-size-adjust: ${INTER_X_HEIGHT_RATIO * fontScale} !important;
  }`;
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
      formatPreviewUrl({ ...scene.options, ...variant.options, language }),
    );
    await frame.waitFor();
    if (fontScale !== 1) {
      await page.addStyleTag({ content: createFontScaleStyle(fontScale) });
    }
    await scene.run({ page, captureScreen });
  } finally {
    await page.close();
  }
}
