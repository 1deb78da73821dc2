export interface Connectivity {
  /** Reads the system's network state and makes no request. */
  isOnline(): Promise<boolean>;
}
