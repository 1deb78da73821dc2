/** Synchronous, app-private storage. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be written. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** Rewrites the backing file without overwritten and removed values. */
  compactFile(): void;
}
