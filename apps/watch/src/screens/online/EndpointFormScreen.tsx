import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  createBlankEndpoint,
  findEndpointErrors,
  type Endpoint,
  type EndpointError,
} from '../../../../../src/core/online/endpoint';
import { useEndpoints } from '../../../../../src/hooks/useEndpoints';
import { formatEndpointLabel } from '../../../../../src/localization/onlineMessages';
import { Paragraph } from '../../components/Paragraph';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { EntryForm } from '../common/EntryForm';
import { TextFieldRow } from '../common/TextFieldRow';
import { useDeletionRunner } from '../common/useDeletionRunner';

export function EndpointFormScreen({
  route,
}: ScreenProps<'EndpointForm'>): ReactElement | null {
  const { service } = route.params;
  const { t } = useTranslation();
  const { endpointStore } = useWatchRuntime();
  const runDeletion = useDeletionRunner();
  const storedEndpoint = useEndpoints(endpointStore)[service];
  const [edits, setEdits] = useState<Partial<Endpoint>>({});
  const [errors, setErrors] = useState<EndpointError[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const initialInput = storedEndpoint ?? createBlankEndpoint(service);
  const input = { ...initialInput, ...edits };
  const title = t(`online.services.${service}`);

  function saveEndpoint(closeForm: () => void): void {
    const inputErrors = findEndpointErrors(service, input);
    setErrors(inputErrors);
    if (inputErrors.length === 0) {
      endpointStore
        .writeEndpoint(service, input)
        .then(closeForm, () => setHasSaveFailed(true));
    }
  }

  function deleteEndpoint(): void {
    runDeletion(() => endpointStore.writeEndpoint(service, null));
  }

  function renderField(field: keyof Endpoint): ReactElement {
    const fieldError = errors.find(error => error.field === field);
    return (
      <TextFieldRow
        label={formatEndpointLabel(service, field, t)}
        kind="word"
        value={input[field]}
        isSecret={field === 'key'}
        errorMessage={fieldError && t(`online.form.${fieldError.code}`)}
        onChangeText={text => {
          setEdits({ ...edits, [field]: text });
          setErrors(errors.filter(error => error !== fieldError));
        }}
      />
    );
  }

  if (storedEndpoint === undefined) {
    return null;
  }
  return (
    <EntryForm
      title={title}
      hasChanges={!shallowEqual(input, initialInput)}
      storedEntry={
        storedEndpoint ? { name: title, onDelete: deleteEndpoint } : undefined
      }
      onSave={saveEndpoint}
    >
      {renderField('url')}
      {renderField('key')}
      {renderField('model')}
      {hasSaveFailed && (
        <Paragraph variant="error">{t('online.form.saveFailed')}</Paragraph>
      )}
    </EntryForm>
  );
}
