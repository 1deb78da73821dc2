import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createBlankEndpoint,
  endpointSchema,
  findEndpointErrors,
  type Endpoint,
  type ServiceName,
} from '../../../../../src/core/online/endpoint';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PhoneText } from '../../components/PhoneText';
import { usePhoneNavigation } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { EndpointFields } from './EndpointFields';
import { EndpointTest } from './EndpointTest';

interface EndpointFormProps {
  service: ServiceName;
  storedEndpoint: Endpoint | null;
}

function createResolver(
  service: ServiceName,
  t: TFunction,
): Resolver<Endpoint> {
  return input => {
    const fieldErrors = findEndpointErrors(service, input).map(
      ({ field, code }) => [
        field,
        { type: code, message: t(`online.form.${code}`) },
      ],
    );
    return fieldErrors.length === 0
      ? { values: endpointSchema.parse(input), errors: {} }
      : { values: {}, errors: Object.fromEntries(fieldErrors) };
  };
}

export function EndpointForm({
  service,
  storedEndpoint,
}: EndpointFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  const { endpointStore } = usePhoneRuntime().companion;
  const [dialogName, setDialogName] = useState<'delete' | 'failure'>();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({
    defaultValues: storedEndpoint ?? createBlankEndpoint(service),
    resolver: createResolver(service, t),
  });
  const closeDialog = (): void => setDialogName(undefined);

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const saveEndpoint = form.handleSubmit(async endpoint => {
    try {
      await endpointStore.writeEndpoint(service, endpoint);
    } catch {
      // An error keeps the form open.
      form.setError('root', { type: 'storage' });
      setDialogName('failure');
    }
  });

  function deleteEndpoint(): void {
    // An open dialog or an edited field would prevent going back.
    closeDialog();
    form.reset();
    endpointStore.writeEndpoint(service, null).then(
      () => setIsDeleted(true),
      () => setDialogName('failure'),
    );
  }

  const dialogs = {
    delete: (
      <Dialog
        icon="trash-can-outline"
        accent="red"
        title={t('online.phone.deleteTitle')}
        message={t('online.phone.deleteMessage')}
        action={{
          label: t('common.delete'),
          variant: 'destructive',
          onPress: deleteEndpoint,
        }}
        onDismiss={closeDialog}
      />
    ),
    failure: (
      <Dialog
        icon="alert-circle-outline"
        accent="red"
        title={t('online.errors.unexpected')}
        message={t('online.form.saveFailed')}
        dismissLabel={t('phone.dismiss')}
        onDismiss={closeDialog}
      />
    ),
  };

  return (
    <FormScreen
      title={t(`online.services.${service}`)}
      headerAction={
        storedEndpoint && (
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => setDialogName('delete')}
          />
        )
      }
      control={form.control}
      submitLabel={t('online.phone.save')}
      onSubmit={saveEndpoint}
      dialog={dialogName && dialogs[dialogName]}
    >
      <Notice
        icon="cloud-upload-outline"
        accent="blue"
        title={t('online.phone.disclosureTitle')}
        message={t(`online.phone.disclosure.${service}`)}
      />
      <Card isPadded>
        <PhoneText variant="secondary" color="textSecondary">
          {t(`online.phone.provider.${service}`)}
        </PhoneText>
        <EndpointFields service={service} form={form} />
        <EndpointTest service={service} form={form} />
      </Card>
    </FormScreen>
  );
}
