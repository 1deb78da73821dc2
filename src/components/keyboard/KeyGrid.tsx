import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardLayout, KeyId } from '../../core/touch/keyboardLayout';
import { Key } from './Key';
import { getKeyAccessibilityLabel } from './keyAccessibilityLabel';
import { getKeyAppearance, type KeyGridState } from './keyAppearance';
import type { KeyboardInteraction } from './keyboardInteraction';
import { useTouchSurface } from './useTouchSurface';

const ONLINE_KEYS: readonly KeyId[] = ['mic', 'translate'];

interface KeyGridProps extends KeyGridState {
  layout: KeyboardLayout;
  allowsOnlineActions: boolean;
  hiddenKeys?: readonly KeyId[];
  interaction: KeyboardInteraction;
}

function UnmemoizedKeyGrid({
  layout,
  allowsOnlineActions,
  hiddenKeys = [],
  interaction,
  ...state
}: KeyGridProps): ReactElement {
  const { t } = useTranslation();
  const surface = useTouchSurface(layout.screen.width, interaction.handleTouch);
  const visibleKeys = (Object.keys(layout.keys) as KeyId[]).filter(
    key =>
      !hiddenKeys.includes(key) &&
      (allowsOnlineActions || !ONLINE_KEYS.includes(key)),
  );
  return (
    <View
      {...surface.viewProps}
      testID="keyboard-grid"
      style={StyleSheet.absoluteFill}
    >
      {visibleKeys.map(key => (
        <Key
          key={key}
          id={key}
          layout={layout}
          appearance={getKeyAppearance(key, state)}
          accessibilityLabel={getKeyAccessibilityLabel(key, state, t)}
          interaction={interaction}
          surface={surface}
        />
      ))}
    </View>
  );
}

export const KeyGrid = memo(UnmemoizedKeyGrid);
