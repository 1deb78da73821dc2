import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getAliasErrorField } from '../../../../../src/core/dictionary/aliasErrorField';
import type {
  AliasErrorCode,
  AliasInput,
} from '../../../../../src/core/dictionary/aliases';
import { formatValidationError } from '../../../../../src/localization/validationMessages';
import type { ScreenProps } from '../../navigation/routes';
import { aliasDeleted } from '../../store/aliasesSlice';
import { saveAlias } from '../../store/dictionaryThunks';
import { useWatchDispatch } from '../../store/hooks';
import { EntryForm } from '../common/EntryForm';
import { TextFieldRow } from '../common/TextFieldRow';

const EMPTY_INPUT: AliasInput = { trigger: '', replacement: '' };

export function AliasFormScreen({
  route,
}: ScreenProps<'AliasForm'>): ReactElement {
  const { alias } = route.params;
  const initialInput = alias ?? EMPTY_INPUT;
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const [input, setInput] = useState(initialInput);
  const [errorCode, setErrorCode] = useState<AliasErrorCode>();

  function submitAlias(closeForm: () => void): void {
    const result = dispatch(saveAlias(input, alias));
    if (result.isValid) {
      closeForm();
    } else {
      setErrorCode(result.errorCode);
    }
  }

  function renderField(field: keyof AliasInput): ReactElement {
    const isInvalid =
      errorCode !== undefined && getAliasErrorField(errorCode) === field;
    return (
      <TextFieldRow
        label={t(`settings.aliases.${field}`)}
        kind={field === 'trigger' ? 'word' : 'message'}
        value={input[field]}
        errorMessage={
          isInvalid ? formatValidationError(errorCode, t) : undefined
        }
        onChangeText={text => {
          setInput({ ...input, [field]: text });
          setErrorCode(undefined);
        }}
      />
    );
  }

  return (
    <EntryForm
      title={t(alias ? 'settings.aliases.edit' : 'settings.aliases.new')}
      hasChanges={!shallowEqual(input, initialInput)}
      storedEntry={
        alias && {
          name: alias.trigger,
          onDelete: () => dispatch(aliasDeleted(alias)),
        }
      }
      onSave={submitAlias}
    >
      {renderField('trigger')}
      {renderField('replacement')}
    </EntryForm>
  );
}
