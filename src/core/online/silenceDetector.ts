import { LEVEL_INTERVAL_MS } from './audioRecorder';

const INITIAL_SILENCE_TIMEOUT_MS = 6000;
const TRAILING_SILENCE_TIMEOUT_MS = 1500;

/** About 62 dB SPL at the gain that Android specifies for voice recognition. */
const MIN_SPEECH_LEVEL = 0.003;
const MIN_SPEECH_TO_NOISE_RATIO = 2;

/** Returns a function that takes each level in turn and returns true once the speaker has stopped. */
export function createSilenceDetector(): (level: number) => boolean {
  let noiseLevel = Infinity;
  let timeoutMs = INITIAL_SILENCE_TIMEOUT_MS;
  let silenceDurationMs = 0;

  return level => {
    // A microphone delivers zeros while it starts.
    if (level > 0) {
      noiseLevel = Math.min(noiseLevel, level);
    }
    const isSpeech =
      level >= MIN_SPEECH_LEVEL &&
      level >= noiseLevel * MIN_SPEECH_TO_NOISE_RATIO;
    if (isSpeech) {
      timeoutMs = TRAILING_SILENCE_TIMEOUT_MS;
      silenceDurationMs = 0;
    } else {
      silenceDurationMs += LEVEL_INTERVAL_MS;
    }
    return silenceDurationMs >= timeoutMs;
  };
}
