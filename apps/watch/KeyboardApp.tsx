import type { ReactElement } from 'react';
import type { TextEditor } from '../../src/core/input/textEditor';
import { Keyboard } from './src/keyboard/Keyboard';
import { WatchProvider } from './src/runtime/WatchProvider';
import type { WatchRuntime } from './src/runtime/watchRuntime';

interface KeyboardAppProps {
  runtime: WatchRuntime;
  editor: TextEditor;
}

/** The root of the input method. It has no activity, so nothing in it may use a navigator, Modal or Alert. */
export function KeyboardApp({
  runtime,
  editor,
}: KeyboardAppProps): ReactElement {
  return (
    <WatchProvider runtime={runtime}>
      <Keyboard editor={editor} kind="system" />
    </WatchProvider>
  );
}
