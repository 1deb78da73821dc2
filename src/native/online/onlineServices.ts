import type { OnlineServices } from '../../core/device/services';
import { createHttpAdapters } from '../../core/online/http/httpAdapters';
import { createConnectivity } from './connectivity';

export function createOnlineServices(): OnlineServices {
  const connectivity = createConnectivity();
  return { connectivity, onlineAdapters: createHttpAdapters(connectivity) };
}
