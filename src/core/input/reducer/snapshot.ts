import type { KeyboardSnapshot } from '../keyboardSnapshot';
import { getMode } from './inputMode';
import type { InputState } from './inputState';
import { getVisiblePreviewText } from './preview';
import { getShift } from './shift';
import { createStrip } from './strip';

export function createSnapshot(state: InputState): KeyboardSnapshot {
  return {
    sessionId: state.sessionId,
    field: state.field,
    allowsLearning: state.policy.allowsLearning,
    allowsOnlineActions: state.policy.allowsOnlineActions,
    mode: getMode(state),
    shift: getShift(state),
    preview: getVisiblePreviewText(state),
    strip: createStrip(state),
  };
}
