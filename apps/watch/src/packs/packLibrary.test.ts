import { listEntries } from '../../../../src/core/dictionary/groupedTable';
import { getBundledPack } from '../../../../src/core/packs/packCatalog';
import { createWord } from '../../../../test/support/dictionaryFixtures';
import {
  createTestWatch,
  restartTestWatch,
} from '../../../../test/support/testWatch';
import { languagesReordered, languageToggled } from '../store/languagesSlice';
import { wordUsed } from '../store/sharedActions';

function getOpenLanguageCodes({ runtime }) {
  return runtime.packLibrary
    .getOpenPacks()
    .packs.map(pack => pack.languageCode);
}

test('opens packs in priority order', async () => {
  const watch = await createTestWatch({ languages: ['en', 'de'] });

  watch.store.dispatch(languagesReordered(['de', 'en']));

  expect(getOpenLanguageCodes(watch)).toEqual(['de', 'en']);
});

test('does not open a disabled language', async () => {
  const watch = await createTestWatch({ languages: ['en', 'de'] });

  watch.store.dispatch(languageToggled('en'));

  expect(getOpenLanguageCodes(watch)).toEqual(['de']);
});

test.each([
  ['truncated', files => files.get('packs/en.pack').slice(0, 5000)],
  ['foreign', () => new TextEncoder().encode('not a pack')],
  ['misplaced', files => files.get('packs/de.pack')],
])(
  'reports a %s pack file and opens the other languages',
  async (_, createBytes) => {
    const watch = await createTestWatch({ languages: ['en', 'de'] });
    watch.memory.files.set('packs/en.pack', createBytes(watch.memory.files));

    const { runtime } = await restartTestWatch(watch);

    expect(runtime.packLibrary.getOpenPacks().damagedLanguageCodes).toEqual([
      'en',
    ]);
    expect(getOpenLanguageCodes({ runtime })).toEqual(['de']);
  },
);

test('reports full storage as the cause of a failed install', async () => {
  const { runtime, conditions } = await createTestWatch();
  conditions.isStorageFull = true;

  await runtime.packLibrary.installBundledPack('en');

  expect(runtime.packLibrary.installStatuses.getValue().en).toEqual({
    state: 'failed',
    errorCode: 'storageFull',
  });
});

test('an install that fails at its last step leaves no file', async () => {
  const { runtime, services, memory } = await createTestWatch();
  jest
    .spyOn(services.fileStorage, 'moveFile')
    .mockRejectedValue(new Error('interrupted'));

  await runtime.packLibrary.installBundledPack('en');

  expect([...memory.files.keys()]).toEqual([]);
});

test.each([
  ['another checksum', getBundledPack('en').sha256, /sha256/],
  ['another language', getBundledPack('de').sha256, /only en\.pack/],
])('rejects an archive with %s', async (_, sha256, expectedMessage) => {
  const { runtime, services } = await createTestWatch();
  await services.fileStorage.copyAsset('packs/de.zip', 'received.zip');

  const install = runtime.packLibrary.installArchive({
    languageCode: 'en',
    path: 'received.zip',
    sha256,
  });

  await expect(install).rejects.toThrow(expectedMessage);
});

test('reinstalling a pack keeps its usage counts', async () => {
  const { runtime, store } = await createTestWatch({ languages: ['en'] });
  store.dispatch(
    wordUsed({
      word: createWord('home'),
      previousWord: null,
      countDelta: 1,
      usedAt: 0,
    }),
  );

  await runtime.packLibrary.installBundledPack('en');

  expect(listEntries(store.getState().words.table)).toMatchObject([
    { text: 'home' },
  ]);
});

test('removing a language deletes its pack file', async () => {
  const { runtime, memory } = await createTestWatch({ languages: ['en'] });

  await runtime.packLibrary.removeLanguage('en', true);

  expect([...memory.files.keys()]).toEqual([]);
});
