import {
  createKeyboardController,
  type KeyboardControllerOptions,
} from '../../../../src/core/input/createKeyboardController';
import type { KeyboardController } from '../../../../src/core/input/keyboardController';
import { keyboardHidden, wordUsed } from '../store/sharedActions';
import type { WatchStore } from '../store/watchStore';
import { observeInputEnvironment, type PackSource } from './inputEnvironment';

export interface WatchKeyboardOptions extends KeyboardControllerOptions {
  store: WatchStore;
  packLibrary: PackSource;
  /** True if the end of a session hides the keyboard, which flushes the learned data. */
  isSystemKeyboard: boolean;
}

/** Has no side effects until `connect` is called. */
export function createWatchKeyboardController({
  store,
  packLibrary,
  isSystemKeyboard,
  ...options
}: WatchKeyboardOptions): KeyboardController {
  return createKeyboardController(options, {
    environment: observeInputEnvironment(store, packLibrary),
    recordUsage: usage => store.dispatch(wordUsed(usage)),
    onSessionEnd() {
      if (isSystemKeyboard) {
        store.dispatch(keyboardHidden());
      }
    },
  });
}
