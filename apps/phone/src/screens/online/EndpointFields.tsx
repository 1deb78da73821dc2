import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type {
  Endpoint,
  ServiceName,
} from '../../../../../src/core/online/endpoint';
import { formatEndpointLabel } from '../../../../../src/localization/onlineMessages';
import { TextField } from '../../components/TextField';
import { usePalette } from '../../hooks/usePalette';

export interface EndpointFieldsProps {
  service: ServiceName;
  form: UseFormReturn<Endpoint>;
}

export function EndpointFields({
  service,
  form,
}: EndpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  function renderField(
    field: keyof Endpoint,
    inputProps?: TextInputProps,
  ): ReactElement {
    return (
      <TextField
        {...inputProps}
        control={form.control}
        name={field}
        label={formatEndpointLabel(service, field, t)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    );
  }

  function createNextKeyProps(nextField: keyof Endpoint): TextInputProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }

  return (
    <>
      {renderField('url', {
        ...createNextKeyProps('key'),
        inputMode: 'url',
        placeholder: 'https://',
        placeholderTextColor: palette.textSecondary,
      })}
      {renderField('key', {
        ...createNextKeyProps('model'),
        secureTextEntry: true,
      })}
      {renderField('model')}
    </>
  );
}
