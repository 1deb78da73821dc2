import {
  cacheDirectory,
  filesDirectory,
  removeAllFiles,
} from '../../../test/nativeModules/fileModules';
import {
  nativeDocumentPicker,
  nativeShare,
} from '../../../test/nativeModules/phoneModules';
import { fileExchange } from './fileExchange';
import { fileStorage } from './fileStorage';

afterEach(removeAllFiles);

test('copies a picked document into the app', async () => {
  await fileStorage.writeText('document', 'word');
  nativeDocumentPicker.pick.mockResolvedValueOnce([
    {
      uri: `file://${filesDirectory}/document`,
      name: 'words.txt',
      nativeType: 'text/plain',
      size: 4,
    },
  ]);

  const pickedFile = await fileExchange.pickFile('text');
  await pickedFile.copyTo('imports/words');

  expect(await fileStorage.readText('imports/words')).toBe('word');
});

test('resolves with null if the user cancels the picker', async () => {
  nativeDocumentPicker.pick.mockRejectedValueOnce({
    code: 'OPERATION_CANCELED',
  });

  expect(await fileExchange.pickFile('zip')).toBeNull();
});

test('shares an archive from the cache directory', async () => {
  await fileStorage.writeText('backups/nonet.zip', 'zip');

  await fileExchange.shareArchive('backups/nonet.zip');

  expect(JSON.stringify(nativeShare.open.mock.lastCall)).toContain(
    `file://${cacheDirectory}/share/nonet.zip`,
  );
});

test('accepts a cancelled share sheet', async () => {
  await fileStorage.writeText('nonet.zip', 'zip');
  nativeShare.open.mockResolvedValueOnce({ success: false });

  await expect(fileExchange.shareArchive('nonet.zip')).resolves.toBeUndefined();
});
