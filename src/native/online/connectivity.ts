import { configure, refresh } from '@react-native-community/netinfo';
import type { Connectivity } from '../../core/online/connectivity';

export function createConnectivity(): Connectivity {
  // The library would otherwise probe a Google server.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that the request itself decides.
    isOnline: async () => (await refresh()).isConnected !== false,
  };
}
