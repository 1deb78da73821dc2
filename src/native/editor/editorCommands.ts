import type { EditCommand } from '../../core/input/textEditor';
import type { NativeEditorInfo } from '../specs/NativeEditor';
import {
  decodeActionId,
  decodeFieldInfo,
  requiresKeyEvents,
} from './editorInfo';

// Constants of android.view.KeyEvent.
const KEYCODE_ENTER = 66;
const KEYCODE_DEL = 67;
const KEYCODE_FORWARD_DEL = 112;

/** The commands that `runCommand` in EditorModule.kt accepts. */
type EditorCommand =
  | EditCommand
  | { type: 'beginBatchEdit' }
  | { type: 'endBatchEdit' }
  | { type: 'performEditorAction'; actionId: number }
  | { type: 'sendKey'; keyCode: number }
  | { type: 'hideKeyboard' };

function repeatKey(keyCode: number, count: number): EditorCommand[] {
  return Array.from({ length: count }, () => ({ type: 'sendKey', keyCode }));
}

/** In a TYPE_NULL field, Android turns committed text into key events but ignores deletions. */
function replaceDeletionWithKeys(edit: EditCommand): EditorCommand[] {
  return edit.type === 'deleteSurroundingText'
    ? [
        ...repeatKey(KEYCODE_DEL, edit.beforeLength),
        ...repeatKey(KEYCODE_FORWARD_DEL, edit.afterLength),
      ]
    : [edit];
}

export function encodeEdits(
  editorInfo: NativeEditorInfo,
  edits: readonly EditCommand[],
): EditorCommand[] {
  const commands = requiresKeyEvents(editorInfo)
    ? edits.flatMap(replaceDeletionWithKeys)
    : edits;
  return [{ type: 'beginBatchEdit' }, ...commands, { type: 'endBatchEdit' }];
}

export function encodeAction(editorInfo: NativeEditorInfo): EditorCommand[] {
  const command: EditorCommand = requiresKeyEvents(editorInfo)
    ? { type: 'sendKey', keyCode: KEYCODE_ENTER }
    : { type: 'performEditorAction', actionId: decodeActionId(editorInfo) };
  const { action } = decodeFieldInfo(editorInfo);
  const movesToAnotherField = action === 'next' || action === 'previous';
  // Some host apps discard the text if the keyboard hides before the action.
  return movesToAnotherField ? [command] : [command, { type: 'hideKeyboard' }];
}
