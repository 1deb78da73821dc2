import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Finds Chromium through CHROMIUM_PATH or PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(
        ', ',
      )} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
