import type { Subscribe } from '../common/emitter';

export const SAMPLE_RATE_HZ = 16_000;
export const LEVEL_INTERVAL_MS = 100;

/** Records mono 16-bit PCM at `SAMPLE_RATE_HZ`, in memory only. */
export interface AudioRecorder {
  /** Rejects if the microphone is unavailable. Audio after `maxDurationMs` is not captured. */
  startRecording(maxDurationMs: number): Promise<void>;
  /** Emits the RMS amplitude of each `LEVEL_INTERVAL_MS` of audio, from 0 to 1. */
  onLevel: Subscribe<number>;
  /** Resolves with the little-endian samples in base64. */
  finishRecording(): Promise<string>;
  /** Discards the audio. Does nothing if no recording is active. */
  cancelRecording(): void;
}
