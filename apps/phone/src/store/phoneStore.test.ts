import { createDeviceConditions } from '../../../../dev/fakes/deviceConditions';
import { createFakeKeyValueStorage } from '../../../../dev/fakes/fakeKeyValueStorage';
import storeVersion1 from '../../../../test/fixtures/phone-store-v1.json';
import { createPhoneStore } from './phoneStore';

test('opens a version 1 store whole', async () => {
  const storage = createFakeKeyValueStorage(
    new Map(Object.entries(storeVersion1)),
    createDeviceConditions(),
  );

  const store = await createPhoneStore(storage);

  expect(store.getState()).toMatchObject({
    preferences: { uiLanguage: 'de' },
    unsentList: {
      words: [{ text: 'Gdańsk', target: 'pl' }],
      aliases: [{ trigger: 'xd', replacement: 'xD' }],
    },
    storageStatus: { hasInvalidData: false },
  });
});
