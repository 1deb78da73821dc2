import type { StorageServices } from '../device/services';
import { isStorageFullError } from '../storage/fileStorage';
import { BackupError } from './backupError';
import { parseBackup, serializeBackup, type Backup } from './backupFormat';

export const MAX_BACKUP_BYTES = 10_000_000;

const MAX_UNPACKED_BYTES = 50_000_000;
const ENTRY_NAME = 'nonet-backup.json';
const ZIP_SIGNATURE = 'PK';

export function checkBackupSize(
  byteCount: number,
  maxByteCount = MAX_BACKUP_BYTES,
): void {
  if (byteCount > maxByteCount) {
    throw new BackupError(
      'oversizedBackup',
      `size ${byteCount} exceeds ${maxByteCount} bytes`,
    );
  }
}

function getStagingDirectory(archivePath: string): string {
  return `${archivePath}.contents`;
}

export async function writeBackupArchive(
  { fileStorage, archiver }: StorageServices,
  backup: Backup,
  archivePath: string,
): Promise<void> {
  const directory = getStagingDirectory(archivePath);
  try {
    await fileStorage.writeText(
      `${directory}/${ENTRY_NAME}`,
      serializeBackup(backup),
    );
    // The rename keeps an interrupted write from looking like a complete archive.
    await archiver.createArchive(directory, `${directory}.zip`);
    await fileStorage.moveFile(`${directory}.zip`, archivePath);
  } finally {
    await fileStorage.removePath(directory);
    await fileStorage.removePath(`${directory}.zip`);
  }
}

/** Accepts only the one known entry name, so no name from the archive becomes a path. */
async function checkArchive(
  { fileStorage, archiver }: StorageServices,
  archivePath: string,
): Promise<void> {
  const size = (await fileStorage.getFileSize(archivePath)) ?? 0;
  checkBackupSize(size);
  const signature = await fileStorage.readChunk(
    archivePath,
    0,
    Math.min(size, ZIP_SIGNATURE.length),
  );
  if (String.fromCharCode(...signature) !== ZIP_SIGNATURE) {
    throw new BackupError(
      'foreignBackup',
      `${archivePath} is not a zip archive`,
    );
  }
  const entries = await archiver.listEntries(archivePath);
  if (entries.length !== 1 || entries[0].name !== ENTRY_NAME) {
    throw new BackupError(
      'foreignBackup',
      `${archivePath} must contain only ${ENTRY_NAME}`,
    );
  }
  checkBackupSize(entries[0].uncompressedSize, MAX_UNPACKED_BYTES);
}

/** Rejects with a `BackupError` that names the cause, or with a `FileError` if storage is full. */
export async function readBackupArchive(
  services: StorageServices,
  archivePath: string,
): Promise<Backup> {
  const { fileStorage, archiver } = services;
  const directory = getStagingDirectory(archivePath);
  const entryPath = `${directory}/${ENTRY_NAME}`;
  try {
    await checkArchive(services, archivePath);
    await archiver.extractArchive(archivePath, directory);
    // The size in the archive's header can be false.
    checkBackupSize(
      (await fileStorage.getFileSize(entryPath)) ?? 0,
      MAX_UNPACKED_BYTES,
    );
    return parseBackup(await fileStorage.readText(entryPath));
  } catch (cause) {
    throw cause instanceof BackupError || isStorageFullError(cause)
      ? cause
      : new BackupError('damagedBackup', `${archivePath} is unreadable`, {
          cause,
        });
  } finally {
    await fileStorage.removePath(directory);
  }
}
