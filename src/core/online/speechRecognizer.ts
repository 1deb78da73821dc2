import { LEVEL_INTERVAL_MS, type AudioRecorder } from './audioRecorder';
import { getOnlineErrorCode, type OnlineErrorCode } from './onlineError';
import { createSilenceDetector } from './silenceDetector';
import type { SpeechLanguageCode } from './speechLanguages';
import type { Transcriber } from './transcriber';

export const MAX_RECORDING_DURATION_MS = 15_000;

export type SpeechEvent =
  | { type: 'starting' }
  /** `level` is the RMS amplitude, from 0 to 1. */
  | { type: 'level'; level: number; elapsedMs: number; finish: () => void }
  | { type: 'transcribing' }
  | { type: 'transcript'; text: string }
  /** `retry` resends the same audio if the request failed, and otherwise records again. */
  | { type: 'failed'; errorCode: OnlineErrorCode; retry: () => void };

interface SpeechOptions {
  languageCodes: readonly SpeechLanguageCode[];
  /** Aborting closes the microphone, cancels the request and ends the events. */
  signal: AbortSignal;
  onEvent: (event: SpeechEvent) => void;
}

export interface SpeechRecognizer {
  /** Records until silence, `finish` or `MAX_RECORDING_DURATION_MS`, then transcribes. */
  start(options: SpeechOptions): void;
}

function waitForEndOfSpeech(
  recorder: AudioRecorder,
  { signal, onEvent }: SpeechOptions,
): Promise<void> {
  return new Promise(resolve => {
    const detectSilence = createSilenceDetector();
    let elapsedMs = 0;
    const timer = setTimeout(finish, MAX_RECORDING_DURATION_MS);
    const unsubscribe = recorder.onLevel(level => {
      elapsedMs += LEVEL_INTERVAL_MS;
      onEvent({ type: 'level', level, elapsedMs, finish });
      if (detectSilence(level)) {
        finish();
      }
    });

    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    }

    signal.addEventListener('abort', finish);
    onEvent({ type: 'level', level: 0, elapsedMs, finish });
  });
}

/** Resolves with null if `options.signal` aborts. */
async function recordSpeech(
  recorder: AudioRecorder,
  options: SpeechOptions,
): Promise<string | null> {
  await recorder.startRecording(MAX_RECORDING_DURATION_MS);
  if (!options.signal.aborted) {
    await waitForEndOfSpeech(recorder, options);
  }
  return options.signal.aborted ? null : recorder.finishRecording();
}

export function createSpeechRecognizer(
  recorder: AudioRecorder,
  transcriber: Transcriber,
): SpeechRecognizer {
  function startRecording(options: SpeechOptions): void {
    options.onEvent({ type: 'starting' });
    recordSpeech(recorder, options).then(
      audio => (audio === null ? undefined : transcribeAudio(audio, options)),
      () => reportRecordingFailure('microphoneUnavailable', options),
    );
  }

  function reportRecordingFailure(
    errorCode: OnlineErrorCode,
    options: SpeechOptions,
  ): void {
    const retry = (): void => startRecording(options);
    options.onEvent({ type: 'failed', errorCode, retry });
  }

  async function transcribeAudio(
    audio: string,
    options: SpeechOptions,
  ): Promise<void> {
    const { languageCodes, signal, onEvent } = options;
    onEvent({ type: 'transcribing' });
    try {
      const text =
        audio && (await transcriber.transcribe(audio, languageCodes, signal));
      if (text === '') {
        reportRecordingFailure('noSpeech', options);
      } else {
        onEvent({ type: 'transcript', text });
      }
    } catch (error) {
      onEvent({
        type: 'failed',
        errorCode: getOnlineErrorCode(error),
        retry: () => transcribeAudio(audio, options),
      });
    }
  }

  return {
    start({ languageCodes, signal, onEvent }) {
      signal.addEventListener('abort', () => recorder.cancelRecording());
      startRecording({
        languageCodes,
        signal,
        onEvent: event => !signal.aborted && onEvent(event),
      });
    },
  };
}
