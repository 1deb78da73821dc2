import type { ReactElement } from 'react';
import type { Endpoint } from '../../../../src/core/online/endpoint';
import {
  isSpeechLanguage,
  selectSpeechLanguages,
} from '../../../../src/core/online/speechLanguages';
import { useUiLanguage } from '../../../../src/hooks/useUiLanguage';
import { OnlineErrorView } from '../online/OnlineErrorView';
import { useWatchSelector } from '../store/hooks';
import { selectEnabledLanguageCodes } from '../store/selectors';
import { Recognition } from './Recognition';
import { RequireMicrophone } from './RequireMicrophone';

interface DictationProps {
  endpoint: Endpoint;
  onTranscript: (text: string) => void;
  onBack: () => void;
}

/** Listens for the enabled languages, or for the interface language if there are none. */
export function Dictation(props: DictationProps): ReactElement {
  const uiLanguage = useUiLanguage();
  const enabledCodes = useWatchSelector(selectEnabledLanguageCodes);
  const candidateCodes = enabledCodes.length > 0 ? enabledCodes : [uiLanguage];
  const languageCodes = selectSpeechLanguages(candidateCodes);

  if (languageCodes.length === 0) {
    return (
      <OnlineErrorView
        service="speech"
        errorCode="unsupportedLanguage"
        onBack={props.onBack}
      />
    );
  }
  return (
    <RequireMicrophone onBack={props.onBack}>
      <Recognition
        {...props}
        languageCodes={languageCodes}
        unsupportedCode={candidateCodes.find(code => !isSpeechLanguage(code))}
      />
    </RequireMicrophone>
  );
}
