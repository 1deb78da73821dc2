import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { NO_INTERACTION } from '../../../../../src/components/keyboard/keyboardInteraction';
import { KeyboardView } from '../../../../../src/components/keyboard/KeyboardView';
import { createObservable } from '../../../../../src/core/common/observable';
import { computeKeyboardLayout } from '../../../../../src/core/touch/keyboardLayout';
import { WatchFace } from '../../components/WatchFace';
import { TYPING_FRAMES } from './typingFrames';

const SCREEN_SIZE = 180;
const FRAME_DURATION_MS = 280;
const LAYOUT = computeKeyboardLayout({
  shape: 'round',
  width: SCREEN_SIZE,
  height: SCREEN_SIZE,
});

/** The watch's own keyboard view, typing one word when it appears and on each press. */
function UnmemoizedKeyboardPreview(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [frameIndex, setFrameIndex] = useState(0);
  const { snapshot, pressedKeys } = TYPING_FRAMES[frameIndex];
  const [interaction] = useState(() => ({
    ...NO_INTERACTION,
    pressedKeys: createObservable(pressedKeys),
  }));

  useEffect(
    () => interaction.pressedKeys.setValue(pressedKeys),
    [interaction, pressedKeys],
  );

  useEffect(() => {
    if (!isFocused || frameIndex === TYPING_FRAMES.length - 1) {
      return undefined;
    }
    const timer = setTimeout(
      () => setFrameIndex(frameIndex + 1),
      FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [frameIndex, isFocused]);

  return (
    <Pressable
      role="img"
      aria-label={t('phone.home.previewLabel')}
      onPress={() => setFrameIndex(0)}
    >
      <WatchFace size={SCREEN_SIZE}>
        <View aria-hidden style={styles.keyboard}>
          <KeyboardView
            layout={LAYOUT}
            snapshot={snapshot}
            interaction={interaction}
          />
        </View>
      </WatchFace>
    </Pressable>
  );
}

export const KeyboardPreview = memo(UnmemoizedKeyboardPreview);

const styles = StyleSheet.create({
  keyboard: { pointerEvents: 'none' },
});
