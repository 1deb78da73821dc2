import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ONLINE_ERROR_ICONS } from '../../../../../src/components/onlineIcons';
import {
  endpointSchema,
  type Endpoint,
  type ServiceName,
} from '../../../../../src/core/online/endpoint';
import { testEndpoint } from '../../../../../src/core/online/testEndpoint';
import { useOnlineRequest } from '../../../../../src/hooks/useOnlineRequest';
import { formatOnlineError } from '../../../../../src/localization/onlineMessages';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import type { EndpointFieldsProps } from './EndpointFields';
import { TestRow } from './TestRow';

interface TestRunProps {
  service: ServiceName;
  input: Endpoint;
  onTest: () => void;
}

function TestRun({ service, input, onTest }: TestRunProps): ReactElement {
  const { t } = useTranslation();
  const { onlineAdapters } = usePhoneRuntime().services;
  const request = useOnlineRequest(signal =>
    testEndpoint(onlineAdapters, service, endpointSchema.parse(input), signal),
  );
  switch (request.status) {
    case 'loading':
      return (
        <TestRow isBusy message={t('online.phone.testHint')} onTest={onTest} />
      );
    case 'loaded':
      return (
        <TestRow
          icon="check-circle"
          color="success"
          message={t('online.phone.testPassed')}
          onTest={onTest}
        />
      );
    case 'failed':
      return (
        <TestRow
          icon={ONLINE_ERROR_ICONS[request.errorCode].icon}
          color="error"
          message={formatOnlineError(service, request.errorCode, t)}
          onTest={onTest}
        />
      );
  }
}

/** Tests the values in the form, saved or not. An edit cancels the test and clears its result. */
export function EndpointTest({
  service,
  form,
}: EndpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { subscribe, trigger, clearErrors, getValues } = form;
  const [runCount, setRunCount] = useState(0);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          setRunCount(0);
          // Before a submit, the form does not revalidate an edited field.
          clearErrors(name as keyof Endpoint);
        },
      }),
    [subscribe, clearErrors],
  );

  async function startTest(): Promise<void> {
    if (await trigger()) {
      setRunCount(runCount + 1);
    }
  }

  return runCount === 0 ? (
    <TestRow message={t('online.phone.testHint')} onTest={startTest} />
  ) : (
    <TestRun
      key={runCount}
      service={service}
      input={getValues()}
      onTest={startTest}
    />
  );
}
