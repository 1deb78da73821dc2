import type { Subscribe, Unsubscribe } from '../common/emitter';
import type { Observable } from '../common/observable';
import type { HapticEffect } from '../device/watchHardware';
import type { WordKey } from '../dictionary/wordTable';
import type { KeyboardLayout, KeyId, Point } from '../touch/keyboardLayout';
import type { TouchSample } from '../touch/touchSample';
import type { KeyboardSnapshot } from './keyboardSnapshot';

export type KeyboardDestination =
  | 'symbols'
  | 'emoji'
  | 'voice'
  | 'translate'
  | 'settings';

export type KeyboardRequest =
  /** Emitted for keys whatever the haptics preference, which the listener applies. */
  | { type: 'playHaptic'; effect: HapticEffect }
  | { type: 'open'; destination: KeyboardDestination };

/** The selection, or else the whole text, at one moment. */
export interface CapturedText {
  sessionId: number;
  text: string;
  /** The offset of `text` in the field. */
  start: number;
}

/** Connects touches and panels to one `TextEditor`. Input is ignored while no session is active. */
export interface KeyboardController {
  layout: KeyboardLayout;
  /** Null while no session is active. */
  snapshot: Observable<KeyboardSnapshot | null>;
  pressedKeys: Observable<readonly KeyId[]>;
  /** The latest points of the current swipe, oldest first. */
  swipeTrail: Observable<readonly Point[]>;
  onRequest: Subscribe<KeyboardRequest>;

  /** Follows the editor and the settings until the result is called. It can be called again afterwards. */
  connect: () => Unsubscribe;

  /** A stroke that starts on the preview or the strip is ignored. */
  handleTouch: (sample: TouchSample) => void;
  /** Presses a key without touch decoding, as a screen reader does. */
  pressKey: (key: KeyId) => void;
  longPressKey: (key: KeyId) => void;
  selectStripItem: (index: number) => void;

  insertSymbol: (symbol: string) => void;
  /** Inserts an emoji, a transcript or a translation in place of the selection. */
  insertText: (text: string) => void;
  /** Replaces the pending word with a word that the user has just saved. */
  insertAddedWord: (word: WordKey) => void;

  /** Commits the pending word first. Returns null while no session is active. */
  captureText: () => CapturedText | null;
  /**
   * Replaces `captured` so that Backspace restores it. Resolves with false,
   * and edits nothing, if the field has changed since `captureText`.
   */
  replaceText: (captured: CapturedText, text: string) => Promise<boolean>;

  /** Commits the pending word first. A negative count moves left. The first step collapses a selection. */
  moveCursor: (graphemeCount: number) => void;
  /** Moves the highlight while a word or character is pending, else the cursor. */
  rotateCrown: (stepCount: number) => void;
  /**
   * Makes a word pending again, or else moves the cursor there. `previewOffset`
   * counts UTF-16 code units from the start of `PreviewText.textBefore`.
   */
  recomposeWord: (previewOffset: number) => void;
}
