import { createWatchDataAccess } from '../../apps/watch/src/companion/watchDataAccess';
import {
  createWatchData,
  type WatchData,
} from '../../apps/watch/src/runtime/watchData';
import {
  createWatchCompanion,
  type WatchCompanion,
} from '../../src/core/companion/watchCompanion';
import type { FrameTransport } from '../../src/core/link/frameTransport';
import {
  createEndpointStore,
  type EndpointStore,
} from '../../src/core/online/endpointStore';
import {
  createFakeWatch,
  type FakeWatch,
  type FakeWatchOptions,
} from './fakeWatch';

export interface FakeCompanionWatch extends FakeWatch, WatchData {
  companion: WatchCompanion;
  endpointStore: EndpointStore;
}

/** Runs the watch's shipped store and companion on a fake watch, without a user interface. */
export async function createFakeCompanionWatch({
  frameTransport,
  ...options
}: FakeWatchOptions & {
  frameTransport: FrameTransport;
}): Promise<FakeCompanionWatch> {
  const watch = createFakeWatch(options);
  const watchData = {
    ...(await createWatchData(watch.services)),
    endpointStore: createEndpointStore(watch.services.secretStorage),
  };
  const companion = await createWatchCompanion(
    watch.services,
    frameTransport,
    createWatchDataAccess(watchData),
  );
  return { ...watch, ...watchData, companion };
}
