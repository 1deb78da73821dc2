import { createObservable } from '../../core/common/observable';
import type { AppLifecycle } from '../../core/device/appLifecycle';
import { ROOT_NAMES } from '../rootNames';
import NativeDevice from '../specs/NativeDevice';
import { resumedRootName } from './resumedRoot';

/** The LAUNCH_KEYBOARD activity is excluded: like the input method, it types for another app. */
function isAppRoot(rootName: string): boolean {
  return rootName === ROOT_NAMES.settings || rootName === ROOT_NAMES.companion;
}

export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservable(false);
  resumedRootName.subscribe(name => isForeground.setValue(isAppRoot(name)));
  isForeground.setValue(isAppRoot(resumedRootName.getValue()));

  const screenLocks = new Set<symbol>();
  return {
    isForeground,
    keepScreenOn: () => {
      const lock = Symbol();
      screenLocks.add(lock);
      NativeDevice.setKeepScreenOn(true);
      return () => {
        screenLocks.delete(lock);
        NativeDevice.setKeepScreenOn(screenLocks.size > 0);
      };
    },
  };
}
