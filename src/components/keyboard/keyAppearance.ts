import type { ShiftState } from '../../core/input/keyboardSnapshot';
import type { FieldAction } from '../../core/input/textEditor';
import { BASE_LETTERS } from '../../core/languages/digitKey';
import type { InputMode } from '../../core/settings/preferences';
import type { GridKeyId, KeyId } from '../../core/touch/keyboardLayout';
import { darkColors } from '../../theme/colors';
import type { IconName } from '../Icon';

export interface KeyGridState {
  mode: InputMode;
  shift: ShiftState;
  action: FieldAction;
}

/** `size` is in dp on the reference screen. */
export type KeyLabelContent = { size: number; color?: string } & (
  | { icon: IconName }
  | { text: string; digit?: string }
);

export interface KeyAppearance {
  label: KeyLabelContent;
  backgroundColor?: string;
  pressedColor: string;
}

export const GRID_KEY_TEXTS: Record<GridKeyId, string> = {
  1: '.,?!',
  ...BASE_LETTERS,
};

const MODE_TEXTS: Record<InputMode, string> = {
  t9: 'T9',
  multitap: 'abc',
  numeric: '123',
};

const SHIFT_LABELS: Record<ShiftState, KeyLabelContent> = {
  off: { icon: 'arrow-up-bold-outline', size: 18 },
  once: { icon: 'arrow-up-bold', size: 18, color: darkColors.primaryText },
  lock: { icon: 'upload', size: 18, color: darkColors.primaryText },
};

const ACTION_ICONS: Record<FieldAction, IconName> = {
  send: 'send',
  search: 'magnify',
  go: 'arrow-right',
  next: 'keyboard-tab',
  previous: 'keyboard-tab-reverse',
  done: 'check',
  newline: 'keyboard-return',
};

const SIDE_KEY_ICONS = {
  emoji: 'emoticon-outline',
  mic: 'microphone-outline',
  translate: 'translate',
  settings: 'cog-outline',
} as const;

const PRIMARY_KEY = {
  backgroundColor: darkColors.surface,
  pressedColor: darkColors.primary,
};
const SECONDARY_KEY = {
  ...PRIMARY_KEY,
  backgroundColor: darkColors.surfaceMuted,
};
const SPACE_KEY = {
  ...PRIMARY_KEY,
  backgroundColor: darkColors.surfacePressed,
};
const MODIFIER_KEY = { ...PRIMARY_KEY, pressedColor: darkColors.primaryTint };
const SIDE_KEY = { pressedColor: darkColors.surfacePressed };
const ACTION_KEY = {
  backgroundColor: darkColors.primary,
  pressedColor: darkColors.primaryPressed,
};

function getDigitKeyAppearance(
  key: GridKeyId | '0',
  { mode, shift }: KeyGridState,
): KeyAppearance {
  if (mode === 'numeric') {
    return { ...PRIMARY_KEY, label: { text: key, size: 19 } };
  }
  if (key === '0') {
    return { ...SECONDARY_KEY, label: { text: key, size: 14 } };
  }
  const text = GRID_KEY_TEXTS[key];
  // Capitals are wider, and WXYZ has to fit.
  const letters =
    shift === 'off'
      ? { text, size: 14.5 }
      : { text: text.toUpperCase(), size: 13 };
  return { ...PRIMARY_KEY, label: { ...letters, digit: key } };
}

export function getKeyAppearance(
  key: KeyId,
  state: KeyGridState,
): KeyAppearance {
  switch (key) {
    case 'star':
      return { ...SECONDARY_KEY, label: { icon: 'asterisk', size: 10 } };
    case 'hash':
      return { ...SECONDARY_KEY, label: { text: '#', size: 14 } };
    case 'shift':
      return { ...MODIFIER_KEY, label: SHIFT_LABELS[state.shift] };
    case 'space':
      return { ...SPACE_KEY, label: { icon: 'keyboard-space', size: 20 } };
    case 'mode':
      return {
        ...MODIFIER_KEY,
        label: {
          text: MODE_TEXTS[state.mode],
          size: 12,
          color: darkColors.primaryText,
        },
      };
    case 'backspace':
      return { ...SIDE_KEY, label: { icon: 'backspace-outline', size: 19 } };
    case 'action':
      return {
        ...ACTION_KEY,
        label: {
          icon: ACTION_ICONS[state.action],
          size: 15,
          color: darkColors.onPrimary,
        },
      };
    case 'emoji':
    case 'mic':
    case 'translate':
    case 'settings':
      return {
        ...SIDE_KEY,
        label: {
          icon: SIDE_KEY_ICONS[key],
          size: 18,
          color: darkColors.textSecondary,
        },
      };
    default:
      return getDigitKeyAppearance(key, state);
  }
}
