import { INPUT_MODES, type InputMode } from '../../settings/preferences';
import type { InputState } from './inputState';

export function canPredict({ policy, environment }: InputState): boolean {
  return policy.allowsPrediction && environment.hasPacks;
}

export function getMode(state: InputState): InputMode {
  const mode =
    state.selectedMode ??
    state.policy.initialMode ??
    state.environment.preferences.defaultMode;
  return mode === 't9' && !canPredict(state) ? 'multitap' : mode;
}

export function selectNextMode(state: InputState): InputState {
  const nextIndex =
    (INPUT_MODES.indexOf(getMode(state)) + 1) % INPUT_MODES.length;
  return { ...state, selectedMode: INPUT_MODES[nextIndex] };
}
