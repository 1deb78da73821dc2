import { z } from 'zod';
import { createDeviceConditions } from '../../../dev/fakes/deviceConditions';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { listQuarantinedKeys } from '../storage/quarantine';
import { createStoredList } from './storedList';

const INVALID_VALUE = '{"version":1,"entries":["text"]}';

function openInvalidList({ isStorageFull }) {
  const storage = createFakeKeyValueStorage(
    new Map([['list', INVALID_VALUE]]),
    {
      ...createDeviceConditions(),
      isStorageFull,
    },
  );
  return { storage, list: createStoredList(storage, 'list', z.number()) };
}

test('quarantines an invalid value before overwriting it', () => {
  const { storage, list } = openInvalidList({ isStorageFull: false });

  list.setValue([1]);

  expect(listQuarantinedKeys(storage).map(storage.getString)).toEqual([
    INVALID_VALUE,
  ]);
});

test('works in memory if an invalid value cannot be quarantined', () => {
  const { storage, list } = openInvalidList({ isStorageFull: true });

  list.setValue([1]);

  expect(list.getValue()).toEqual([1]);
  expect(storage.getString('list')).toBe(INVALID_VALUE);
});
