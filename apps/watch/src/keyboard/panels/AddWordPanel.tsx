import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomDigits } from '../../../../../src/core/dictionary/diacritics';
import {
  validateWord,
  type WordErrorCode,
} from '../../../../../src/core/dictionary/userWords';
import type { WordTarget } from '../../../../../src/core/dictionary/wordTable';
import { formatValidationError } from '../../../../../src/localization/validationMessages';
import { Confirmation } from '../../components/Confirmation';
import { StatusView } from '../../components/StatusView';
import { addWord } from '../../store/dictionaryThunks';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { TextEntry } from '../TextEntry';
import type { PanelProps } from './panelProps';
import { WordTargetPicker } from './WordTargetPicker';

type Step =
  | { name: 'spell' | 'chooseTarget' | 'confirmDiscard' }
  | { name: 'error'; errorCode: WordErrorCode };

export function AddWordPanel({
  controller,
  onClose,
}: PanelProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const diacritics = useWatchSelector(state => state.diacritics.entries);
  const [text, setText] = useState('');
  const [step, setStep] = useState<Step>({ name: 'spell' });

  function resumeSpelling(): void {
    setStep({ name: 'spell' });
  }

  function submitSpelling(spelling: string): void {
    const result = validateWord(
      { text: spelling, target: 'personal' },
      getCustomDigits(diacritics),
    );
    setStep(
      result.isValid
        ? { name: 'chooseTarget' }
        : { name: 'error', errorCode: result.errorCode },
    );
  }

  function saveWord(target: WordTarget): void {
    const result = dispatch(addWord({ text, target }));
    if (result.isValid) {
      controller.insertAddedWord(result.value.key);
      onClose();
    } else {
      setStep({ name: 'error', errorCode: result.errorCode });
    }
  }

  switch (step.name) {
    case 'spell':
      return (
        <TextEntry
          kind="word"
          initialText={text}
          placeholder={t('keyboard.newWord')}
          onChangeText={setText}
          onSubmit={submitSpelling}
          onBack={
            text === '' ? onClose : () => setStep({ name: 'confirmDiscard' })
          }
        />
      );
    case 'chooseTarget':
      return (
        <WordTargetPicker
          word={text.trim()}
          onSelect={saveWord}
          onBack={resumeSpelling}
        />
      );
    case 'confirmDiscard':
      return (
        <Confirmation
          title={t('keyboard.discardTitle')}
          confirmLabel={t('keyboard.discard')}
          onConfirm={onClose}
          onCancel={resumeSpelling}
        />
      );
    case 'error':
      return (
        <StatusView
          icon="alert-circle-outline"
          accent="amber"
          title={formatValidationError(step.errorCode, t)}
          action={{ label: t('common.back'), onPress: resumeSpelling }}
        />
      );
  }
}
