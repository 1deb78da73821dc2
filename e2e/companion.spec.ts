import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createPhoneApp } from './support/phoneApp';
import { openPreview } from './support/preview';
import { getControl } from './support/watchApp';

const SAMPLE_WORDS = ['Nonet', 'parkrun', 'hangry', 'Späti', 'Okonomiyaki'];

test('moves every word to a new watch and a new phone through a backup file', async ({
  page,
}) => {
  const { watch, phone } = await openPreview(page, {
    surface: 'app',
    data: 'sample',
  });
  const phoneApp = await createPhoneApp(page);

  await test.step('pair and install Polish', async () => {
    await getControl(page, 'Pairing').click();
    await phoneApp.pairWithWatch();
    await phoneApp.pressText('phone.packs.title');
    await phoneApp.pressButton('phone.packs.install', { language: 'Polski' });
    await expect(phone.getByLabel('Polski is installed')).toBeVisible();
    await phoneApp.pressButton('common.back');
  });

  const backupFile = await test.step('back up and share', async () => {
    await phoneApp.pressText('phone.backup.title');
    await phoneApp.pressButton('phone.backup.download');
    const download = page.waitForEvent('download');
    await phoneApp.pressButton('phone.backup.share');
    return readFileSync(await (await download).path());
  });

  await test.step('replace and pair both devices', async () => {
    await page.getByText('Reinstall watch app').click();
    await page.getByText('Reinstall phone app').click();
    await getControl(page, 'Skip for now').click();
    await getControl(page, 'Pairing').click();
    await phoneApp.pairWithWatch();
    await getControl(page, 'Done').click();
    await expect(watch.getByText('0 words')).toBeVisible();
  });

  await test.step('import and restore', async () => {
    await phoneApp.pressText('phone.backup.title');
    await phoneApp.pickFile('phone.backup.import', 'backup.zip', backupFile);
    await phoneApp.pressButton('phone.backup.restore');
    await phoneApp.pressButton('phone.backup.confirmRestore');
    await expect(phone.getByLabel('Aliases added: 2')).toBeVisible();
    await expect(
      phone.getByText(/Not on your watch yet: .*Polski/),
    ).toBeVisible();
  });

  await getControl(page, 'Dictionary').click();
  for (const word of SAMPLE_WORDS) {
    await expect(getControl(page, word)).toBeAttached();
  }
});

test('finishes queued packs after the link was lost during an install', async ({
  page,
}) => {
  const { phone } = await openPreview(page, { surface: 'app' });
  const phoneApp = await createPhoneApp(page);
  await getControl(page, 'Pairing').click();
  await phoneApp.pairWithWatch();
  await phoneApp.pressText('phone.packs.title');
  await page.getByLabel('Slow link').check();
  await phoneApp.pressButton('phone.packs.install', { language: 'Español' });
  await phoneApp.pressButton('phone.packs.install', { language: 'Frysk' });

  await page.getByLabel('Link lost').check();
  await phoneApp.getText('phone.transfer.errors.linkLost').waitFor();
  await page.getByLabel('Slow link').uncheck();
  await page.getByLabel('Link lost').uncheck();

  await phone.getByLabel('Frysk is installed').waitFor();
  await expect(phone.getByLabel('Español is installed')).toBeVisible();
});
