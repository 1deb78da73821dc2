import {
  LEVEL_INTERVAL_MS,
  SAMPLE_RATE_HZ,
  type AudioRecorder,
} from '../../core/online/audioRecorder';
import { fromNativeEvent } from '../fromNativeEvent';
import NativeAudioRecorder from '../specs/NativeAudioRecorder';

function toSampleCount(durationMs: number): number {
  return Math.round((SAMPLE_RATE_HZ * durationMs) / 1000);
}

/** Only the watch flavor has the native module. */
export const audioRecorder: AudioRecorder = {
  startRecording: maxDurationMs =>
    NativeAudioRecorder.startRecording(
      SAMPLE_RATE_HZ,
      toSampleCount(LEVEL_INTERVAL_MS),
      toSampleCount(maxDurationMs),
    ),
  onLevel: fromNativeEvent(NativeAudioRecorder.onLevel),
  finishRecording: () => NativeAudioRecorder.finishRecording(),
  cancelRecording: () => NativeAudioRecorder.cancelRecording(),
};
