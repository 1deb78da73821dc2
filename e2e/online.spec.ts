import { expect, test } from '@playwright/test';
import { SAMPLE_ENDPOINTS } from '../dev/fakes/sampleEndpoints';
import { spellText, tapKeys } from './support/keyboard';
import { removeWatchKeys } from './support/onlineControls';
import { createPhoneApp } from './support/phoneApp';
import { openPreview } from './support/preview';
import { getControl } from './support/watchApp';

test('dictates, corrects and inserts a message', async ({ page }) => {
  const { hostText } = await openPreview(page);

  await tapKeys(page, ['mic']);
  await getControl(page, 'Correct with AI').click();
  await getControl(page, 'Use original').waitFor();
  await getControl(page, 'Insert').click();

  await expect(hostText).toHaveText('Running ten minutes late, see you soon.');
});

test('translates with a service that was set up on the phone', async ({
  page,
}) => {
  const { hostText } = await openPreview(page, {
    surface: 'app',
    text: 'See you tomorrow',
  });
  const phoneApp = await createPhoneApp(page);
  const { url, key } = SAMPLE_ENDPOINTS.translation;
  await removeWatchKeys(page);

  await test.step('send the service from the phone', async () => {
    await getControl(page, 'Pairing').click();
    await phoneApp.pairWithWatch();
    await phoneApp.pressText('online.title');
    await phoneApp.pressText('online.services.translation');
    await phoneApp.fillField('online.form.url', url);
    await phoneApp.fillField('online.form.key', key);
    await phoneApp.pressButton('online.phone.save');
    await expect(phoneApp.getText('online.status.sent')).toBeVisible();
  });

  await test.step('translate on the watch', async () => {
    await page.getByRole('button', { name: 'Show keyboard' }).click();
    await tapKeys(page, ['translate']);
    await getControl(page, 'Search').click();
    await spellText(page, 'ge');
    await tapKeys(page, ['action']);
    await getControl(page, 'German').click();
    await getControl(page, 'Replace').click();
    await expect(hostText).toHaveText('Bis morgen');
  });
});
