import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Endpoint } from '../../../../src/core/online/endpoint';
import { translateText } from '../../../../src/core/online/translator';
import { useLanguageNames } from '../../../../src/hooks/useLanguageNames';
import { OnlineRequest } from '../online/OnlineRequest';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { useWatchDispatch, useWatchSelector } from '../store/hooks';
import { preferencesChanged } from '../store/preferencesSlice';
import { translateTargetUsed } from '../store/recentsSlice';
import { TargetPicker } from './TargetPicker';
import { TranslationResult } from './TranslationResult';

interface TranslationFlowProps {
  endpoint: Endpoint;
  sourceText: string;
  allowsLearning: boolean;
  onReplace: (translation: string) => void;
  onInsert: (translation: string) => void;
  onBack: () => void;
}

/** Translates into the stored target, and asks for one if there is none. */
export function TranslationFlow({
  endpoint,
  sourceText,
  allowsLearning,
  onReplace,
  onInsert,
  onBack,
}: TranslationFlowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const { fileStorage, onlineAdapters } = useWatchRuntime().services;
  const names = useLanguageNames(fileStorage);
  const target = useWatchSelector(state => state.preferences.translateTarget);
  const [isPickingTarget, setIsPickingTarget] = useState(false);

  function selectTarget(translateTarget: string): void {
    dispatch(preferencesChanged({ translateTarget }));
    if (allowsLearning) {
      dispatch(translateTargetUsed(translateTarget));
    }
    setIsPickingTarget(false);
  }

  if (target === null || isPickingTarget) {
    return (
      <TargetPicker
        names={names}
        selectedCode={target}
        onSelect={selectTarget}
        onBack={target === null ? onBack : () => setIsPickingTarget(false)}
      />
    );
  }

  const translator = onlineAdapters.createTranslator(endpoint);
  const languageAction = {
    label: t('translate.changeTarget'),
    onPress: () => setIsPickingTarget(true),
  };
  return (
    <OnlineRequest
      service="translation"
      loadingTitle={t('translate.translating')}
      send={signal => translateText(translator, sourceText, target, signal)}
      languageAction={languageAction}
      onBack={onBack}
    >
      {({ text, detected }) => (
        <TranslationResult
          sourceText={sourceText}
          sourceName={detected ? names[detected] : undefined}
          targetCode={target}
          targetName={names[target] ?? target}
          translation={text}
          languageAction={languageAction}
          onReplace={() => onReplace(text)}
          onInsert={() => onInsert(text)}
          onBack={onBack}
        />
      )}
    </OnlineRequest>
  );
}
