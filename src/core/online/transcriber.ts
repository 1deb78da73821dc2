import type { SpeechLanguageCode } from './speechLanguages';

/** The remote half of a `SpeechRecognizer`. */
export interface Transcriber {
  /**
   * `audio` is the result of `AudioRecorder.finishRecording`. Resolves with an
   * empty string if it holds no speech. Rejects with an `OnlineError`.
   */
  transcribe(
    audio: string,
    languageCodes: readonly SpeechLanguageCode[],
    signal: AbortSignal,
  ): Promise<string>;
}
