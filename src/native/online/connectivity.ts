import {
  configure,
  NetInfoStateType,
  refresh,
} from '@react-native-community/netinfo';
import type { Connectivity } from '../../core/online/connectivity';

export function createConnectivity(): Connectivity {
  // The library would otherwise probe a Google server.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is also false for the type 'unknown', which the library reports
    // before its first callback and for unlisted transports. The request decides then.
    isOnline: async () => (await refresh()).type !== NetInfoStateType.none,
  };
}
