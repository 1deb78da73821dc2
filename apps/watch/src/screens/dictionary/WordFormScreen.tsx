import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordErrorCode } from '../../../../../src/core/dictionary/userWords';
import type { WordTarget } from '../../../../../src/core/dictionary/wordTable';
import { formatWordTarget } from '../../../../../src/localization/formatters';
import { formatValidationError } from '../../../../../src/localization/validationMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { addWord, editWord } from '../../store/dictionaryThunks';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { wordDeleted } from '../../store/wordsReducer';
import { EntryForm } from '../common/EntryForm';
import { SelectRow } from '../common/SelectRow';
import { TextFieldRow } from '../common/TextFieldRow';

export function WordFormScreen({
  route,
}: ScreenProps<'WordForm'>): ReactElement {
  const { word } = route.params;
  const initialText = word?.text ?? '';
  const initialTarget = word?.source ?? 'personal';
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const { showStatus } = useDialogs();
  const languages = useWatchSelector(state => state.languages.installed);
  const [text, setText] = useState(initialText);
  const [target, setTarget] = useState(initialTarget);
  const [errorCode, setErrorCode] = useState<WordErrorCode>();
  // A restored word can belong to a language that is not installed.
  const targets = new Set<WordTarget>([
    'personal',
    ...languages.map(({ code }) => code),
    initialTarget,
  ]);

  function changeText(newText: string): void {
    setText(newText);
    setErrorCode(undefined);
  }

  function saveWord(closeForm: () => void): void {
    const result = word
      ? dispatch(editWord(word, { text, target }))
      : dispatch(addWord({ text, target }));
    if (!result.isValid) {
      setErrorCode(result.errorCode);
      return;
    }
    closeForm();
    if ('isDuplicate' in result.value && result.value.isDuplicate) {
      showStatus({
        icon: 'arrow-up-bold',
        accent: 'green',
        title: t('settings.dictionary.duplicate'),
        message: t('settings.dictionary.duplicateHint'),
      });
    }
  }

  return (
    <EntryForm
      title={t(word ? 'settings.dictionary.edit' : 'settings.dictionary.new')}
      hasChanges={text !== initialText || target !== initialTarget}
      storedEntry={
        word && { name: word.text, onDelete: () => dispatch(wordDeleted(word)) }
      }
      onSave={saveWord}
    >
      <TextFieldRow
        label={t('settings.dictionary.word')}
        kind="word"
        value={text}
        errorMessage={errorCode && formatValidationError(errorCode, t)}
        onChangeText={changeText}
      />
      <SelectRow
        icon="book-open-variant"
        accent="green"
        label={t('settings.dictionary.target')}
        value={target}
        options={[...targets]}
        formatValue={option => formatWordTarget(option, t)}
        onChange={setTarget}
      />
    </EntryForm>
  );
}
