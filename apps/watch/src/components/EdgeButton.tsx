import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { FittedText } from './FittedText';
import { HapticPressable } from './HapticPressable';
import { ROW_RADIUS } from './rimGeometry';
import { useRowWidth, useWatchScreen } from './useWatchScreen';

const WIDTH_RATIOS = { round: 0.71, square: 1 };
const HEIGHT_RATIO = 0.23;
const LABEL_PADDING_DP = 5;

/** Rounded top corners over half an ellipse, stretched to the button's size. */
const ROUND_OUTLINE = {
  viewBox: '0 0 132 46',
  path: 'M20 0 H112 A20 19 0 0 1 132 19 A66 27 0 0 1 0 19 A20 19 0 0 1 20 0 Z',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

function EdgeBackground({ isPressed }: { isPressed: boolean }): ReactElement {
  const color = isPressed ? darkColors.primaryPressed : darkColors.primary;
  if (useWatchScreen().shape === 'square') {
    return (
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.pill,
          { backgroundColor: color },
        ]}
      />
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={ROUND_OUTLINE.viewBox}
        preserveAspectRatio="none"
      >
        <Path d={ROUND_OUTLINE.path} fill={color} />
      </Svg>
    </View>
  );
}

/** A screen's main action, shaped to follow the bottom edge. */
export function EdgeButton({ label, onPress }: ButtonAction): ReactElement {
  const { shape, height } = useWatchScreen();
  const width = useRowWidth() * WIDTH_RATIOS[shape];
  return (
    <HapticPressable
      aria-label={label}
      hitSlop={spacing.xs}
      style={[
        styles.button,
        styles[shape],
        { width, minHeight: height * HEIGHT_RATIO },
      ]}
      onPress={onPress}
    >
      {({ pressed }) => (
        <>
          <EdgeBackground isPressed={pressed} />
          <FittedText
            availableWidth={width - 2 * LABEL_PADDING_DP}
            style={styles.label}
          >
            {label}
          </FittedText>
        </>
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: LABEL_PADDING_DP,
  },
  round: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm + spacing.xs,
  },
  square: { marginBottom: spacing.sm },
  pill: { borderRadius: ROW_RADIUS },
  label: {
    ...watchTypography.label,
    color: darkColors.onPrimary,
    textAlign: 'center',
  },
});
