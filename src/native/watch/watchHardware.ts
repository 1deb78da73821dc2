import { Dimensions } from 'react-native';
import type {
  HapticEffect,
  Haptics,
  RotaryInput,
  WatchScreen,
} from '../../core/device/watchHardware';
import { fromNativeEvent } from '../fromNativeEvent';
import NativeWatch from '../specs/NativeWatch';

// Constants of android.os.VibrationEffect.
const EFFECT_CLICK = 0;
const EFFECT_TICK = 2;
const EFFECT_HEAVY_CLICK = 5;

const EFFECT_IDS: Record<HapticEffect, number> = {
  keyPress: EFFECT_CLICK,
  tick: EFFECT_TICK,
  longPress: EFFECT_HEAVY_CLICK,
};

export function readWatchScreen(): WatchScreen {
  const { width, height } = Dimensions.get('screen');
  const shape = NativeWatch.isScreenRound() ? 'round' : 'square';
  return { shape, width, height };
}

export const haptics: Haptics = {
  playEffect: effect => NativeWatch.playVibrationEffect(EFFECT_IDS[effect]),
};

export const rotaryInput: RotaryInput = {
  onRotate: fromNativeEvent(NativeWatch.onRotate),
};
