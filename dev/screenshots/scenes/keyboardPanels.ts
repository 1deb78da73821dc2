import type { Route } from '@playwright/test';
import { getKey, spellText, tapKeys } from '../../../e2e/support/keyboard';
import { longPressElement, pauseClock } from '../../../e2e/support/pointer';
import { getControl, waitForControl } from '../../../e2e/support/watchApp';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'panel-symbols',
    device: 'watch',
    async run({ page, captureScreen }) {
      await longPressElement(getKey(page, 'star'));
      await captureScreen('panel-symbols');
      await page.mouse.wheel(0, 520);
      await captureScreen('panel-symbols-scrolled');
    },
  },
  {
    name: 'panel-hide-word',
    device: 'watch',
    async run({ page, captureScreen }) {
      await tapKeys(page, '4663');
      await longPressElement(page.getByTestId('suggestion-2'));
      await captureScreen('panel-hide-word');
    },
  },
  {
    name: 'panel-install',
    device: 'watch',
    options: { data: 'none' },
    async run({ page, captureScreen }) {
      await page.getByTestId('chip-installLanguage').click();
      await getControl(page, 'English').waitFor();
      await captureScreen('panel-install');
      await page.getByLabel('Storage full').click();
      await getControl(page, 'English').click();
      await waitForControl(page, 'common.retry');
      await captureScreen('panel-install-failed');
    },
  },
  {
    name: 'panel-add-word',
    device: 'watch',
    async run({ page, captureScreen }) {
      const buttons = page.getByTestId('watch').getByRole('button');
      await tapKeys(page, '946627');
      await page.getByTestId('watch').getByTestId('chip-addWord').click();
      await captureScreen('panel-add-word');
      await tapKeys(page, ['action']);
      await captureScreen('panel-add-word-error');
      await buttons.last().click();
      await spellText(page, 'zinnar');
      await tapKeys(page, ['back']);
      await captureScreen('panel-add-word-discard');
      await buttons.last().click();
      await tapKeys(page, ['action']);
      await captureScreen('panel-add-word-target');
    },
  },
  {
    name: 'panel-emoji',
    device: 'watch',
    options: { data: 'sample', text: 'Sounds good ' },
    async run({ page, captureScreen }) {
      await tapKeys(page, ['emoji']);
      await page.getByTestId('emoji-search').waitFor();
      await captureScreen('panel-emoji');
      await page.getByTestId('emoji-categories').click();
      await captureScreen('panel-emoji-categories');
      await page.getByTestId('emoji-category-people').click();
      await captureScreen('panel-emoji-people');
      await longPressElement(page.getByTestId('emoji-✋'));
      await captureScreen('panel-emoji-skin-tones');
      // Keeps the field's text on screen for the screenshot.
      await pauseClock(page);
      await page.getByTestId('emoji-✋🏽').click();
      await captureScreen('panel-emoji-inserted');
    },
  },
  {
    name: 'panel-emoji-status',
    device: 'watch',
    async run({ page, captureScreen }) {
      const stalledRoutes: Route[] = [];
      await page.route('**/catalog*.json', route => stalledRoutes.push(route));
      await tapKeys(page, ['emoji']);
      await captureScreen('panel-emoji-loading');
      await Promise.all(stalledRoutes.map(route => route.abort()));
      await waitForControl(page, 'common.retry');
      await captureScreen('panel-emoji-failed');
    },
  },
  {
    name: 'panel-emoji-search',
    device: 'watch',
    async run({ page, captureScreen }) {
      await tapKeys(page, ['emoji']);
      await page.getByTestId('emoji-search').waitFor();
      await captureScreen('panel-emoji-no-recents');
      await page.getByTestId('emoji-search').click();
      await spellText(page, 'heart');
      await captureScreen('panel-emoji-search');
      await tapKeys(page, ['action']);
      await captureScreen('panel-emoji-search-results');
      await page.getByTestId('results-back').click();
      await spellText(page, 'q');
      await captureScreen('panel-emoji-search-no-match');
      await tapKeys(page, ['action']);
      await captureScreen('panel-emoji-search-no-results');
    },
  },
];
