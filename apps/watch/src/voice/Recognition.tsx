import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Endpoint } from '../../../../src/core/online/endpoint';
import {
  createSpeechRecognizer,
  type SpeechEvent,
} from '../../../../src/core/online/speechRecognizer';
import { LoadingView } from '../online/LoadingView';
import { OnlineErrorView } from '../online/OnlineErrorView';
import { useHaptics } from '../runtime/useHaptics';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { ListeningView, type ListeningLanguages } from './ListeningView';

interface RecognitionProps extends ListeningLanguages {
  endpoint: Endpoint;
  onTranscript: (text: string) => void;
  onBack: () => void;
}

/** Runs a `SpeechRecognizer` while mounted, so hiding the keyboard closes the microphone. */
export function Recognition({
  endpoint,
  onTranscript,
  onBack,
  ...languages
}: RecognitionProps): ReactElement | null {
  const { t } = useTranslation();
  const { audioRecorder, onlineAdapters } = useWatchRuntime().services;
  const playHaptic = useHaptics();
  const [event, setEvent] = useState<SpeechEvent>({ type: 'starting' });

  const handleEvent = useEffectEvent((newEvent: SpeechEvent) => {
    setEvent(newEvent);
    if (newEvent.type === 'transcript') {
      playHaptic('tick');
      onTranscript(newEvent.text);
    }
  });
  const startRecognizer = useEffectEvent((signal: AbortSignal) => {
    const transcriber = onlineAdapters.createTranscriber(endpoint);
    createSpeechRecognizer(audioRecorder, transcriber).start({
      languageCodes: languages.languageCodes,
      signal,
      onEvent: newEvent => handleEvent(newEvent),
    });
  });
  useEffect(() => {
    const controller = new AbortController();
    startRecognizer(controller.signal);
    return () => controller.abort();
  }, []);

  switch (event.type) {
    case 'starting':
    case 'transcript':
      return null;
    case 'level':
      return (
        <ListeningView
          {...languages}
          level={event.level}
          elapsedMs={event.elapsedMs}
          onFinish={event.finish}
          onCancel={onBack}
        />
      );
    case 'transcribing':
      return <LoadingView title={t('voice.transcribing')} onCancel={onBack} />;
    case 'failed':
      return (
        <OnlineErrorView
          service="speech"
          errorCode={event.errorCode}
          onRetry={event.retry}
          onBack={onBack}
        />
      );
  }
}
