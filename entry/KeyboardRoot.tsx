import { use, type ReactElement } from 'react';
import { KeyboardApp } from '../apps/watch/KeyboardApp';
import { createSystemTextEditor } from '../src/native/editor/systemTextEditor';
import { sharedWatchRuntime } from './sharedWatchRuntime';

const editor = createSystemTextEditor();

export function KeyboardRoot(): ReactElement {
  return <KeyboardApp runtime={use(sharedWatchRuntime)} editor={editor} />;
}
