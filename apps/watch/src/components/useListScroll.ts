import { createContext, useContext, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useCrown } from '../runtime/useCrown';
import type { ScrollMetrics } from './ScalingCell';
import { useWatchScreen } from './useWatchScreen';

/** Scroll events lag behind the crown, so within this interval its distances are summed. */
const CROWN_GESTURE_TIMEOUT_MS = 150;

/** False for a list that another screen or an overlay covers. */
export const CrownFocusContext = createContext(true);

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface ListScroll {
  metrics: ScrollMetrics;
  onScroll: (event: ScrollEvent) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

/** Tracks a full-screen list's offset on the native driver, and scrolls the list with the crown. */
export function useListScroll(
  scrollToOffset: (offset: number) => void,
): ListScroll {
  const screen = useWatchScreen();
  const hasCrownFocus = useContext(CrownFocusContext);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [contentHeight, setContentHeight] = useState(0);
  const reportedOffset = useRef(0);
  const lastRotation = useRef({ offset: 0, timeMs: 0 });

  useCrown(distance => {
    const timeMs = Date.now();
    const isSameGesture =
      timeMs - lastRotation.current.timeMs < CROWN_GESTURE_TIMEOUT_MS;
    const startOffset = isSameGesture
      ? lastRotation.current.offset
      : reportedOffset.current;
    const offset = Math.max(
      0,
      Math.min(startOffset + distance, contentHeight - screen.height),
    );
    lastRotation.current = { offset, timeMs };
    scrollToOffset(offset);
  }, hasCrownFocus);

  const onScroll = useMemo(
    () =>
      Animated.event(
        [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
        {
          useNativeDriver: true,
          listener: (event: ScrollEvent) => {
            reportedOffset.current = event.nativeEvent.contentOffset.y;
          },
        },
      ),
    [scrollOffset],
  );
  const metrics = useMemo(
    () => ({ scrollOffset, contentHeight }),
    [scrollOffset, contentHeight],
  );

  return {
    metrics,
    onScroll,
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
