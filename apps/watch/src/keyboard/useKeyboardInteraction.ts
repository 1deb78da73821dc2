import { useMemo } from 'react';
import type { KeyboardInteraction } from '../../../../src/components/keyboard/keyboardInteraction';
import type { KeyboardController } from '../../../../src/core/input/keyboardController';
import { useHaptics } from '../runtime/useHaptics';
import type { PanelRoute } from './panels/PanelHost';

/** Adds haptics to the strip and the preview. The controller requests those of the keys. */
export function useKeyboardInteraction(
  controller: KeyboardController,
  openPanel: (route: PanelRoute) => void,
): KeyboardInteraction {
  const playHaptic = useHaptics();
  return useMemo(
    () => ({
      ...controller,
      selectStripItem: index => {
        playHaptic('keyPress');
        controller.selectStripItem(index);
      },
      moveCursor: graphemeCount => {
        playHaptic('tick');
        controller.moveCursor(graphemeCount);
      },
      recomposeWord: previewOffset => {
        playHaptic('keyPress');
        controller.recomposeWord(previewOffset);
      },
      longPressWord: word => {
        playHaptic('longPress');
        openPanel({ name: 'hideWord', word });
      },
      pressTrailingChip: chip => {
        playHaptic('keyPress');
        openPanel({ name: chip });
      },
    }),
    [controller, openPanel, playHaptic],
  );
}
