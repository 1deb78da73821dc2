import type { DictionaryEntries } from '../backup/createBackup';
import type { RestoreOptions } from '../backup/mergeBackup';
import type { Observable } from '../common/observable';
import type { ValidationResult } from '../common/validationResult';
import type { LanguageCode } from '../languages/languageCodes';
import type { PairingResult } from '../link/linkErrors';
import type { BluetoothStatus, PairingState } from '../link/linkState';
import type { ServiceName } from '../online/endpoint';
import type { EndpointStore } from '../online/endpointStore';
import type { PickedFile } from '../storage/fileExchange';
import type { TransferErrorCode, TransferJob } from '../transfer/transferJob';
import type { EndpointDelivery } from './endpointSync';

export interface BackupFile {
  id: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  watchName: string;
  /** Counts the words that the user added. */
  wordCount: number;
  aliasCount: number;
  /** The `FileStorage` path of the zip. */
  path: string;
}

export interface PhoneCompanionState extends BluetoothStatus {
  pairingState: PairingState;
  /** Null if no watch is paired. */
  watchName: string | null;
  /** As the watch last reported them, in priority order. */
  installedLanguages: readonly LanguageCode[];
  /** In queue order. A job that is done stays until `removeJob` or a restart. */
  jobs: readonly TransferJob[];
  /** Newest first. */
  backups: readonly BackupFile[];
  /** At most one per service. */
  endpointDeliveries: readonly EndpointDelivery[];
}

/**
 * The phone's end of the link. The operations that queue a job return its ID.
 * Jobs run one at a time while the watch is connected, and survive a restart.
 */
export interface PhoneCompanion {
  state: Observable<PhoneCompanionState>;
  /** Shows the system prompt, or the app's settings if the permission is blocked. */
  requestPermission(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  /**
   * Requests the permission if necessary. Valid in every pairing state: an
   * earlier pairing is replaced only on success.
   */
  pair(code: string): Promise<PairingResult>;
  cancelPairing(): void;
  /** Removes the pairing and every job. Backups stay. */
  unpair(): Promise<void>;
  /** Reuses an unfinished job of the same language, and retries it if it has failed. */
  installPack(languageCode: LanguageCode): string;
  downloadBackup(): string;
  restoreBackup(backupId: string, options: RestoreOptions): string;
  /** Queues a 'restore' job whose `backupId` is null. */
  sendEntries(
    entries: DictionaryEntries,
  ): Promise<ValidationResult<string, TransferErrorCode>>;
  retryJob(jobId: string): void;
  /** Cancels a job, or dismisses one that is done or failed. A job in the state 'verifying' stays. */
  removeJob(jobId: string): void;
  importBackup(
    file: PickedFile,
  ): Promise<ValidationResult<BackupFile, TransferErrorCode>>;
  deleteBackup(backupId: string): Promise<void>;
  /** Also sends each write to the watch, at once or on the next connection. */
  endpointStore: EndpointStore;
  /** Sends a stored endpoint again, after a failure or a new pairing. */
  sendEndpoint(service: ServiceName): void;
  /** Closes the connection and stops every timer. */
  dispose(): void;
}
