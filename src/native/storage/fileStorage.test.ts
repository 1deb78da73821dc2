import {
  nativeFileSystem,
  removeAllFiles,
} from '../../../test/nativeModules/fileModules';
import { fileStorage } from './fileStorage';

afterEach(removeAllFiles);

test('appends chunks to a file in a new directory', async () => {
  await fileStorage.appendChunk('a/b/file', Uint8Array.of(0, 255));
  await fileStorage.appendChunk('a/b/file', Uint8Array.of(128));

  expect(fileStorage.readBytesSync('a/b/file')).toEqual(
    Uint8Array.of(0, 255, 128),
  );
});

test('reads a chunk by offset and length', async () => {
  await fileStorage.appendChunk('file', Uint8Array.of(0, 1, 2, 3, 4));

  expect(await fileStorage.readChunk('file', 1, 3)).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

test('stores text as UTF-8', async () => {
  await fileStorage.writeText('a/file', 'Łódź 🙂');

  expect(await fileStorage.readText('a/file')).toBe('Łódź 🙂');
});

test('computes the SHA-256 digest', async () => {
  await fileStorage.writeText('file', 'abc');

  expect(await fileStorage.computeSha256('file')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('moves a file into a new directory', async () => {
  await fileStorage.writeText('source', 'abc');

  await fileStorage.moveFile('source', 'a/destination');

  expect(await fileStorage.getFileSize('source')).toBeNull();
  expect(await fileStorage.getFileSize('a/destination')).toBe(3);
});

test.each([
  ['a', ['b']],
  ['missing', []],
])('lists the directory %j as %j', async (path, expectedNames) => {
  await fileStorage.writeText('a/b/file', 'abc');

  expect(await fileStorage.listDirectory(path)).toEqual(expectedNames);
});

test('copies an asset', async () => {
  await fileStorage.copyAsset('fonts/OFL.txt', 'a/file');

  expect(await fileStorage.readText('a/file')).toBe(
    await fileStorage.readAssetText('fonts/OFL.txt'),
  );
});

test('accepts the removal of a missing path', async () => {
  await expect(fileStorage.removePath('missing')).resolves.toBeUndefined();
});

test('throws notFound from a synchronous read of a missing file', () => {
  expect(() => fileStorage.readBytesSync('missing')).toThrow(
    expect.objectContaining({ code: 'notFound' }),
  );
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 'storageFull'],
  ['ENOENT: open failed: ENOSPC (No space left on device)', 'storageFull'],
  ['ENOENT: no such file or directory', 'notFound'],
  ['write failed: EIO (I/O error)', 'ioFailure'],
])('reports "%s" as %s', async (message, code) => {
  nativeFileSystem.appendFile.mockRejectedValueOnce(new Error(message));

  const result = fileStorage.appendChunk('file', Uint8Array.of(1));

  await expect(result).rejects.toMatchObject({ code });
});
