import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { MAX_BACKUP_BYTES } from '../../../../../src/core/backup/backupArchive';
import {
  pressOnPhone,
  renderPairedPhoneApp,
  renderPhoneApp,
} from '../../../../../test/support/phoneApp';

const BACKUP = readFileSync('test/fixtures/backup-v1.zip');
const NEWER_BACKUP = zipSync({
  'nonet-backup.json': strToU8('{"format":"nonet-backup","version":2}'),
});

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function importBackup(bytes: Uint8Array = BACKUP) {
  const devices = await renderPairedPhoneApp();
  devices.phone.filesToPick.push({ name: 'backup.zip', bytes });
  await pressOnPhone('Backup', 'Import a backup file');
  return devices;
}

test('lists a downloaded backup with its date', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 18, 42));
  await renderPairedPhoneApp();

  await pressOnPhone('Backup', 'Download dictionary from watch');

  expect(screen.getByText('Today, 18:42')).toBeOnTheScreen();
});

test("formats a date for the device's region", async () => {
  jest.setSystemTime(new Date(2027, 5, 1));
  const { phone } = await renderPhoneApp({ languageTags: ['en-GB'] });
  phone.filesToPick.push({ name: 'backup.zip', bytes: BACKUP });

  await pressOnPhone('Backup', 'Import a backup file');

  expect(screen.getByText(/^\d January, /)).toBeOnTheScreen();
});

test('lists an imported backup with its contents', async () => {
  await importBackup();

  expect(
    screen.getByText('Pixel Watch 3\n2 words · 1 alias'),
  ).toBeOnTheScreen();
});

test.each([
  [/is damaged/, BACKUP.subarray(0, 100)],
  [/up to 10 MB/, new Uint8Array(MAX_BACKUP_BYTES + 1)],
  [/isn’t a Nonet backup/, strToU8('photo')],
  [/from a newer Nonet/, NEWER_BACKUP],
])('refuses a file with the message %s', async (expectedMessage, bytes) => {
  await importBackup(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('restores no preferences by default', async () => {
  const { watch } = await importBackup();

  await pressOnPhone('Restore to watch', 'Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(watch.getUserData().preferences.defaultMode).toBe('t9');
});

test('restores preferences when they are ticked', async () => {
  const { watch } = await importBackup();

  await pressOnPhone('Restore to watch', 'Also restore preferences', 'Restore');

  expect(watch.getUserData().preferences.defaultMode).toBe('multitap');
});

test('queues the missing languages from the summary', async () => {
  const { transports } = await importBackup();
  await pressOnPhone('Restore to watch', 'Restore');
  transports.setBytesPerSecond(20_000);

  await pressOnPhone('Install missing languages');

  expect(screen.getByLabelText('Cancel: Polski')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cancel: English')).toBeOnTheScreen();
});

test('shares the zip file', async () => {
  const { phone } = await importBackup();

  await pressOnPhone('Share backup');

  expect(Buffer.from(phone.sharedFiles[0].bytes)).toEqual(BACKUP);
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('%s in the confirmation leaves %i backups', async (label, expectedCount) => {
  await importBackup();

  await pressOnPhone('Delete backup', label);

  expect(screen.queryAllByText(/2 words/)).toHaveLength(expectedCount);
});
