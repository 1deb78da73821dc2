import {
  nativeZipArchive,
  removeAllFiles,
} from '../../../test/nativeModules/fileModules';
import { FileError } from '../../core/storage/fileStorage';
import { archiver } from './archiver';
import { fileStorage } from './fileStorage';

afterEach(removeAllFiles);

test('extracts the files that it archived', async () => {
  await fileStorage.writeText('source/data.json', '{}');
  await archiver.createArchive('source', 'backups/archive.zip');

  await archiver.extractArchive('backups/archive.zip', 'output');

  expect(await fileStorage.readText('output/data.json')).toBe('{}');
});

test('replaces an existing archive', async () => {
  await fileStorage.writeText('first/old.json', '1');
  await fileStorage.writeText('second/new.json', '22');
  await archiver.createArchive('first', 'archive.zip');

  await archiver.createArchive('second', 'archive.zip');

  expect(await archiver.listEntries('archive.zip')).toEqual([
    { name: 'new.json', uncompressedSize: 2 },
  ]);
});

test('reports full storage during extraction', async () => {
  nativeZipArchive.unzip.mockRejectedValueOnce(
    new Error('write failed: ENOSPC'),
  );

  const result = archiver.extractArchive('archive.zip', 'output');

  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});

test('does not report a damaged archive as a FileError', async () => {
  await fileStorage.writeText('archive.zip', 'not a zip file');

  const result = archiver.extractArchive('archive.zip', 'output');

  await expect(result).rejects.not.toBeInstanceOf(FileError);
});
