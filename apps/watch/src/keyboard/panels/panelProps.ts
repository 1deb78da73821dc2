import type { KeyboardController } from '../../../../../src/core/input/keyboardController';
import type { KeyboardSnapshot } from '../../../../../src/core/input/keyboardSnapshot';

/** A panel fills the screen, shows a way back to the keys, and is unmounted when its editor session ends. */
export interface PanelProps {
  controller: KeyboardController;
  snapshot: KeyboardSnapshot;
  /** Keeps its identity. */
  onClose: () => void;
}
