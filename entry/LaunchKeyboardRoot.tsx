import { use, useState, type ReactElement } from 'react';
import { KeyboardApp } from '../apps/watch/KeyboardApp';
import { createLaunchKeyboardEditor } from '../src/native/editor/launchKeyboardEditor';
import { sharedWatchRuntime } from './sharedWatchRuntime';

export function LaunchKeyboardRoot(): ReactElement {
  const runtime = use(sharedWatchRuntime);
  const [editor] = useState(createLaunchKeyboardEditor);
  return <KeyboardApp runtime={runtime} editor={editor} />;
}
