import { spellText, tapKeys } from '../../../e2e/support/keyboard';
import {
  getControl,
  pressControls,
  rotateCrown,
  swipeBack,
} from '../../../e2e/support/watchApp';
import type { Scene } from '../scene';

const SAMPLE_APP = {
  device: 'watch',
  options: { surface: 'app', data: 'sample' },
} as const;

export const scenes: Scene[] = [
  {
    ...SAMPLE_APP,
    name: 'app-dictionary',
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.dictionary.title');
      await captureScreen('app-dictionary');
      await pressControls(page, 'settings.hiddenWords.title');
      await captureScreen('app-hidden-words');
      await getControl(page, 'hoof').click();
      await captureScreen('app-hidden-words-empty');
      await pressControls(
        page,
        'common.back',
        'common.add',
        'settings.dictionary.word',
      );
      await spellText(page, 'hangry');
      await tapKeys(page, ['action']);
      await pressControls(page, 'settings.dictionary.target');
      await getControl(page, 'English').click();
      await pressControls(page, 'common.save');
      await captureScreen('app-word-duplicate');
      await pressControls(page, 'common.done', 'common.search');
      await spellText(page, 'z');
      await tapKeys(page, ['action']);
      await captureScreen('app-dictionary-no-matches');
    },
  },
  {
    ...SAMPLE_APP,
    name: 'app-word',
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.dictionary.title', 'common.search');
      await spellText(page, 'pa');
      await tapKeys(page, ['action']);
      await captureScreen('app-dictionary-matches');
      await getControl(page, 'Späti').click();
      await captureScreen('app-word');
      await pressControls(page, 'settings.dictionary.target');
      await captureScreen('app-word-target');
      await pressControls(page, 'common.personal', 'common.delete');
      await captureScreen('app-word-delete');
    },
  },
  {
    ...SAMPLE_APP,
    name: 'app-aliases',
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.aliases.title');
      await captureScreen('app-aliases');
      await pressControls(page, 'common.add');
      await captureScreen('app-alias-new');
      await pressControls(page, 'settings.aliases.trigger');
      await spellText(page, 'xd');
      await tapKeys(page, ['action']);
      await pressControls(page, 'common.save');
      await captureScreen('app-alias-duplicate');
      await swipeBack(page);
      await captureScreen('app-alias-discard');
    },
  },
  {
    ...SAMPLE_APP,
    name: 'app-diacritics',
    async run({ page, captureScreen }) {
      await pressControls(page, 'settings.diacritics.title');
      await captureScreen('app-diacritics');
      await getControl(page, 'English').click();
      await captureScreen('app-diacritics-keys');
      await page.getByRole('button', { name: 'd, e, f' }).click();
      await captureScreen('app-diacritics-picker');
      await rotateCrown(page, 1600);
      await captureScreen('app-diacritics-picker-end');
      await pressControls(page, 'settings.diacritics.order');
      await captureScreen('app-diacritics-order');
    },
  },
];
