import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IsSwipingContext } from '../components/HapticPressable';
import { useWatchScreen } from '../components/useWatchScreen';

const ACTIVATION_DISTANCE_DP = 14;
const DISMISS_DISTANCE_RATIO = 0.33;
/** A fling counts as the distance that it would cover in this time. */
const FLING_PROJECTION_SECONDS = 0.1;
const RETURN_DURATION_MS = 300;

interface SwipeBackProps {
  testID: string;
  onBack: () => void;
  children: ReactNode;
}

/** Unlike the stack's own gesture, this starts anywhere and also works on the root screen. */
export function SwipeBack({
  testID,
  onBack,
  children,
}: SwipeBackProps): ReactElement {
  const { width } = useWatchScreen();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = usePanGesture({
    testID,
    activeOffsetX: ACTIVATION_DISTANCE_DP,
    failOffsetY: [-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP],
    onActivate: () => setIsSwiping(true),
    onUpdate: event => translateX.setValue(Math.max(0, event.translationX)),
    onDeactivate: event => {
      const distance =
        event.translationX + event.velocityX * FLING_PROJECTION_SECONDS;
      if (!event.canceled && distance > width * DISMISS_DISTANCE_RATIO) {
        onBack();
      }
      // The screen stays if it has unsaved text, so it always returns to its position.
      Animated.timing(translateX, {
        toValue: 0,
        duration: RETURN_DURATION_MS,
        useNativeDriver: true,
      }).start(() => setIsSwiping(false));
    },
  });

  const opacity = translateX.interpolate({
    inputRange: [0, width],
    outputRange: [1, 0],
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.fill} collapsable={false}>
        <Animated.View
          style={[styles.fill, { opacity, transform: [{ translateX }] }]}
        >
          <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
