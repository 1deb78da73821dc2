import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  testMatch: '*.spec.ts',
  outputDir: '../build/e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    viewport: { width: 1280, height: 960 },
  },
});
