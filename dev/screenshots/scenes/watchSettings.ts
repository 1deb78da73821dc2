import {
  pressControls,
  rotateCrown,
  swipeBack,
  waitForControl,
} from '../../../e2e/support/watchApp';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'app-preferences',
    device: 'watch',
    options: { surface: 'app', data: 'sample' },
    async run({ page, captureScreen }) {
      await captureScreen('app-home');
      await rotateCrown(page, 920);
      await captureScreen('app-home-scrolled');
      await pressControls(page, 'settings.interfaceLanguage.title');
      await captureScreen('app-interface-language');
      await swipeBack(page);
      await pressControls(page, 'settings.preferences.title');
      await captureScreen('app-preferences');
      await pressControls(page, 'settings.preferences.multitapTimeout');
      await captureScreen('app-preferences-delay');
      await swipeBack(page);
      await rotateCrown(page, 1600);
      await page.getByLabel('Storage full').click();
      await pressControls(page, 'settings.preferences.autoSpacing');
      await captureScreen('app-preferences-toggles');
      await swipeBack(page);
      await pressControls(page, 'settings.storage.writeFailed');
      await captureScreen('app-save-failed');
    },
  },
  {
    name: 'app-privacy',
    device: 'watch',
    options: { surface: 'app', data: 'sample' },
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.privacy.title');
      await captureScreen('app-privacy');
      await pressControls(page, 'settings.privacy.stored');
      await captureScreen('app-privacy-stored');
      await pressControls(page, 'common.back', 'settings.privacy.clear');
      await captureScreen('app-privacy-clear');
      await page.getByLabel('Storage full').check();
      await pressControls(page, 'settings.privacy.clearAnswer');
      await waitForControl(page, 'common.retry');
      await captureScreen('app-privacy-clear-failed');
      await page.getByLabel('Storage full').uncheck();
      await pressControls(page, 'common.retry');
      await captureScreen('app-privacy-cleared');
      await pressControls(page, 'common.done', 'settings.privacy.erase');
      await captureScreen('app-privacy-erase');
    },
  },
  {
    name: 'app-help',
    device: 'watch',
    options: { surface: 'app' },
    async run({ page, captureScreen }) {
      await page.route('**/*.json', route => route.abort());
      await pressControls(page, 'settings.help.title');
      await waitForControl(page, 'common.retry');
      await captureScreen('app-help-failed');
      await page.unrouteAll();
      await pressControls(page, 'common.retry');
      await captureScreen('app-help');
      await page.getByTestId('watch').getByRole('button').first().click();
      await captureScreen('app-help-article');
      await rotateCrown(page, 1600);
      await captureScreen('app-help-article-end');
    },
  },
  {
    name: 'app-about',
    device: 'watch',
    options: { surface: 'app' },
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.about.title');
      await captureScreen('app-about');
      await pressControls(page, 'settings.about.licenses');
      await captureScreen('app-about-licenses');
      await rotateCrown(page, 500);
      await captureScreen('app-about-licenses-scrolled');
    },
  },
];
