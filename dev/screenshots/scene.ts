import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../preview/previewOptions';

export interface SceneContext {
  page: Page;
  /** Writes a screenshot of the scene's device as `<name>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

/**
 * Preview actions that start from a fresh install. Each file in scenes/ exports
 * `scenes`. They run in every interface language, so they locate by test ID.
 */
export interface Scene {
  name: string;
  device: 'watch' | 'phone';
  options?: Partial<PreviewOptions>;
  run(context: SceneContext): Promise<void>;
}
