import type { Page } from '@playwright/test';
import { spellText, tapKeys } from '../../../e2e/support/keyboard';
import {
  removeWatchKeys,
  selectServiceFault,
} from '../../../e2e/support/onlineControls';
import { pressControls, rotateCrown } from '../../../e2e/support/watchApp';
import { REPLY_DELAY_MS } from '../../fakes/fakeOnlineServices';
import { ERROR_FAULTS } from '../../fakes/serviceFaults';
import type { Scene } from '../scene';

function waitForReply(page: Page): Promise<void> {
  return page.waitForTimeout(REPLY_DELAY_MS);
}

async function selectFirstTarget(page: Page): Promise<void> {
  await page.getByTestId('watch').getByRole('radio').first().click();
  await waitForReply(page);
}

export const scenes: Scene[] = [
  {
    name: 'online-voice',
    device: 'watch',
    options: { data: 'sample' },
    async run({ page, captureScreen }) {
      await selectServiceFault(page, 'noAnswer');
      await tapKeys(page, ['mic']);
      await page.getByTestId('watch').getByRole('progressbar').waitFor();
      await captureScreen('voice-listening');
      await pressControls(page, 'voice.finish');
      await captureScreen('voice-transcribing');
      await pressControls(page, 'common.cancel');
      await selectServiceFault(page, 'emptyReply');
      await tapKeys(page, ['mic']);
      await pressControls(page, 'voice.finish');
      await waitForReply(page);
      await captureScreen('voice-no-speech');
      await selectServiceFault(page, 'none');
      await pressControls(page, 'common.retry', 'voice.finish');
      await waitForReply(page);
      await captureScreen('voice-transcript');
      await pressControls(page, 'common.back');
      await captureScreen('voice-discard');
    },
  },
  {
    name: 'online-correction',
    device: 'watch',
    async run({ page, captureScreen }) {
      await tapKeys(page, ['mic']);
      await pressControls(page, 'voice.finish', 'voice.correct');
      await waitForReply(page);
      await captureScreen('correction-result');
      await selectServiceFault(page, 'emptyReply');
      await pressControls(page, 'voice.useOriginal', 'voice.correct');
      await waitForReply(page);
      await captureScreen('correction-emptyReply');
      for (const fault of ['refused', 'addedContent'] as const) {
        await selectServiceFault(page, fault);
        await pressControls(page, 'voice.correct');
        await waitForReply(page);
        await captureScreen(`correction-${fault}`);
        await pressControls(page, 'common.back');
      }
    },
  },
  {
    name: 'online-voice-unavailable',
    device: 'watch',
    async run({ page, captureScreen }) {
      const permission = page.getByLabel('Microphone permission');
      await permission.selectOption('blocked');
      await tapKeys(page, ['mic']);
      await page.getByTestId('watch').getByRole('heading').waitFor();
      await captureScreen('voice-permission');
      await pressControls(page, 'voice.allow');
      await captureScreen('voice-permission-blocked');
      const conditions = {
        'microphone-busy': () => page.getByLabel('Microphone busy').check(),
        'not-set-up': () => removeWatchKeys(page),
        offline: () => page.getByLabel('Offline', { exact: true }).check(),
      };
      await permission.selectOption('granted');
      for (const [name, applyCondition] of Object.entries(conditions)) {
        await pressControls(page, 'common.back');
        await applyCondition();
        await tapKeys(page, ['mic']);
        await captureScreen(`voice-${name}`);
      }
    },
  },
  {
    name: 'online-voice-unsupported',
    device: 'watch',
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Install Frisian' }).click();
      await tapKeys(page, ['mic']);
      await page.getByTestId('watch').getByText('Frysk').waitFor();
      await captureScreen('voice-unsupported');
    },
  },
  {
    name: 'online-translate',
    device: 'watch',
    options: { text: 'See you tomorrow' },
    async run({ page, captureScreen }) {
      await tapKeys(page, ['translate']);
      await page.getByTestId('watch').getByRole('radio').first().waitFor();
      await captureScreen('translate-targets');
      await pressControls(page, 'common.search');
      await spellText(page, 'sp');
      await captureScreen('translate-search');
      await tapKeys(page, ['action']);
      await selectFirstTarget(page);
      await captureScreen('translate-result');
      await pressControls(page, 'translate.changeTarget');
      await captureScreen('translate-recents');
    },
  },
  {
    name: 'online-translate-faults',
    device: 'watch',
    async run({ page, captureScreen }) {
      await tapKeys(page, ['translate']);
      await page.getByTestId('watch').getByRole('heading').waitFor();
      await captureScreen('translate-no-text');
      await pressControls(page, 'common.back');
      await tapKeys(page, ['4', 'translate']);
      await selectFirstTarget(page);
      await page.getByRole('button', { name: 'Edit host text' }).click();
      await pressControls(page, 'translate.replace');
      await captureScreen('translate-text-changed');
      await pressControls(page, 'common.back');
      for (const fault of ['noAnswer', ...ERROR_FAULTS] as const) {
        await selectServiceFault(page, fault);
        await tapKeys(page, ['translate']);
        await waitForReply(page);
        await captureScreen(`translate-${fault}`);
        await pressControls(
          page,
          fault === 'noAnswer' ? 'common.cancel' : 'common.back',
        );
      }
    },
  },
  {
    name: 'online-settings',
    device: 'watch',
    options: { surface: 'app' },
    async run({ page, captureScreen }) {
      await pressControls(page, 'online.title');
      await captureScreen('online-services');
      await rotateCrown(page, 600);
      await captureScreen('online-services-toggle');
      await pressControls(page, 'online.services.speech');
      await captureScreen('online-form');
      await pressControls(page, 'common.delete', 'common.delete');
      await rotateCrown(page, -600);
      await captureScreen('online-services-not-set-up');
      await pressControls(page, 'online.services.speech', 'common.save');
      await captureScreen('online-form-error');
    },
  },
];
