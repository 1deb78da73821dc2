import { z } from 'zod';
import type { Observable } from '../common/observable';
import { createTaskQueue } from '../common/taskQueue';
import { LinkError } from '../link/linkErrors';
import type { SendRequest } from '../link/requests';
import {
  SERVICE_NAMES,
  type Endpoint,
  type ServiceName,
} from '../online/endpoint';
import type { EndpointStore } from '../online/endpointStore';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { WATCH_REQUESTS } from './companionRequests';
import { createStoredList } from './storedList';

const deliverySchema = z.object({
  service: z.enum(SERVICE_NAMES),
  state: z.enum(['pending', 'sent', 'failed']),
  isDeletion: z.boolean(),
});

/** Whether the watch has the phone's latest change to one endpoint. It holds no secret. */
export type EndpointDelivery = z.infer<typeof deliverySchema>;

interface EndpointSyncOptions {
  localStore: EndpointStore;
  keyValueStorage: KeyValueStorage;
  isConnected: Observable<boolean>;
  sendRequest: SendRequest<typeof WATCH_REQUESTS>;
}

interface EndpointSync {
  /** Also sends each write to the watch, at once or on the next connection. */
  endpointStore: EndpointStore;
  deliveries: Observable<readonly EndpointDelivery[]>;
  sendEndpoint(service: ServiceName): void;
  /** For a change of pairing, after which the watch's endpoints are unknown. */
  clearFinishedDeliveries(): void;
}

export function createEndpointSync({
  localStore,
  keyValueStorage,
  isConnected,
  sendRequest,
}: EndpointSyncOptions): EndpointSync {
  const enqueueTask = createTaskQueue();
  const deliveries = createStoredList(
    keyValueStorage,
    'companion:endpoints',
    deliverySchema,
  );

  function finishDelivery(
    delivery: EndpointDelivery,
    state: EndpointDelivery['state'],
  ): void {
    // A write during the request has replaced `delivery`, and stays pending.
    deliveries.setValue(
      deliveries
        .getValue()
        .map(other => (other === delivery ? { ...delivery, state } : other)),
    );
  }

  async function deliverEndpoint(delivery: EndpointDelivery): Promise<void> {
    const { service, isDeletion } = delivery;
    try {
      const endpoint = await localStore.readEndpoint(service);
      // An unreadable secret also reads as null, and must not delete the watch's copy.
      if (endpoint === null && !isDeletion) {
        throw new Error(`endpoint of service ${service} is unreadable`);
      }
      await sendRequest('setEndpoint', { service, endpoint });
      finishDelivery(delivery, 'sent');
    } catch (error) {
      if (!(error instanceof LinkError)) {
        finishDelivery(delivery, 'failed');
      }
    }
  }

  async function deliverPendingEndpoints(): Promise<void> {
    for (const delivery of deliveries.getValue()) {
      if (delivery.state === 'pending' && isConnected.getValue()) {
        await deliverEndpoint(delivery);
      }
    }
  }

  function queueDelivery(service: ServiceName, isDeletion: boolean): void {
    deliveries.setValue([
      ...deliveries.getValue().filter(other => other.service !== service),
      { service, state: 'pending', isDeletion },
    ]);
    enqueueTask(deliverPendingEndpoints);
  }

  async function writeEndpoint(
    service: ServiceName,
    endpoint: Endpoint | null,
  ): Promise<void> {
    await localStore.writeEndpoint(service, endpoint);
    queueDelivery(service, endpoint === null);
  }

  function sendEndpoint(service: ServiceName): void {
    const previous = deliveries
      .getValue()
      .find(other => other.service === service);
    queueDelivery(service, previous?.isDeletion ?? false);
  }

  isConnected.subscribe(() => enqueueTask(deliverPendingEndpoints));

  return {
    endpointStore: { ...localStore, writeEndpoint },
    deliveries,
    sendEndpoint,
    clearFinishedDeliveries: () =>
      deliveries.setValue(
        deliveries.getValue().filter(({ state }) => state === 'pending'),
      ),
  };
}
