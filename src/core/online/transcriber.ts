import type { SpeechLanguageCode } from './speechLanguages';

/** Sends the recording of a `SpeechRecognizer` to the speech service. */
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
