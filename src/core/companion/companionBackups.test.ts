import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createPickedFile } from '../../../dev/fakes/fakePhone';
import {
  createAlias,
  createPersonalWord,
} from '../../../test/support/backupFixtures';
import { createWords } from '../../../test/support/dictionaryFixtures';
import {
  concatenateFrames,
  enterCode,
  flushLink,
  startDevices,
  startPairedDevices,
  startPhone,
  startWatch,
  waitForReconnection,
} from '../../../test/support/testCompanions';
import { MAX_ALIAS_COUNT } from '../dictionary/aliases';
import { listUserWords } from '../dictionary/userWords';
import { createWordTable } from '../dictionary/wordTable';

const WORDS = ['Nonet', 'constructor', 'żółwik'].map(text =>
  createPersonalWord(text),
);
const ALIASES = [createAlias('omw', 'On my way!'), createAlias('xd', 'xD')];
const USER_DATA = { words: createWordTable(WORDS), aliases: ALIASES };
const ENTRIES = {
  words: [{ text: 'Gdańsk', target: 'pl' }],
  aliases: [{ trigger: 'brb', replacement: 'Be right back' }],
};
const VERSION_1_BACKUP = readFileSync('test/fixtures/backup-v1.zip');

beforeEach(() => jest.useFakeTimers());

async function downloadArchive({ watch, phone }) {
  await watch.setUserData(USER_DATA);
  phone.companion.downloadBackup();
  await flushLink();
  return phone.memory.files.get(phone.getState().backups[0].path);
}

async function restoreArchive(phone, bytes) {
  const { value: backup } = await phone.companion.importBackup(
    createPickedFile({ name: 'backup.zip', bytes }, phone.services.fileStorage),
  );
  const jobId = phone.companion.restoreBackup(backup.id, {
    includePreferences: true,
  });
  await flushLink();
  return phone.getJob(jobId);
}

describe('downloading', () => {
  test('lists the backup with its date, watch and counts', async () => {
    const devices = await startPairedDevices();

    await downloadArchive(devices);

    expect(devices.phone.getState().backups).toMatchObject([
      {
        createdAt: Date.now(),
        watchName: 'Pixel Watch 3',
        wordCount: 3,
        aliasCount: 2,
      },
    ]);
  });

  test('leaves bigrams, recents and secrets out of the zip', async () => {
    const archive = await downloadArchive(await startPairedDevices());

    const json = JSON.parse(strFromU8(unzipSync(archive)['nonet-backup.json']));

    expect(Object.keys(json).join(' ')).toBe(
      'format version createdAt watchName words aliases hiddenWords diacritics languageOrder preferences',
    );
  });

  test('puts neither the code, a word nor a part of the zip in any frame', async () => {
    const { transports, watch, phone } = await startDevices();
    const frames = transports.recordFrames();
    const { digits } = watch.companion.startPairing();

    await enterCode(phone, digits);
    const archive = await downloadArchive({ watch, phone });
    await restoreArchive(phone, archive);

    const traffic = concatenateFrames(frames);
    const secrets = [
      digits,
      'Pixel',
      archive.subarray(60, 76),
      ...WORDS.map(({ text }) => text),
    ];
    expect(traffic.length).toBeGreaterThan(2 * archive.length);
    expect(secrets.filter(secret => traffic.includes(secret))).toEqual([]);
  });
});

describe('restoring', () => {
  test('stores every word and alias on a new watch, through a new phone', async () => {
    const archive = await downloadArchive(await startPairedDevices());
    const { transports, watch, phone } = await startPairedDevices();

    await restoreArchive(phone, archive);

    const { words, aliases } = (
      await startWatch(transports, { memory: watch.memory })
    ).getUserData();
    expect(listUserWords(words)).toEqual(WORDS);
    expect(aliases).toEqual(ALIASES);
  });

  test('changes nothing the second time', async () => {
    const { watch, phone } = await startPairedDevices();
    await restoreArchive(phone, VERSION_1_BACKUP);
    const expectedState = watch.store.getState();

    const { summary } = await restoreArchive(phone, VERSION_1_BACKUP);

    expect(watch.store.getState()).toEqual(expectedState);
    expect(summary).toMatchObject({ addedWordCount: 0, existingWordCount: 2 });
  });

  test('changes nothing if the merge would exceed a limit', async () => {
    const { watch, phone } = await startPairedDevices();
    await watch.setUserData({
      aliases: createWords(MAX_ALIAS_COUNT).map(({ text }) =>
        createAlias(text),
      ),
    });
    const expectedState = watch.store.getState();

    const job = await restoreArchive(phone, VERSION_1_BACKUP);

    expect(job.errorCode).toBe('tooManyAliases');
    expect(watch.store.getState()).toBe(expectedState);
  });

  test('changes nothing if the merged data cannot be stored', async () => {
    const { watch, phone } = await startPairedDevices();
    await watch.setUserData(USER_DATA);
    const expectedData = watch.getUserData();
    jest
      .spyOn(watch.services.keyValueStorage, 'setString')
      .mockImplementation(() => {
        throw new Error('no space left');
      });

    const job = await restoreArchive(phone, VERSION_1_BACKUP);

    expect(job.errorCode).toBe('watchStorageFull');
    expect(watch.getUserData()).toEqual(expectedData);
  });

  test('delivers entries that were queued before the phone restarted', async () => {
    const { transports, watch, phone } = await startPairedDevices();
    transports.setInRange(false);
    await phone.companion.sendEntries(ENTRIES);

    await startPhone(transports, { memory: phone.memory });
    transports.setInRange(true);
    await waitForReconnection();

    const { words, aliases } = watch.getUserData();
    expect(listUserWords(words)).toMatchObject([
      { text: 'Gdańsk', source: 'pl' },
    ]);
    expect(aliases).toMatchObject(ENTRIES.aliases);
  });
});
