import '../../test/nativeModules/deviceModules';
import '../../test/nativeModules/fileModules';
import { nativeWatch } from '../../test/nativeModules/watchModules';
import { createWatchServices } from './watchServices';

test.each([
  [{ isGranted: true, canAskAgain: false }, 'granted'],
  [{ isGranted: false, canAskAgain: true }, 'denied'],
  [{ isGranted: false, canAskAgain: false }, 'blocked'],
])('reports the microphone result %j as %s', async (result, expected) => {
  nativeWatch.requestMicrophonePermission.mockResolvedValueOnce(result);
  const { permissions } = createWatchServices();

  expect(await permissions.requestPermission('microphone')).toBe(expected);
});

test.each([
  ['round', true],
  ['square', false],
])('reports a %s screen', (expectedShape, isRound) => {
  nativeWatch.isScreenRound.mockReturnValueOnce(isRound);

  expect(createWatchServices().screen.shape).toBe(expectedShape);
});

test('forwards crown events until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createWatchServices().rotaryInput.onRotate(listener);

  nativeWatch.onRotate.emit(12);
  unsubscribe();
  nativeWatch.onRotate.emit(24);

  expect(listener.mock.calls).toEqual([[12]]);
});
