import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import type { ScrollMetrics } from './ScalingCell';
import { useWatchScreen } from './useWatchScreen';

/** Lets the last row scroll up to where the screen is wide enough for it. */
const END_PADDING_RATIOS = { round: 0.24, square: 0.05 };
const MIN_SCALES = { round: 0.6, square: 1 };

interface ListFooterProps extends ScrollMetrics {
  children: ReactNode;
}

/** On a round screen `children` grow as they scroll in, so that the rim does not clip them. */
export function ListFooter({
  scrollOffset,
  contentHeight,
  children,
}: ListFooterProps): ReactElement {
  const screen = useWatchScreen();
  const [height, setHeight] = useState(0);
  if (!children) {
    return (
      <View
        style={{ height: screen.height * END_PADDING_RATIOS[screen.shape] }}
      />
    );
  }

  const minScale = MIN_SCALES[screen.shape];
  const growthDistance = height * (1 - minScale);
  const maxScrollOffset = contentHeight - screen.height;
  const range = {
    inputRange: [maxScrollOffset - growthDistance, maxScrollOffset],
    extrapolate: 'clamp' as const,
  };
  const transform = [
    {
      translateY: scrollOffset.interpolate({
        ...range,
        outputRange: [-growthDistance / 2, 0],
      }),
    },
    {
      scale: scrollOffset.interpolate({ ...range, outputRange: [minScale, 1] }),
    },
  ];

  return (
    <Animated.View
      style={height > 0 && { transform }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}
