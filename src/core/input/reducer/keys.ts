import { PUNCTUATION_DIGIT } from '../../languages/digitKey';
import {
  isDigitKey,
  type DigitKeyId,
  type KeyTouch,
} from '../../touch/gesture';
import type { KeyId } from '../../touch/keyboardLayout';
import { endWord, commitPendingText } from './commit';
import { pressBackspace } from './deletion';
import { getMode, selectNextMode } from './inputMode';
import { addEffect, type InputState } from './inputState';
import { pressActionKey, typeWhitespace } from './insertion';
import { pressMultitapKey, pressStarKey } from './multitap';
import { typeDigits } from './numeric';
import { pressPunctuationKey } from './punctuation';
import { selectNextShift } from './shift';
import { pressT9Key } from './t9';

function pressDigitKey(
  state: InputState,
  digit: DigitKeyId,
  touch: KeyTouch | null,
): InputState {
  const mode = getMode(state);
  if (mode === 'numeric') {
    return typeDigits(state, digit);
  }
  if (digit === '0') {
    return typeWhitespace(state, ' ');
  }
  if (mode === 't9') {
    return pressT9Key(state, digit, touch);
  }
  return digit === PUNCTUATION_DIGIT
    ? pressPunctuationKey(state, touch)
    : pressMultitapKey(state, digit, touch);
}

function openOnlinePanel(
  state: InputState,
  destination: 'voice' | 'translate',
): InputState {
  return state.policy.allowsOnlineActions
    ? addEffect(state, { type: 'open', destination })
    : state;
}

export function pressKey(
  state: InputState,
  key: KeyId,
  touch: KeyTouch | null,
): InputState {
  switch (key) {
    case 'space':
      return typeWhitespace(state, ' ');
    case 'backspace':
      return pressBackspace(state);
    case 'shift':
      return selectNextShift(state.word ? state : commitPendingText(state));
    case 'star':
      return pressStarKey(state);
    case 'hash':
    case 'mode':
      return selectNextMode(endWord(state));
    case 'action':
      return pressActionKey(state);
    case 'emoji':
    case 'settings':
      return addEffect(state, { type: 'open', destination: key });
    case 'mic':
      return openOnlinePanel(state, 'voice');
    case 'translate':
      return openOnlinePanel(state, 'translate');
    default:
      return pressDigitKey(state, key, touch);
  }
}

export function longPressKey(state: InputState, key: KeyId): InputState {
  switch (key) {
    case 'star':
      return addEffect(state, { type: 'open', destination: 'symbols' });
    case 'hash':
    case 'mode':
      return addEffect(endWord(state), { type: 'switchInputMethod' });
    default:
      return isDigitKey(key)
        ? typeDigits(state, key)
        : pressKey(state, key, null);
  }
}
