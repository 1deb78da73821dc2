import {
  SERVICE_NAMES,
  type Endpoint,
  type ServiceName,
} from '../../src/core/online/endpoint';
import type { EndpointStore } from '../../src/core/online/endpointStore';

/** Test credentials that no real service accepts. The .test domain does not resolve. */
export const SAMPLE_ENDPOINTS: Record<ServiceName, Endpoint> = {
  speech: { url: 'https://speech.test/v1', key: 'test-key-4f1a', model: '' },
  translation: {
    url: 'https://translate.test/v2',
    key: 'test-key-9c2e',
    model: '',
  },
  correction: {
    url: 'https://chat.test/v1',
    key: 'test-key-7b3d',
    model: 'test-model',
  },
};

export async function writeSampleEndpoints(
  store: EndpointStore,
): Promise<void> {
  for (const service of SERVICE_NAMES) {
    await store.writeEndpoint(service, SAMPLE_ENDPOINTS[service]);
  }
}
