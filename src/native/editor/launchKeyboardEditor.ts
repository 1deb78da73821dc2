import { createMemoryEditor } from '../../core/input/memoryEditor';
import type { TextEditor } from '../../core/input/textEditor';
import { resumedRootName } from '../device/resumedRoot';
import { ROOT_NAMES } from '../rootNames';
import NativeWatch from '../specs/NativeWatch';
import { keyboardSetup } from '../watch/keyboardSetup';

/** The field of one LAUNCH_KEYBOARD activity. Its action returns the text to the calling app. */
export function createLaunchKeyboardEditor(): TextEditor {
  const editor = createMemoryEditor({
    field: { capitalization: 'sentences' },
    onAction: (_action, text) => NativeWatch.finishLaunchKeyboardActivity(text),
    // Only an input method may switch to the next one, so the user picks it in the system settings.
    onSwitchInputMethod: keyboardSetup.openKeyboardSettings,
  });

  // Ending the session with the activity makes the keyboard store what it has learned.
  function followActivity(rootName: string): void {
    if (rootName === ROOT_NAMES.launchKeyboard) {
      editor.focus();
    } else {
      editor.blur();
    }
  }

  return {
    ...editor,
    subscribe: listener => {
      const unsubscribeFromEditor = editor.subscribe(listener);
      const unsubscribeFromActivity = resumedRootName.subscribe(followActivity);
      return () => {
        unsubscribeFromActivity();
        unsubscribeFromEditor();
      };
    },
  };
}
