import type { ReactElement } from 'react';
import { useEndpoints } from '../../../../../src/hooks/useEndpoints';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { EndpointForm } from './EndpointForm';

/** Reads the endpoint itself, so that no key enters the navigation state. */
export function EndpointFormScreen({
  route,
}: ScreenProps<'EndpointForm'>): ReactElement | null {
  const { service } = route.params;
  const { endpointStore } = usePhoneRuntime().companion;
  const storedEndpoint = useEndpoints(endpointStore)[service];
  return storedEndpoint === undefined ? null : (
    <EndpointForm service={service} storedEndpoint={storedEndpoint} />
  );
}
