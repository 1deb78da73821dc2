import { nativeNetInfo } from '../../../test/nativeModules/deviceModules';
import { createConnectivity } from './connectivity';

test.each([
  [{ type: 'bluetooth', isConnected: true }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('in the network state %j, isOnline is %s', async (state, expected) => {
  nativeNetInfo.getCurrentState.mockResolvedValue(state);

  expect(await createConnectivity().isOnline()).toBe(expected);
});

test('sends no reachability probe', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: 204 });
  nativeNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });

  await createConnectivity().isOnline();

  expect(fetchSpy).not.toHaveBeenCalled();
});
