import { useEffect, useState } from 'react';
import {
  SERVICE_NAMES,
  type Endpoint,
  type ServiceName,
} from '../core/online/endpoint';
import type { EndpointStore } from '../core/online/endpointStore';

/** An endpoint is undefined while it loads, and null if the service is not set up. */
type Endpoints = Partial<Record<ServiceName, Endpoint | null>>;

export function useEndpoints(store: EndpointStore): Endpoints {
  const [endpoints, setEndpoints] = useState<Endpoints>({});

  useEffect(() => {
    async function loadEndpoint(service: ServiceName): Promise<void> {
      const endpoint = await store.readEndpoint(service);
      setEndpoints(others => ({ ...others, [service]: endpoint }));
    }
    SERVICE_NAMES.forEach(loadEndpoint);
    return store.onChange(loadEndpoint);
  }, [store]);

  return endpoints;
}
