import type { Gesture } from '../../touch/gesture';
import type { CapturedText } from '../keyboardController';
import type { StripItem } from '../keyboardSnapshot';
import type { EditorContent } from '../textEditor';

export type InputEvent =
  | Gesture
  | { type: 'cycleTimedOut' }
  | { type: 'stripItemSelected'; item: StripItem }
  | { type: 'symbolInserted'; symbol: string }
  | { type: 'textInserted'; text: string }
  | { type: 'wordAdded'; text: string }
  | { type: 'commitRequested' }
  | { type: 'textReplaced'; captured: CapturedText; text: string }
  | { type: 'cursorMoved'; graphemeCount: number }
  | { type: 'crownRotated'; stepCount: number }
  | { type: 'previewTapped'; previewOffset: number }
  | { type: 'environmentChanged' }
  | {
      type: 'contentLoaded';
      content: EditorContent;
      hasHostEndedComposing: boolean;
    };
