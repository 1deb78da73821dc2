import type { ReactElement } from 'react';
import { assertOnline } from '../../../../src/core/online/connectivity';
import type {
  Endpoint,
  ServiceName,
} from '../../../../src/core/online/endpoint';
import { OnlineError } from '../../../../src/core/online/onlineError';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { OnlineRequest } from './OnlineRequest';

interface RequireServiceProps {
  service: ServiceName;
  onBack: () => void;
  children: (endpoint: Endpoint) => ReactElement;
}

/** Reports a missing connection or endpoint before the user speaks or picks a language. */
export function RequireService(props: RequireServiceProps): ReactElement {
  const { services, endpointStore } = useWatchRuntime();

  async function loadEndpoint(): Promise<Endpoint> {
    await assertOnline(services.connectivity);
    const endpoint = await endpointStore.readEndpoint(props.service);
    if (!endpoint) {
      throw new OnlineError(
        'notSetUp',
        `service ${props.service} has no endpoint`,
      );
    }
    return endpoint;
  }

  return <OnlineRequest {...props} send={loadEndpoint} />;
}
