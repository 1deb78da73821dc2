import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { KeyboardLayout, KeyId } from '../../core/touch/keyboardLayout';
import type { KeyAppearance } from './keyAppearance';
import { getTestId, type KeyboardInteraction } from './keyboardInteraction';
import {
  computeKeyGeometry,
  getKeyboardScale,
  type KeyGeometry,
} from './keyGeometry';
import { KeyLabel } from './KeyLabel';
import type { TouchSurface } from './useTouchSurface';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress' }];

interface KeyFaceProps {
  id: KeyId;
  appearance: KeyAppearance;
  shape: KeyGeometry['face'];
  pressedKeys: KeyboardInteraction['pressedKeys'];
}

/** The only part of the grid that renders again when its key is pressed. */
function KeyFace({
  id,
  appearance,
  shape,
  pressedKeys,
}: KeyFaceProps): ReactElement {
  const isPressed = useSyncExternalStore(pressedKeys.subscribe, () =>
    pressedKeys.getValue().includes(id),
  );
  const backgroundColor = isPressed
    ? appearance.pressedColor
    : appearance.backgroundColor;
  return (
    <View
      testID={`face-${id}`}
      style={[styles.face, shape, { backgroundColor }]}
    />
  );
}

interface KeyProps {
  id: KeyId;
  layout: KeyboardLayout;
  appearance: KeyAppearance;
  accessibilityLabel: string;
  interaction: KeyboardInteraction;
  surface: TouchSurface;
}

export function Key({
  id,
  layout,
  appearance,
  accessibilityLabel,
  interaction,
  surface,
}: KeyProps): ReactElement {
  const { bounds, face } = computeKeyGeometry(layout, id);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') {
      interaction.longPressKey(id);
    } else {
      interaction.pressKey(id);
    }
  }

  return (
    <View
      {...surface.getChildProps({ x: bounds.left, y: bounds.top })}
      testID={getTestId(interaction, `key-${id}`)}
      accessible
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.key, bounds]}
    >
      <KeyFace
        id={id}
        appearance={appearance}
        shape={face}
        pressedKeys={interaction.pressedKeys}
      />
      <View style={styles.label}>
        <KeyLabel content={appearance.label} scale={getKeyboardScale(layout)} />
      </View>
    </View>
  );
}

// The children ignore touches, so that a touch's location is relative to the key.
const styles = StyleSheet.create({
  key: { position: 'absolute' },
  face: { position: 'absolute', pointerEvents: 'none' },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
