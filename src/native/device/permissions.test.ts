import { nativePermissions } from '../../../test/nativeModules/deviceModules';
import { createPermissions } from './permissions';

test.each([
  ['central', 30, ['ACCESS_FINE_LOCATION']],
  ['central', 31, ['BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN']],
  ['peripheral', 30, []],
  ['peripheral', 31, ['BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
])('a %s on API level %d requests %j', async (role, apiLevel, names) => {
  await createPermissions(role, apiLevel).requestPermission('bluetooth');

  expect(nativePermissions.requestMultiple).toHaveBeenLastCalledWith(
    names.map(name => `android.permission.${name}`),
  );
});

test.each(['granted', 'denied', 'blocked'])(
  'combines a granted and a %s permission',
  async status => {
    nativePermissions.requestMultiple.mockResolvedValueOnce({
      connect: 'granted',
      scan: status,
    });

    const result = await createPermissions('central', 31).requestPermission(
      'bluetooth',
    );

    expect(result).toBe(status);
  },
);

test('is not granted while one permission is missing', async () => {
  nativePermissions.checkMultiple.mockResolvedValueOnce({
    connect: 'granted',
    scan: 'denied',
  });

  expect(await createPermissions('central', 31).isGranted('bluetooth')).toBe(
    false,
  );
});
