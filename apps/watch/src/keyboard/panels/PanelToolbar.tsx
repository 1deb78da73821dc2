import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkColors } from '../../../../../src/theme/colors';
import { useWatchScreen } from '../../components/useWatchScreen';

const HEIGHT_RATIO = 0.165;

interface PanelToolbarProps {
  /** Up to three `ToolbarButton`s. */
  children: ReactNode;
}

export function PanelToolbar({ children }: PanelToolbarProps): ReactElement {
  const { shape, height } = useWatchScreen();
  return (
    <View
      style={[
        styles.toolbar,
        shape === 'round' && styles.round,
        { height: height * HEIGHT_RATIO },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    borderTopWidth: 2,
    borderColor: darkColors.background,
    backgroundColor: darkColors.surface,
  },
  round: { paddingHorizontal: '22%' },
});
