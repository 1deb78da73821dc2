import '../../../test/nativeModules/deviceModules';
import { secretStorage } from './secretStorage';

test('keeps each secret under its own name', async () => {
  await secretStorage.setSecret('first', 'one');
  await secretStorage.setSecret('second', 'two');

  expect(await secretStorage.getSecret('first')).toBe('one');
});

test('resolves with null for a removed secret', async () => {
  await secretStorage.setSecret('name', 'value');

  await secretStorage.removeSecret('name');

  expect(await secretStorage.getSecret('name')).toBeNull();
});
