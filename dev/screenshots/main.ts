import { chromium } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';
import { getChromiumLaunchOptions } from '../chromium';
import { startPreviewServer } from '../preview/previewServer';
import { runScene } from './runScene';
import type { Scene } from './scene';
import { VARIANTS } from './variants';

const { values: options } = parseArgs({
  options: {
    // Regular expressions over scene and variant names.
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    language: { type: 'string', default: 'en' },
    'font-scale': { type: 'string', default: '1' },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

function loadScenes(): Scene[] {
  const directory = join(__dirname, 'scenes');
  return readdirSync(directory)
    .flatMap((fileName): Scene[] => require(join(directory, fileName)).scenes)
    .filter(scene => scene.name.match(options.scene));
}

async function captureScenes(): Promise<void> {
  const scenes = loadScenes();
  const language = z.enum(LANGUAGE_CODES).parse(options.language);
  const fontScale = z.coerce.number().positive().parse(options['font-scale']);
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const settings = {
    browser,
    baseURL: server.url,
    language,
    fontScale,
    outputDirectory: options.output,
  };

  for (const scene of scenes) {
    const variants = VARIANTS.filter(
      ({ name, device }) =>
        device === scene.device && name.match(options.variant),
    );
    await Promise.all(
      variants.map(variant =>
        runScene(scene, variant, settings).catch(error => {
          console.error(
            `scene ${scene.name} failed on ${variant.name}: ${error}`,
          );
          process.exitCode = 1;
        }),
      ),
    );
  }
  await browser.close();
  await server.stopServer();
  console.log(
    `Screenshots of ${scenes.length} scenes are in ${options.output}`,
  );
}

captureScenes();
