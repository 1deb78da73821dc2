import { createDeviceConditions } from '../../../../dev/fakes/deviceConditions';
import { createDeviceMemory } from '../../../../dev/fakes/deviceMemory';
import { listEntries } from '../../../../src/core/dictionary/groupedTable';
import { listQuarantinedKeys } from '../../../../src/core/storage/quarantine';
import storeVersion1 from '../../../../test/fixtures/watch-store-v1.json';
import { createWord } from '../../../../test/support/dictionaryFixtures';
import {
  createTestWatch,
  restartTestWatch,
} from '../../../../test/support/testWatch';
import { addWord, saveAlias } from './dictionaryThunks';
import { selectUserWords } from './selectors';
import { keyboardHidden, wordUsed } from './sharedActions';

const ALIASES_KEY = 'persist:aliases/entries';

const commit = wordUsed({
  word: createWord('home'),
  previousWord: 'go',
  countDelta: 1,
  usedAt: 0,
});

function createWatchWithValues(values, options = {}) {
  const memory = {
    ...createDeviceMemory(),
    values: new Map(Object.entries(values)),
  };
  return createTestWatch({ memory, ...options });
}

test('an added word is written at once', async () => {
  const watch = await createTestWatch();

  await watch.store.dispatch(addWord({ text: 'Nonet', target: 'personal' }));

  const { store } = await restartTestWatch(watch);
  expect(selectUserWords(store.getState())).toMatchObject([{ text: 'Nonet' }]);
});

test('a commit causes no immediate write', async () => {
  const { store, memory } = await createTestWatch();
  await store.flushStorage();

  await store.dispatch(commit);

  expect([...memory.values.values()].join()).not.toContain('home');
});

test('usage counts are written when the keyboard hides', async () => {
  const watch = await createTestWatch();
  watch.store.dispatch(commit);

  await watch.store.dispatch(keyboardHidden());

  const { store } = await restartTestWatch(watch);
  expect(listEntries(store.getState().words.table)).toMatchObject([
    { text: 'home', frequency: 1 },
  ]);
});

test('a failed write is reported', async () => {
  const { store, conditions } = await createTestWatch();
  conditions.isStorageFull = true;

  store.dispatch(addWord({ text: 'Nonet', target: 'personal' }));
  await store.flushStorage();

  expect(store.getState().storageStatus.hasWriteFailure).toBe(true);
});

test('a failed write is repeated after space has been freed', async () => {
  const { store, conditions, memory } = await createTestWatch();
  conditions.isStorageFull = true;
  store.dispatch(addWord({ text: 'Nonet', target: 'personal' }));
  await store.flushStorage();
  conditions.isStorageFull = false;

  await store.flushStorage();

  expect([...memory.values.values()].join()).toContain('Nonet');
});

describe.each([
  ['truncated JSON', ALIASES_KEY, '[{"trigger":"xd","repla'],
  ['an invalid field', ALIASES_KEY, '[{"trigger":7}]'],
  ['a newer version', 'persist:aliases/_persist', '{"version":2}'],
])('stored aliases with %s', (_, storageKey, storedValue) => {
  const values = { ...storeVersion1, [storageKey]: storedValue };

  test('are quarantined', async () => {
    const { services, memory } = await createWatchWithValues(values);

    const quarantinedKeys = listQuarantinedKeys(services.keyValueStorage);

    expect(quarantinedKeys.map(key => memory.values.get(key))).toContain(
      values[ALIASES_KEY],
    );
  });

  test('are reported', async () => {
    const { store } = await createWatchWithValues(values);

    expect(store.getState().storageStatus.hasInvalidData).toBe(true);
  });
});

describe('invalid data that is found while storage is full', () => {
  const alias = { trigger: 'xd', replacement: 'xD' };

  function createFullWatch() {
    const conditions = { ...createDeviceConditions(), isStorageFull: true };
    return createWatchWithValues({ [ALIASES_KEY]: '{' }, { conditions });
  }

  test('is not overwritten while it cannot be quarantined', async () => {
    const { store, services, memory } = await createFullWatch();
    jest
      .spyOn(services.keyValueStorage, 'setString')
      .mockImplementation((key, value) => {
        if (key.startsWith('quarantine:')) {
          throw new Error('no space left');
        }
        memory.values.set(key, value);
      });

    store.dispatch(saveAlias(alias));
    await store.flushStorage();

    expect(memory.values.get(ALIASES_KEY)).toBe('{');
  });

  test('is quarantined after space has been freed', async () => {
    const { store, services, conditions } = await createFullWatch();
    const storage = services.keyValueStorage;
    conditions.isStorageFull = false;

    await store.flushStorage();

    expect(listQuarantinedKeys(storage).map(storage.getString)).toEqual(['{']);
  });

  test('does not prevent later changes from being stored', async () => {
    const watch = await createFullWatch();
    watch.conditions.isStorageFull = false;

    watch.store.dispatch(saveAlias(alias));
    await watch.store.flushStorage();

    const { store } = await restartTestWatch(watch);
    expect(store.getState().aliases.entries).toMatchObject([alias]);
  });
});

test.each([
  ['an invalid group', '{":466":[{"text":7}]}'],
  ['a truncated bucket', '{":466":[{"te'],
])('%s leaves the other words readable', async (_, storedBucket) => {
  const { store } = await createWatchWithValues({
    ...storeVersion1,
    'persist:words/:46': storedBucket,
  });

  expect(listEntries(store.getState().words.table)).toMatchObject([
    { text: 'Nonet' },
  ]);
});

test('a commit after a restart writes only its own bucket', async () => {
  const { store, services } = await createWatchWithValues(storeVersion1);
  const setString = jest.spyOn(services.keyValueStorage, 'setString');

  store.dispatch(commit);
  await store.flushStorage();

  const writtenKeys = setString.mock.calls.map(([key]) => key);
  expect(writtenKeys.filter(key => key.startsWith('persist:words/:'))).toEqual([
    'persist:words/:46',
  ]);
});

test('opens a version 1 store whole', async () => {
  const { store } = await createWatchWithValues(storeVersion1);
  const state = store.getState();

  expect({
    ...state,
    words: listEntries(state.words.table),
    bigrams: listEntries(state.bigrams.table),
  }).toMatchObject({
    preferences: { defaultMode: 'multitap', multitapTimeoutMs: 1200 },
    languages: { installed: [{ code: 'en', isEnabled: true }] },
    words: [
      { text: 'Nonet', source: 'personal', isUserAdded: true },
      { text: 'home', source: 'en', frequency: 1 },
    ],
    bigrams: [{ previousWord: 'go', text: 'home', count: 1 }],
    aliases: { entries: [{ trigger: 'xd', replacement: 'xD' }] },
    hiddenWords: { entries: ['hoof'] },
    diacritics: {
      entries: [{ languageCode: 'en', digit: '3', characters: ['é'] }],
    },
    recents: { emojis: ['❤️'], translateTargets: ['es'] },
    setup: { isComplete: true },
    storageStatus: { hasInvalidData: false },
  });
});
