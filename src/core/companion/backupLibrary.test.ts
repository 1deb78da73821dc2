import { readFileSync } from 'node:fs';
import { createDeviceMemory } from '../../../dev/fakes/deviceMemory';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createPickedFile } from '../../../dev/fakes/fakePhone';
import { readAssetFromDisk } from '../../../dev/fakes/readAssetFromDisk';
import { MAX_BACKUP_BYTES } from '../backup/backupArchive';
import { openBackupLibrary } from './backupLibrary';

const BACKUP = readFileSync('test/fixtures/backup-v1.zip');
const NEW_YORK_OFFSET_MINUTES = 300;

afterEach(() => jest.restoreAllMocks());

async function openLibrary(memory = createDeviceMemory()) {
  const { services } = createFakeDevice('Phone', {
    readAsset: readAssetFromDisk,
    memory,
  });
  const library = await openBackupLibrary(services);
  return {
    library,
    memory,
    importArchive: (bytes = BACKUP, name = 'backup.zip') =>
      library.importFile(
        createPickedFile({ name, bytes }, services.fileStorage),
      ),
  };
}

test('ignores the name of an imported file', async () => {
  const { importArchive, memory } = await openLibrary();

  const { id } = await importArchive(BACKUP, '../../secrets.zip');

  expect([...memory.files.keys()]).toEqual([
    expect.stringMatching(`^backups/${id}/nonet-backup-[0-9-]+[.]zip$`),
  ]);
});

test('names the file by the local date', async () => {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(NEW_YORK_OFFSET_MINUTES);
  const { importArchive } = await openLibrary();

  const { path } = await importArchive();

  expect(path).toContain('nonet-backup-2027-01-08.zip');
});

test('holds one entry for a file that is imported twice', async () => {
  const { importArchive, library } = await openLibrary();

  await importArchive();
  await importArchive();

  expect(library.backups.getValue()).toHaveLength(1);
});

test('keeps nothing of a refused file', async () => {
  const { importArchive, memory } = await openLibrary();

  const result = importArchive(Buffer.from('not a backup'));

  await expect(result).rejects.toMatchObject({ code: 'foreignBackup' });
  expect(memory.files.size).toBe(0);
});

test('refuses an oversized file without copying it', async () => {
  const { library } = await openLibrary();
  const copyTo = jest.fn();

  const result = library.importFile({
    name: 'video.zip',
    size: MAX_BACKUP_BYTES + 1,
    copyTo,
  });

  await expect(result).rejects.toMatchObject({ code: 'oversizedBackup' });
  expect(copyTo).not.toHaveBeenCalled();
});

test('lists a backup after a restart', async () => {
  const { importArchive, memory } = await openLibrary();
  const backup = await importArchive();

  const { library } = await openLibrary(memory);

  expect(library.backups.getValue()).toEqual([backup]);
});

test('rebuilds a damaged index from the archives', async () => {
  const { importArchive, memory } = await openLibrary();
  const backup = await importArchive();
  memory.values.set('companion:backups', '{');

  const { library } = await openLibrary(memory);

  expect(library.backups.getValue()).toEqual([backup]);
});

test('opens despite an unreadable archive', async () => {
  const memory = createDeviceMemory();
  memory.files.set('backups/0123456789abcdef/backup.zip', Uint8Array.of(1));

  const { library } = await openLibrary(memory);

  expect(library.backups.getValue()).toEqual([]);
});

test('deletes a backup with its file', async () => {
  const { importArchive, library, memory } = await openLibrary();
  const { id } = await importArchive();

  await library.deleteBackup(id);

  expect(library.backups.getValue()).toEqual([]);
  expect(memory.files.size).toBe(0);
});
