import type { InputMode } from '../settings/preferences';
import type { FieldInfo } from './textEditor';

export type ShiftState = 'off' | 'once' | 'lock';

/**
 * A bounded excerpt of the field, in display order and masked in a password
 * field. The cursor follows `composingText`, unless `selectedText` is not empty.
 */
export interface PreviewText {
  textBefore: string;
  composingText: string;
  selectedText: string;
  textAfter: string;
}

export interface StripItem {
  kind: 'word' | 'alias' | 'character';
  /** As shown and typed, with Shift applied. */
  text: string;
  /** The spelling to hide on a long press. Null if the item cannot be hidden. */
  dictionaryText: string | null;
}

export interface Strip {
  items: readonly StripItem[];
  highlightedIndex: number | null;
  /** The chip after `items`. */
  trailingChip: 'addWord' | 'installLanguage' | null;
}

/** What the keyboard draws. `field` keeps its identity throughout a session. */
export interface KeyboardSnapshot {
  sessionId: number;
  field: FieldInfo;
  /** False if nothing may be recorded, recent emojis included. */
  allowsLearning: boolean;
  /** False if Mic and Translate are unavailable. */
  allowsOnlineActions: boolean;
  mode: InputMode;
  /** The case of the next letter, automatic capitals included. */
  shift: ShiftState;
  preview: PreviewText;
  strip: Strip;
}
