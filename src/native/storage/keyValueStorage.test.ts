import '../../../test/nativeModules/deviceModules';
import { createKeyValueStorage } from './keyValueStorage';

test('keeps a value through compaction', () => {
  const storage = createKeyValueStorage();
  storage.setString('key', 'value');

  storage.compactFile();

  expect(storage.getString('key')).toBe('value');
});

test('does not list a removed key', () => {
  const storage = createKeyValueStorage();
  storage.setString('key', 'value');
  storage.setString('removedKey', 'value');

  storage.removeKey('removedKey');

  expect(storage.listKeys()).toEqual(['key']);
});
