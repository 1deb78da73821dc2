import { z } from 'zod';
import { createEmitter, type Subscribe } from '../common/emitter';
import type { SecretStorage } from '../storage/secretStorage';
import { endpointSchema, type Endpoint, type ServiceName } from './endpoint';

const FORMAT_VERSION = 1;

const storedEndpointSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  endpoint: endpointSchema,
});

/** Keeps each endpoint in secret storage only, and caches nothing. */
export interface EndpointStore {
  /** An unreadable secret resolves with null, so that the user can enter it again. */
  readEndpoint(service: ServiceName): Promise<Endpoint | null>;
  /** Null removes the endpoint. */
  writeEndpoint(service: ServiceName, endpoint: Endpoint | null): Promise<void>;
  onChange: Subscribe<ServiceName>;
}

function getSecretName(service: ServiceName): string {
  return `endpoint.${service}`;
}

export function createEndpointStore(
  secretStorage: SecretStorage,
): EndpointStore {
  const changes = createEmitter<ServiceName>();
  return {
    async readEndpoint(service) {
      try {
        const text = await secretStorage.getSecret(getSecretName(service));
        return text === null
          ? null
          : storedEndpointSchema.parse(JSON.parse(text)).endpoint;
      } catch {
        return null;
      }
    },
    async writeEndpoint(service, endpoint) {
      if (endpoint) {
        await secretStorage.setSecret(
          getSecretName(service),
          JSON.stringify({ version: FORMAT_VERSION, endpoint }),
        );
      } else {
        await secretStorage.removeSecret(getSecretName(service));
      }
      changes.emit(service);
    },
    onChange: changes.subscribe,
  };
}
