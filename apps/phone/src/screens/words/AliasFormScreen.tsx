import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAliasErrorField } from '../../../../../src/core/dictionary/aliasErrorField';
import {
  validateAlias,
  type AliasInput,
} from '../../../../../src/core/dictionary/aliases';
import { formatValidationError } from '../../../../../src/localization/validationMessages';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { PhoneText } from '../../components/PhoneText';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneDispatch, usePhoneSelector } from '../../store/hooks';
import { aliasSaved } from '../../store/unsentListSlice';

export function AliasFormScreen({
  route,
}: ScreenProps<'AliasForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const aliases = usePhoneSelector(state => state.unsentList.aliases);
  const previous = route.params.alias;
  const { control, handleSubmit, setError, setFocus } = useForm<AliasInput>({
    defaultValues: previous ?? { trigger: '', replacement: '' },
  });

  const saveAlias = handleSubmit(input => {
    const otherAliases = aliases.filter(
      ({ trigger }) => trigger !== previous?.trigger,
    );
    const result = validateAlias(input, otherAliases);
    if (result.isValid) {
      dispatch(
        aliasSaved({
          entry: { ...result.value, createdAt: Date.now() },
          previous,
        }),
      );
    } else {
      setError(getAliasErrorField(result.errorCode), {
        message: formatValidationError(result.errorCode, t),
      });
    }
  });

  return (
    <FormScreen
      title={previous ? t('phone.words.editAlias') : t('phone.words.addAlias')}
      control={control}
      onSubmit={saveAlias}
    >
      <Card isPadded>
        <TextField
          control={control}
          name="trigger"
          label={t('phone.words.triggerLabel')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('replacement')}
        />
        <TextField
          control={control}
          name="replacement"
          label={t('phone.words.replacementLabel')}
          multiline
        />
        <PhoneText variant="secondary" color="textSecondary">
          {t('phone.words.aliasesEmptyHint')}
        </PhoneText>
      </Card>
    </FormScreen>
  );
}
