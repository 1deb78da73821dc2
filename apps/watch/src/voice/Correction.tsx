import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Endpoint } from '../../../../src/core/online/endpoint';
import { correctText } from '../../../../src/core/online/textCorrector';
import { OnlineRequest } from '../online/OnlineRequest';
import { useWatchRuntime } from '../runtime/WatchProvider';

interface CorrectionProps {
  endpoint: Endpoint;
  text: string;
  onCorrected: (correctedText: string) => void;
  onBack: () => void;
}

export function Correction({
  endpoint,
  text,
  onCorrected,
  onBack,
}: CorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { onlineAdapters } = useWatchRuntime().services;

  async function requestCorrection(signal: AbortSignal): Promise<void> {
    const corrector = onlineAdapters.createTextCorrector(endpoint);
    const correctedText = await correctText(corrector, text, signal);
    if (!signal.aborted) {
      onCorrected(correctedText);
    }
  }

  return (
    <OnlineRequest
      service="correction"
      loadingTitle={t('voice.correcting')}
      send={requestCorrection}
      onBack={onBack}
    />
  );
}
