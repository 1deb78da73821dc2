import { z } from 'zod';
import { checkBackupSize, readBackupArchive } from '../backup/backupArchive';
import { countUserWords } from '../backup/backupFormat';
import type { Observable } from '../common/observable';
import type { StorageServices } from '../device/services';
import type { PickedFile } from '../storage/fileExchange';
import { getTransferPath } from '../transfer/chunkedFile';
import { createFileId, fileIdSchema, FILE_ID_LENGTH } from '../transfer/fileId';
import type { BackupFile } from './phoneCompanion';
import { createStoredList } from './storedList';

const BACKUP_DIRECTORY = 'backups';
const MS_PER_MINUTE = 60_000;

const backupFileSchema = z.object({
  id: fileIdSchema,
  createdAt: z.number(),
  watchName: z.string(),
  wordCount: z.int(),
  aliasCount: z.int(),
  path: z.string(),
});

/** The backups on the phone. */
export interface BackupLibrary {
  /** Newest first. */
  backups: Observable<readonly BackupFile[]>;
  /** Validates the archive and moves it into the library, where it replaces an identical one. */
  addArchive(archivePath: string): Promise<BackupFile>;
  importFile(file: PickedFile): Promise<BackupFile>;
  findBackup(backupId: string): BackupFile | undefined;
  deleteBackup(backupId: string): Promise<void>;
}

/** The share sheet shows this name, which has the local date. */
function formatFileName(createdAt: number): string {
  const offsetMs = new Date(createdAt).getTimezoneOffset() * MS_PER_MINUTE;
  const [date] = new Date(createdAt - offsetMs).toISOString().split('T');
  return `nonet-backup-${date}.zip`;
}

async function readBackupFile(
  services: StorageServices,
  path: string,
): Promise<BackupFile> {
  const { createdAt, watchName, words, aliases } = await readBackupArchive(
    services,
    path,
  );
  const checksum = await services.fileStorage.computeSha256(path);
  return {
    id: checksum.slice(0, FILE_ID_LENGTH),
    createdAt,
    watchName,
    wordCount: countUserWords(words),
    aliasCount: aliases.length,
    path,
  };
}

/** The stored list is only an index: an archive that is missing from it is added again. */
export async function openBackupLibrary(
  services: StorageServices,
): Promise<BackupLibrary> {
  const { fileStorage, keyValueStorage } = services;
  const backups = createStoredList(
    keyValueStorage,
    'companion:backups',
    backupFileSchema,
  );

  function findBackup(backupId: string): BackupFile | undefined {
    return backups.getValue().find(({ id }) => id === backupId);
  }

  function listOtherBackups(backupId: string): BackupFile[] {
    return backups.getValue().filter(({ id }) => id !== backupId);
  }

  function indexBackup(backup: BackupFile): void {
    backups.setValue(
      [backup, ...listOtherBackups(backup.id)].sort(
        (first, second) => second.createdAt - first.createdAt,
      ),
    );
  }

  async function addArchive(archivePath: string): Promise<BackupFile> {
    const file = await readBackupFile(services, archivePath);
    const path = `${BACKUP_DIRECTORY}/${file.id}/${formatFileName(
      file.createdAt,
    )}`;
    await fileStorage.moveFile(archivePath, path);
    const backup = { ...file, path };
    indexBackup(backup);
    return backup;
  }

  async function recoverBackup(backupId: string): Promise<void> {
    const directory = `${BACKUP_DIRECTORY}/${backupId}`;
    const names = await fileStorage.listDirectory(directory);
    const fileName = names.find(name => name.endsWith('.zip'));
    if (fileName) {
      indexBackup(await readBackupFile(services, `${directory}/${fileName}`));
    }
  }

  const backupIds = await fileStorage.listDirectory(BACKUP_DIRECTORY);
  // An unreadable archive stays on disk, and is tried again on the next start.
  await Promise.allSettled(
    backupIds.filter(id => !findBackup(id)).map(recoverBackup),
  );

  return {
    backups,
    addArchive,
    findBackup,
    async importFile(file) {
      checkBackupSize(file.size ?? 0);
      const archivePath = getTransferPath(createFileId());
      try {
        await file.copyTo(archivePath);
        return await addArchive(archivePath);
      } finally {
        await fileStorage.removePath(archivePath);
      }
    },
    async deleteBackup(backupId) {
      if (findBackup(backupId)) {
        await fileStorage.removePath(`${BACKUP_DIRECTORY}/${backupId}`);
        backups.setValue(listOtherBackups(backupId));
      }
    },
  };
}
