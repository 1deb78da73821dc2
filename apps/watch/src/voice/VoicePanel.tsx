import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../components/Confirmation';
import type { PanelProps } from '../keyboard/panels/panelProps';
import { RequireService } from '../online/RequireService';
import { Correction } from './Correction';
import { Dictation } from './Dictation';
import { TranscriptView, type Transcript } from './TranscriptView';

type Step = 'dictate' | 'review' | 'correct' | 'confirmDiscard';

export function VoicePanel({ controller, onClose }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('dictate');
  const [transcript, setTranscript] = useState<Transcript>({ text: '' });
  const { text } = transcript;
  const returnToReview = (): void => setStep('review');

  function reviewTranscript(newTranscript: Transcript): void {
    setTranscript(newTranscript);
    setStep('review');
  }

  function appendText(addedText: string): void {
    reviewTranscript({ text: `${text} ${addedText}`.trim() });
  }

  function insertTranscript(): void {
    controller.insertText(text);
    onClose();
  }

  switch (step) {
    case 'dictate': {
      const onBack = text === '' ? onClose : returnToReview;
      return (
        <RequireService service="speech" onBack={onBack}>
          {endpoint => (
            <Dictation
              endpoint={endpoint}
              onTranscript={appendText}
              onBack={onBack}
            />
          )}
        </RequireService>
      );
    }
    case 'review':
      return (
        <TranscriptView
          transcript={transcript}
          onChange={setTranscript}
          onAddMore={() => setStep('dictate')}
          onCorrect={() => setStep('correct')}
          onInsert={insertTranscript}
          onBack={() => setStep('confirmDiscard')}
        />
      );
    case 'correct':
      return (
        <RequireService service="correction" onBack={returnToReview}>
          {endpoint => (
            <Correction
              endpoint={endpoint}
              text={text}
              onCorrected={correctedText =>
                reviewTranscript({ text: correctedText, originalText: text })
              }
              onBack={returnToReview}
            />
          )}
        </RequireService>
      );
    case 'confirmDiscard':
      return (
        <Confirmation
          title={t('voice.discardTitle')}
          confirmLabel={t('keyboard.discard')}
          onConfirm={onClose}
          onCancel={returnToReview}
        />
      );
  }
}
