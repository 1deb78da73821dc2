import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../../src/components/Icon';
import { darkColors } from '../../../../../src/theme/colors';
import { spacing } from '../../../../../src/theme/spacing';
import { HapticPressable } from '../../components/HapticPressable';
import { useWatchScreen } from '../../components/useWatchScreen';

// Fractions of the screen size.
const HEIGHT_RATIO = 0.16;
const ICON_SIZE_RATIO = 0.088;

interface ToolbarAction {
  testID: string;
  icon: IconName;
  label: string;
  isAccented?: boolean;
  onPress: () => void;
}

interface PanelToolbarProps {
  actions: readonly ToolbarAction[];
}

/** Up to three icon buttons along the bottom edge. */
export function PanelToolbar({ actions }: PanelToolbarProps): ReactElement {
  const { shape, height } = useWatchScreen();
  const isRound = shape === 'round';
  return (
    <View
      style={[
        styles.toolbar,
        isRound && styles.roundToolbar,
        { height: height * HEIGHT_RATIO },
      ]}
    >
      {actions.map(({ testID, icon, label, isAccented, onPress }) => (
        <HapticPressable
          key={testID}
          testID={testID}
          aria-label={label}
          style={({ pressed }) => [
            styles.button,
            isRound && styles.roundButton,
            pressed && styles.pressed,
          ]}
          onPress={onPress}
        >
          <Icon
            name={icon}
            size={height * ICON_SIZE_RATIO}
            color={isAccented ? darkColors.primaryText : darkColors.text}
          />
        </HapticPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    backgroundColor: darkColors.surface,
  },
  roundToolbar: { paddingHorizontal: '22%' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  roundButton: { paddingBottom: spacing.xs },
  pressed: { backgroundColor: darkColors.surfacePressed },
});
