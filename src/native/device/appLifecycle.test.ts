import { nativeDevice } from '../../../test/nativeModules/deviceModules';
import { ROOT_NAMES } from '../rootNames';
import { createAppLifecycle } from './appLifecycle';

test.each([
  [ROOT_NAMES.settings, true],
  [ROOT_NAMES.companion, true],
  [ROOT_NAMES.launchKeyboard, false],
  ['', false],
])('with the resumed root "%s", isForeground is %s', (rootName, expected) => {
  nativeDevice.getResumedRootName.mockReturnValueOnce(rootName);

  expect(createAppLifecycle().isForeground.getValue()).toBe(expected);
});

test('follows an activity that resumes later', () => {
  const { isForeground } = createAppLifecycle();

  nativeDevice.onResumedRootChanged.emit(ROOT_NAMES.settings);

  expect(isForeground.getValue()).toBe(true);
});

test('keeps the screen on when another caller releases twice', () => {
  const lifecycle = createAppLifecycle();
  lifecycle.keepScreenOn();
  const releaseScreen = lifecycle.keepScreenOn();

  releaseScreen();
  releaseScreen();

  expect(nativeDevice.setKeepScreenOn).toHaveBeenLastCalledWith(true);
});

test('lets the screen turn off after the last release', () => {
  const releaseScreen = createAppLifecycle().keepScreenOn();

  releaseScreen();

  expect(nativeDevice.setKeepScreenOn).toHaveBeenLastCalledWith(false);
});
