import { createEmitter } from '../../src/core/common/emitter';
import {
  LEVEL_INTERVAL_MS,
  type AudioRecorder,
} from '../../src/core/online/audioRecorder';
import type { DeviceConditions } from './deviceConditions';

const NOISE_LEVEL = 0.001;
const WORD_LEVELS = [NOISE_LEVEL, 0.02, 0.07, 0.04, 0.09, 0.015];
const SENTENCE_LEVELS: number[] = Array(5).fill(WORD_LEVELS).flat();

interface FakeAudioRecorder extends AudioRecorder {
  isRecording(): boolean;
}

/** Emits `levels`, then silence. Each recording yields different audio. */
export function createFakeAudioRecorder(
  conditions: DeviceConditions,
  levels = SENTENCE_LEVELS,
): FakeAudioRecorder {
  const levelEvents = createEmitter<number>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let recordingCount = 0;

  function stopTimer(): void {
    clearInterval(timer);
    timer = undefined;
  }

  return {
    async startRecording() {
      if (conditions.isMicrophoneBusy) {
        throw new Error('microphone is in use');
      }
      stopTimer();
      recordingCount++;
      let levelIndex = 0;
      timer = setInterval(
        () => levelEvents.emit(levels[levelIndex++] ?? NOISE_LEVEL),
        LEVEL_INTERVAL_MS,
      );
    },
    onLevel: levelEvents.subscribe,
    async finishRecording() {
      stopTimer();
      return btoa(`recording ${recordingCount}`);
    },
    cancelRecording: stopTimer,
    isRecording: () => timer !== undefined,
  };
}
