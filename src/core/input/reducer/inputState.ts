import type { WordUsage } from '../../dictionary/learning';
import type { UserDictionary } from '../../dictionary/userDictionary';
import type { LanguageCode } from '../../languages/languageCodes';
import type { Candidate, Predictor } from '../../prediction/predictor';
import type { InputMode, Preferences } from '../../settings/preferences';
import type { KeyTouch, Swipe } from '../../touch/gesture';
import type { KeyId } from '../../touch/keyboardLayout';
import type { KeyTap, TouchDecoder } from '../../touch/touchDecoder';
import { getFieldPolicy, type FieldPolicy } from '../fieldPolicy';
import type { KeyboardDestination } from '../keyboardController';
import type { ShiftState } from '../keyboardSnapshot';
import { createTextBuffer, type TextBuffer } from '../textBuffer';
import type {
  EditCommand,
  EditorSession,
  FieldInfo,
  TextRange,
} from '../textEditor';

/** An immutable snapshot of the settings and dictionaries. */
export interface InputEnvironment {
  preferences: Preferences;
  /** The enabled languages in priority order, even if their pack is damaged. */
  languageCodes: readonly LanguageCode[];
  hasPacks: boolean;
  dictionary: UserDictionary;
  predictor: Predictor;
  touchDecoder: TouchDecoder;
}

export interface WordTap extends KeyTap {
  shift: ShiftState;
}

export interface WordOption {
  /** With Shift applied. */
  text: string;
  /** Null for a recomposed word that no dictionary has. */
  candidate: Candidate | null;
}

export interface PendingWord {
  taps: readonly WordTap[];
  /** One digit per tap. It differs from the key that was hit if the decoder corrected the tap. */
  digits: string;
  /** Null once a tap or Backspace has changed the word. */
  swipe: Swipe | null;
  options: readonly WordOption[];
  highlightedIndex: number;
  /** Shown while `options` is empty: the last matching prefix and the remaining digits. */
  unmatchedText: string;
  /** What was pending before the word continued past key 1. */
  beforeMark: { word: PendingWord; cycle: PendingCycle } | null;
}

export interface CharacterOption {
  character: string;
  hasSpaceBefore: boolean;
  defersSpace: boolean;
}

export type PrecedingSpace = 'none' | 'typed' | 'deferred';

/** A character that further taps on `key` replace. It follows the pending word, if there is one. */
export interface PendingCycle {
  key: KeyId;
  options: readonly CharacterOption[];
  highlightedIndex: number;
  /** The space that `options` keep or drop, and that Backspace restores. */
  precedingSpace: PrecedingSpace;
  /** The last tap on `key`. Null if the key was pressed without a touch. */
  touch: KeyTouch | null;
}

export type LearnedWord = Pick<WordUsage, 'word' | 'previousWord'>;

/** How Backspace reverts the text from `start` to the cursor. */
export interface UndoRecord {
  start: number;
  originalText: string;
  /** True after an alias or a Replace. */
  isReplacement: boolean;
  /** Becomes pending again, instead of `originalText`. */
  word: PendingWord | null;
  learnedWord: LearnedWord | null;
}

export type InputEffect =
  | { type: 'recordUsage'; usage: Omit<WordUsage, 'usedAt'> }
  | { type: 'open'; destination: KeyboardDestination }
  | { type: 'performAction' }
  | { type: 'switchInputMethod' };

/** What is known about the text at the cursor, and void once the cursor is moved. */
interface CursorContext {
  word: PendingWord | null;
  cycle: PendingCycle | null;
  hasDeferredSpace: boolean;
  /** The word before the cursor was typed by character, and is not yet learned or expanded. */
  isSpelling: boolean;
  undo: UndoRecord | null;
  /** A trigger whose expansion the user undid. */
  unexpandedTrigger: TextRange | null;
}

export const EMPTY_CURSOR_CONTEXT: CursorContext = {
  word: null,
  cycle: null,
  hasDeferredSpace: false,
  isSpelling: false,
  undo: null,
  unexpandedTrigger: null,
};

export interface InputState extends CursorContext {
  sessionId: number;
  field: FieldInfo;
  policy: FieldPolicy;
  environment: InputEnvironment;
  buffer: TextBuffer;
  /** The language of the last committed word. */
  lastLanguage: LanguageCode | null;
  /** Null until the user presses Mode. */
  selectedMode: InputMode | null;
  /** Null follows the field's capitalization. */
  selectedShift: ShiftState | null;
  /** The digits of an unfinished swipe in 123 mode, which only the preview shows. */
  swipedDigits: string;
  /** The last event's edits, which `buffer` already reflects. */
  commands: readonly EditCommand[];
  /** The last event's effects, to run after `commands`. */
  effects: readonly InputEffect[];
}

export function createInputState(
  session: EditorSession,
  environment: InputEnvironment,
  literalEntry: boolean,
): InputState {
  return {
    ...EMPTY_CURSOR_CONTEXT,
    sessionId: session.id,
    field: session.field,
    policy: getFieldPolicy(session.field, literalEntry),
    environment,
    buffer: createTextBuffer(session.content),
    lastLanguage: null,
    selectedMode: null,
    selectedShift: null,
    swipedDigits: '',
    commands: [],
    effects: [],
  };
}

export function addEffect(state: InputState, effect: InputEffect): InputState {
  return { ...state, effects: [...state.effects, effect] };
}
