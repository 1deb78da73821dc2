/** Synchronous, app-private storage. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be written. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** Drops overwritten and removed values from the backing file. It is not a secure erase. */
  compactFile(): void;
}
