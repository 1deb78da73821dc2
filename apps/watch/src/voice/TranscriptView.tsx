import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EdgeButton } from '../components/EdgeButton';
import { PillButton } from '../components/PillButton';
import { ResultView } from '../online/ResultView';
import { useKeepScreenOn } from '../runtime/useKeepScreenOn';
import { useWatchSelector } from '../store/hooks';

/** A screen that turns off discards the transcript, so it stays on this long for reading. */
const SCREEN_TIMEOUT_MS = 60_000;

export interface Transcript {
  text: string;
  /** Set if `text` is the result of a correction. */
  originalText?: string;
}

interface TranscriptViewProps {
  transcript: Transcript;
  onChange: (transcript: Transcript) => void;
  onAddMore: () => void;
  onCorrect: () => void;
  onInsert: () => void;
  onBack: () => void;
}

function getCaptionKey({
  text,
  originalText,
}: Transcript): 'transcript' | 'noChanges' | 'corrected' {
  if (originalText === undefined) {
    return 'transcript';
  }
  return originalText === text ? 'noChanges' : 'corrected';
}

export function TranscriptView({
  transcript,
  onChange,
  onAddMore,
  onCorrect,
  onInsert,
  onBack,
}: TranscriptViewProps): ReactElement {
  const { t } = useTranslation();
  const allowsCorrection = useWatchSelector(
    state => state.preferences.aiCorrection,
  );
  const { text, originalText = text } = transcript;
  const isCorrected = text !== originalText;

  const [hasScreenTimedOut, setHasScreenTimedOut] = useState(false);
  useKeepScreenOn(!hasScreenTimedOut);
  useEffect(() => {
    const timer = setTimeout(
      () => setHasScreenTimedOut(true),
      SCREEN_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <ResultView
      toolbarAction={{
        icon: 'microphone-plus',
        label: t('voice.addMore'),
        onPress: onAddMore,
      }}
      caption={t(`voice.${getCaptionKey(transcript)}`)}
      text={text}
      onBack={onBack}
    >
      {isCorrected && (
        <PillButton
          icon="undo"
          label={t('voice.useOriginal')}
          onPress={() => onChange({ text: originalText })}
        />
      )}
      {!isCorrected && allowsCorrection && (
        <PillButton
          icon="auto-fix"
          label={t('voice.correct')}
          onPress={onCorrect}
        />
      )}
      <EdgeButton label={t('online.insert')} onPress={onInsert} />
    </ResultView>
  );
}
