import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createPickedFile } from '../../../dev/fakes/fakePhone';
import { readAssetFromDisk } from '../../../dev/fakes/readAssetFromDisk';
import type { PickedFile } from '../storage/fileExchange';
import { MAX_WORD_LIST_BYTES, readWordListFile } from './readWordListFile';

function startReading(bytes: Uint8Array, overrides: Partial<PickedFile> = {}) {
  const {
    services: { fileStorage },
    memory,
  } = createFakeDevice('Phone', { readAsset: readAssetFromDisk });
  const file = createPickedFile({ name: 'words.txt', bytes }, fileStorage);
  return {
    rows: readWordListFile({ ...file, ...overrides }, fileStorage),
    files: memory.files,
  };
}

test('drops a byte order mark', async () => {
  const { rows } = startReading(Buffer.from('\uFEFFżółć'));

  expect(await rows).toEqual([{ lineNumber: 1, cells: ['żółć'] }]);
});

test.each([
  ['Latin-1', Buffer.from('café', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFtea', 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('tea', 'utf16le')],
  ['a spreadsheet', Buffer.from('PK\x03\x04\x14\0')],
])('refuses %s', async (_, bytes) => {
  await expect(startReading(bytes).rows).rejects.toMatchObject({
    code: 'notUtf8Text',
  });
});

test('refuses a file without text', async () => {
  await expect(startReading(Buffer.from(' \r\n')).rows).rejects.toMatchObject({
    code: 'empty',
  });
});

test('names the line of an unclosed quote', async () => {
  const { rows } = startReading(Buffer.from('tea\n"milk\ncoffee'));

  await expect(rows).rejects.toMatchObject({
    code: 'unbalancedQuote',
    lineNumber: 2,
  });
});

test('refuses an oversized file without copying it', async () => {
  const copyTo = jest.fn();

  const { rows } = startReading(new Uint8Array(MAX_WORD_LIST_BYTES + 1), {
    copyTo,
  });

  await expect(rows).rejects.toMatchObject({ code: 'tooLarge' });
  expect(copyTo).not.toHaveBeenCalled();
});

test('refuses an oversized file whose size was not reported', async () => {
  const { rows } = startReading(new Uint8Array(MAX_WORD_LIST_BYTES + 1), {
    size: null,
  });

  await expect(rows).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['lines', 'a\n'],
  ['cells on one line', 'a,'],
])('refuses a million %s', async (_, entry) => {
  const { rows } = startReading(Buffer.from(entry.repeat(1_000_000)));

  await expect(rows).rejects.toMatchObject({ code: 'tooManyWords' });
});

test('refuses a million blank lines before a word', async () => {
  const { rows } = startReading(Buffer.from(`${'\n'.repeat(1_000_000)}tea`));

  await expect(rows).rejects.toMatchObject({ code: 'tooManyLines' });
});

test('removes its copy of the file', async () => {
  const { rows, files } = startReading(Buffer.from('tea'));

  await rows;

  expect(files.size).toBe(0);
});
