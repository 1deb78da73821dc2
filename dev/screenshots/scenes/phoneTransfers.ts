import { readFileSync } from 'node:fs';
import { createPhoneScene } from '../phoneScene';

const BACKUP = readFileSync('test/fixtures/backup-v1.zip');

export const scenes = [
  createPhoneScene('phone-packs', async (phone, { page, captureScreen }) => {
    await phone.pairWithWatch();
    await phone.pressText('phone.packs.title');
    await captureScreen('packs');
    await page.getByLabel('Slow link').check();
    await phone.pressButton('phone.packs.install', { language: 'Polski' });
    await phone.pressButton('phone.packs.install', { language: 'Norsk' });
    await page
      .getByTestId('phone')
      .locator('[aria-valuenow]:not([aria-valuenow="0"])')
      .waitFor();
    await captureScreen('packs-sending');
    await page.getByLabel('Link lost').check();
    await phone.getText('common.retry').scrollIntoViewIfNeeded();
    await captureScreen('packs-failed');
    await phone.fillField('phone.packs.search', 'Klingon');
    await captureScreen('packs-no-match');
    await phone.pressButton('common.back');
    await captureScreen('home-interrupted');
  }),
  createPhoneScene('phone-restore', async (phone, { page, captureScreen }) => {
    await phone.pairWithWatch();
    await phone.pressText('phone.backup.title');
    await phone.pickFile('phone.backup.import', 'backup.zip', BACKUP);
    await phone.pressButton('phone.backup.restore');
    await page.getByLabel('Storage full').check();
    await phone.pressButton('phone.backup.confirmRestore');
    await phone.getText('common.retry').waitFor();
    await captureScreen('backup-restore-failed');
    await page.getByLabel('Storage full').uncheck();
    await phone.pressButton('common.retry');
    await phone.getText('phone.summary.installMissing').waitFor();
    await captureScreen('backup-missing-languages');
    await page.getByLabel('Slow link').check();
    await phone.pressButton('phone.summary.installMissing');
    await captureScreen('packs-from-backup');
    await phone.pressButton('common.back');
    await phone.pressButton('common.back');
    await captureScreen('home-sending');
  }),
  createPhoneScene('phone-backup', async (phone, { page, captureScreen }) => {
    await phone.pairWithWatch();
    await phone.pressText('phone.backup.title');
    await captureScreen('backup-empty');
    await phone.pressButton('phone.backup.download');
    await phone.getText('phone.backup.restore').waitFor();
    await page.getByLabel('Link lost').check();
    await phone.pressButton('phone.backup.download');
    await captureScreen('backup-waiting');
    await page.getByLabel('Link lost').uncheck();
    await phone.getText('phone.backup.download').waitFor();
    await captureScreen('backup');
    await phone.pressButton('phone.backup.restore');
    await phone.pressText('phone.backup.includePreferences');
    await captureScreen('backup-restore');
    await phone.pressButton('phone.backup.confirmRestore');
    await phone.getText('phone.backup.restored').waitFor();
    await captureScreen('backup-restored');
    await phone.pressButton('common.done');
    await phone.pressButton('phone.backup.delete');
    await captureScreen('backup-delete');
    await phone.pressButton('common.cancel');
    await phone.pickFile(
      'phone.backup.import',
      'photos.zip',
      Buffer.from('not a zip'),
    );
    await phone.getText('phone.import.failed').waitFor();
    await captureScreen('backup-refused');
  }),
];
