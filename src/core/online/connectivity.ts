import { OnlineError } from './onlineError';

export interface Connectivity {
  /** Reads the system's network state and makes no request. */
  isOnline(): Promise<boolean>;
}

export async function assertOnline(connectivity: Connectivity): Promise<void> {
  if (!(await connectivity.isOnline())) {
    throw new OnlineError('offline', 'device has no network connection');
  }
}
