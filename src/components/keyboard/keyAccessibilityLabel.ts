import type { TFunction } from 'i18next';
import { isGridKey } from '../../core/touch/hitTest';
import type { KeyId } from '../../core/touch/keyboardLayout';
import { GRID_KEY_TEXTS, type KeyGridState } from './keyAppearance';

export function getKeyAccessibilityLabel(
  key: KeyId,
  state: KeyGridState,
  t: TFunction,
): string {
  if (state.mode === 'numeric' && (isGridKey(key) || key === '0')) {
    return key;
  }
  switch (key) {
    case '0':
      return t('keyboard.keys.space');
    case '1':
      return t('keyboard.keys.punctuation');
    case 'shift':
      return t(`keyboard.shift.${state.shift}`);
    case 'hash':
    case 'mode':
      return t(`keyboard.modes.${state.mode}`);
    case 'action':
      return t(`keyboard.actions.${state.action}`);
    default:
      // The spaces make a screen reader spell the letters.
      return isGridKey(key)
        ? [key, ...GRID_KEY_TEXTS[key]].join(' ')
        : t(`keyboard.keys.${key}`);
  }
}
