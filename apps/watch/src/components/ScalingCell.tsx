import {
  createContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  type LayoutChangeEvent,
  type ViewInstance,
} from 'react-native';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import { computeRimKeyframes, type RimKeyframe } from './rimGeometry';
import { useWatchScreen } from './useWatchScreen';

const OPACITY_BY_SCALE = { inputRange: [0, 0.9, 1], outputRange: [0, 1, 1] };

export interface ScrollMetrics {
  scrollOffset: Animated.Value;
  contentHeight: number;
}

export const ScrollMetricsContext = createContext<ScrollMetrics | null>(null);

interface ScalingCellProps {
  index: number;
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** The cell of a `ScalingList` on a round screen. */
export function ScalingCell({
  index,
  onLayout,
  children,
}: ScalingCellProps): ReactElement {
  const screen = useWatchScreen();
  const { scrollOffset, contentHeight } =
    useRequiredContext(ScrollMetricsContext);
  const cellRef = useRef<ViewInstance>(null);
  const [top, setTop] = useState(0);
  const [height, setHeight] = useState(0);

  // The cell moves when the rows above it change.
  useLayoutEffect(() => {
    cellRef.current?.measure((_x, y) => setTop(y));
  }, [index, contentHeight]);

  function handleLayout(event: LayoutChangeEvent): void {
    setTop(event.nativeEvent.layout.y);
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  const rimStyle = useMemo(() => {
    if (height === 0) {
      return null;
    }
    const keyframes = computeRimKeyframes(screen, { top, height });
    const interpolateProperty = (
      property: keyof RimKeyframe,
    ): Animated.AnimatedInterpolation<number> =>
      scrollOffset.interpolate({
        inputRange: keyframes.map(keyframe => keyframe.scrollOffset),
        outputRange: keyframes.map(keyframe => keyframe[property]),
        extrapolate: 'clamp',
      });
    const scale = interpolateProperty('scale');
    return {
      opacity: scale.interpolate(OPACITY_BY_SCALE),
      transform: [{ translateY: interpolateProperty('translateY') }, { scale }],
    };
  }, [screen, scrollOffset, top, height]);

  return (
    <Animated.View ref={cellRef} style={rimStyle} onLayout={handleLayout}>
      {children}
    </Animated.View>
  );
}
