import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardView } from '../../../../src/components/keyboard/KeyboardView';
import type {
  KeyboardController,
  KeyboardDestination,
} from '../../../../src/core/input/keyboardController';
import type { KeyboardSnapshot } from '../../../../src/core/input/keyboardSnapshot';
import type { KeyId } from '../../../../src/core/touch/keyboardLayout';
import { useCrownSteps } from '../components/useCrownSteps';
import { useHaptics } from '../runtime/useHaptics';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { BackKey } from './BackKey';
import type { PanelRoute } from './panels/PanelHost';
import { useKeyboardInteraction } from './useKeyboardInteraction';

const DESTINATION_KEYS: Record<KeyboardDestination, KeyId> = {
  symbols: 'star',
  emoji: 'emoji',
  voice: 'mic',
  translate: 'translate',
  settings: 'settings',
};

interface KeypadProps {
  controller: KeyboardController;
  snapshot: KeyboardSnapshot;
  hiddenKeys: readonly KeyId[];
  stripContent?: ReactNode;
  /** Must be stable. */
  onOpenPanel: (route: PanelRoute) => void;
  onBack?: () => void;
}

/** Connects the keyboard view to the controller, haptics and the crown. */
export function Keypad({
  controller,
  hiddenKeys,
  onOpenPanel,
  onBack,
  ...viewProps
}: KeypadProps): ReactElement {
  const { settingsLauncher } = useWatchRuntime().services;
  const playHaptic = useHaptics();
  const interaction = useKeyboardInteraction(controller, onOpenPanel);

  useEffect(() => {
    function openDestination(destination: KeyboardDestination): void {
      if (destination === 'settings') {
        settingsLauncher.openSettingsApp();
      } else {
        onOpenPanel({ name: destination });
      }
    }
    return controller.onRequest(request => {
      if (request.type === 'playHaptic') {
        playHaptic(request.effect);
      } else if (!hiddenKeys.includes(DESTINATION_KEYS[request.destination])) {
        openDestination(request.destination);
      }
    });
  }, [controller, hiddenKeys, onOpenPanel, playHaptic, settingsLauncher]);

  useCrownSteps(controller.rotateCrown);

  return (
    <KeyboardView
      {...viewProps}
      layout={controller.layout}
      interaction={interaction}
      hiddenKeys={hiddenKeys}
    >
      {onBack && <BackKey layout={controller.layout} onPress={onBack} />}
    </KeyboardView>
  );
}
