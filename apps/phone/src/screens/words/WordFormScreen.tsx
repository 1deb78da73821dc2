import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WordInput } from '../../../../../src/core/dictionary/userWords';
import {
  getListWordId,
  validateListWord,
} from '../../../../../src/core/wordList/wordList';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { TargetDialog, TargetRow } from '../../components/TargetPicker';
import { TextField } from '../../components/TextField';
import { formatEntryError } from '../../formatting/wordListMessages';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneDispatch, usePhoneSelector } from '../../store/hooks';
import { wordSaved } from '../../store/unsentListSlice';

export function WordFormScreen({
  route,
}: ScreenProps<'WordForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const words = usePhoneSelector(state => state.unsentList.words);
  const previous = route.params.word;
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  const { control, handleSubmit, setError } = useForm<WordInput>({
    defaultValues: previous ?? { text: '', target: 'personal' },
  });
  const { field: targetField } = useController({ control, name: 'target' });

  const saveWord = handleSubmit(input => {
    const otherWordIds = new Set(words.map(getListWordId));
    if (previous) {
      otherWordIds.delete(getListWordId(previous));
    }
    const result = validateListWord(input, otherWordIds);
    if (result.isValid) {
      dispatch(wordSaved({ entry: result.value, previous }));
    } else {
      setError('text', { message: formatEntryError(result.errorCode, t) });
    }
  });

  return (
    <FormScreen
      title={previous ? t('phone.words.editWord') : t('phone.words.addWord')}
      control={control}
      onSubmit={saveWord}
      dialog={
        isPickingTarget && (
          <TargetDialog
            target={targetField.value}
            onSelect={targetField.onChange}
            onClose={() => setIsPickingTarget(false)}
          />
        )
      }
    >
      <Card isPadded>
        <TextField
          control={control}
          name="text"
          label={t('phone.words.wordLabel')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => saveWord()}
        />
      </Card>
      <TargetRow
        target={targetField.value}
        onPress={() => setIsPickingTarget(true)}
      />
    </FormScreen>
  );
}
