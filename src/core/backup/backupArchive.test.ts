import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { readAssetFromDisk } from '../../../dev/fakes/readAssetFromDisk';
import {
  createAlias,
  createPersonalWord,
  createUserData,
} from '../../../test/support/backupFixtures';
import { createWord } from '../../../test/support/dictionaryFixtures';
import { MAX_BACKUP_BYTES, readBackupArchive } from './backupArchive';
import { serializeBackup } from './backupFormat';
import { createBackup } from './createBackup';

const ENTRY_NAME = 'nonet-backup.json';
/** In a central directory header of a zip. */
const UNCOMPRESSED_SIZE_OFFSET = 24;

function createDocument(changes = {}) {
  return strToU8(
    serializeBackup({
      ...createBackup(createUserData(), 'Watch', 0),
      ...changes,
    }),
  );
}

function createArchive(changes = {}) {
  return zipSync({ [ENTRY_NAME]: createDocument(changes) });
}

function createArchiveWithDeclaredSize(uncompressedSize) {
  const archive = Buffer.from(
    zipSync({ [ENTRY_NAME]: createDocument() }, { level: 0 }),
  );
  archive.writeUInt32LE(
    uncompressedSize,
    archive.indexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET,
  );
  return archive;
}

function readArchive(bytes) {
  const { services, memory } = createFakeDevice('Phone', {
    readAsset: readAssetFromDisk,
  });
  memory.files.set('backup.zip', bytes);
  return {
    result: readBackupArchive(services, 'backup.zip'),
    files: memory.files,
  };
}

test('opens a backup of format version 1', async () => {
  const { result } = readArchive(readFileSync('test/fixtures/backup-v1.zip'));

  expect(await result).toMatchObject({
    createdAt: Date.UTC(2027, 0, 9),
    watchName: 'Pixel Watch 3',
    words: [
      { text: 'Nonet', source: 'personal', frequency: 3, isUserAdded: true },
      { text: 'żółw', source: 'pl', frequency: 1, isUserAdded: true },
      { text: 'good', source: 'en', frequency: 12, isUserAdded: false },
    ],
    aliases: [{ trigger: 'omw', replacement: 'On my way!' }],
    hiddenWords: ['gone'],
    diacritics: [{ languageCode: 'en', digit: '3', characters: ['é'] }],
    languageOrder: ['pl', 'en'],
    preferences: { defaultMode: 'multitap', multitapTimeoutMs: 1000 },
  });
});

test('normalises decomposed accents', async () => {
  const { result } = readArchive(
    createArchive({ words: [createPersonalWord('cafe\u0301')] }),
  );

  expect((await result).words).toMatchObject([{ text: 'caf\u00e9' }]);
});

test('accepts the usage count of a trigger without letters', async () => {
  const { result } = readArchive(
    createArchive({ words: [createWord(':)', { source: 'alias' })] }),
  );

  expect((await result).words).toMatchObject([{ text: ':)' }]);
});

test('drops the usage count of an invalid word', async () => {
  const { result } = readArchive(
    createArchive({ words: [createWord('a'.repeat(49)), createWord('good')] }),
  );

  expect((await result).words).toMatchObject([{ text: 'good' }]);
});

test.each([
  ['a truncated zip', 'damagedBackup', createArchive().subarray(0, 100)],
  [
    'truncated JSON',
    'damagedBackup',
    zipSync({ [ENTRY_NAME]: createDocument().subarray(0, 50) }),
  ],
  ['a missing section', 'damagedBackup', createArchive({ aliases: undefined })],
  [
    'a word with a space',
    'damagedBackup',
    createArchive({ words: [createPersonalWord('two words')] }),
  ],
  [
    'a negative frequency',
    'damagedBackup',
    createArchive({ words: [createWord('good', { frequency: -1 })] }),
  ],
  [
    'an empty replacement',
    'damagedBackup',
    createArchive({ aliases: [createAlias('omw', '')] }),
  ],
  [
    'a path as a language code',
    'damagedBackup',
    createArchive({ languageOrder: ['../pl'] }),
  ],
  [
    'a file above 10 MB',
    'oversizedBackup',
    new Uint8Array(MAX_BACKUP_BYTES + 1),
  ],
  [
    'contents above 50 MB',
    'oversizedBackup',
    createArchiveWithDeclaredSize(50_000_001),
  ],
  ['an empty file', 'foreignBackup', new Uint8Array()],
  ['a text file', 'foreignBackup', strToU8('one\ntwo\n')],
  [
    'a zip of other files',
    'foreignBackup',
    zipSync({ 'photo.jpg': new Uint8Array(8) }),
  ],
  ['another JSON format', 'foreignBackup', createArchive({ format: 'other' })],
  [
    'a path as the entry name',
    'foreignBackup',
    zipSync({ [`../${ENTRY_NAME}`]: createDocument() }),
  ],
  [
    'an additional entry',
    'foreignBackup',
    zipSync({
      [ENTRY_NAME]: createDocument(),
      '../packs/en.pack': new Uint8Array(8),
    }),
  ],
  [
    'format version 2',
    'newerBackup',
    createArchive({ version: 2, words: 'changed' }),
  ],
])('refuses %s as %s and leaves no file', async (_, code, bytes) => {
  const { result, files } = readArchive(bytes);

  await expect(result).rejects.toMatchObject({ code });
  expect([...files.keys()]).toEqual(['backup.zip']);
});
