import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextEditor } from '../../../../src/core/input/textEditor';
import type { KeyId } from '../../../../src/core/touch/keyboardLayout';
import { useObservable } from '../../../../src/hooks/useObservable';
import { darkColors } from '../../../../src/theme/colors';
import { createWatchKeyboardController } from '../input/createWatchKeyboardController';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { Keypad } from './Keypad';
import { PanelHost, type PanelRoute } from './panels/PanelHost';

/** 'system' is the input method. The others edit a field of the app: 'word' spells literally, in multi-tap. */
export type KeyboardKind = 'system' | 'message' | 'word';

const HIDDEN_KEYS: Record<KeyboardKind, readonly KeyId[]> = {
  system: [],
  message: ['mic', 'translate', 'settings'],
  word: ['mic', 'translate', 'settings', 'emoji'],
};

interface KeyboardProps {
  editor: TextEditor;
  kind: KeyboardKind;
  stripContent?: ReactNode;
  onBack?: () => void;
}

/** Types into `editor`, and shows either the keys or one panel. */
export function Keyboard({
  editor,
  kind,
  ...keypadProps
}: KeyboardProps): ReactElement {
  const { store, packLibrary, services } = useWatchRuntime();
  const { screen } = services;
  const controller = useMemo(
    () =>
      createWatchKeyboardController({
        store,
        packLibrary,
        editor,
        screen,
        isSystemKeyboard: kind === 'system',
        literalEntry: kind === 'word',
      }),
    [store, packLibrary, editor, screen, kind],
  );
  useEffect(() => controller.connect(), [controller]);
  const snapshot = useObservable(controller.snapshot);

  // A panel is shown only during the session that opened it.
  const [panel, setPanel] = useState<{
    route: PanelRoute;
    sessionId?: number;
  } | null>(null);
  const openPanel = useCallback(
    (route: PanelRoute) => {
      const sessionId = controller.snapshot.getValue()?.sessionId;
      // A transition keeps the keys on screen while the panel's module loads.
      startTransition(() => setPanel({ route, sessionId }));
    },
    [controller],
  );
  const closePanel = useCallback(() => setPanel(null), []);

  return (
    <View
      style={[styles.screen, { width: screen.width, height: screen.height }]}
    >
      {snapshot && (
        <PanelHost
          route={panel?.sessionId === snapshot.sessionId ? panel.route : null}
          controller={controller}
          snapshot={snapshot}
          onClose={closePanel}
        >
          <Keypad
            {...keypadProps}
            controller={controller}
            snapshot={snapshot}
            hiddenKeys={HIDDEN_KEYS[kind]}
            onOpenPanel={openPanel}
          />
        </PanelHost>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: darkColors.background },
});
