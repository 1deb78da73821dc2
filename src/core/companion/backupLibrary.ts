import { z } from 'zod';
import { checkBackupSize, readBackupArchive } from '../backup/backupArchive';
import { countUserWords } from '../backup/backupFormat';
import { createObservable, type Observable } from '../common/observable';
import type { StorageServices } from '../device/services';
import type { PickedFile } from '../storage/fileExchange';
import { getTransferPath } from '../transfer/chunkedFile';
import { createFileId, fileIdSchema, FILE_ID_LENGTH } from '../transfer/fileId';
import type { BackupFile } from './phoneCompanion';
import { createStoredList } from './storedList';

const BACKUP_DIRECTORY = 'backups';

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

export function createBackupLibrary(services: StorageServices): BackupLibrary {
  const { fileStorage, keyValueStorage } = services;
  const storedBackups = createStoredList(
    keyValueStorage,
    'companion:backups',
    backupFileSchema,
  );
  const backups = createObservable(storedBackups.readEntries());

  function findBackup(backupId: string): BackupFile | undefined {
    return backups.getValue().find(({ id }) => id === backupId);
  }

  function saveBackups(entries: BackupFile[]): void {
    storedBackups.writeEntries(entries);
    backups.setValue(entries);
  }

  async function describeArchive(archivePath: string): Promise<BackupFile> {
    const { createdAt, watchName, words, aliases } = await readBackupArchive(
      services,
      archivePath,
    );
    const id = (await fileStorage.computeSha256(archivePath)).slice(
      0,
      FILE_ID_LENGTH,
    );
    // The share sheet shows the file name.
    const [date] = new Date(createdAt).toISOString().split('T');
    const path = `${BACKUP_DIRECTORY}/${id}/nonet-backup-${date}.zip`;
    return {
      id,
      createdAt,
      watchName,
      wordCount: countUserWords(words),
      aliasCount: aliases.length,
      path,
    };
  }

  async function addArchive(archivePath: string): Promise<BackupFile> {
    const backup = await describeArchive(archivePath);
    await fileStorage.moveFile(archivePath, backup.path);
    const otherBackups = backups
      .getValue()
      .filter(({ id }) => id !== backup.id);
    saveBackups(
      [backup, ...otherBackups].sort(
        (first, second) => second.createdAt - first.createdAt,
      ),
    );
    return backup;
  }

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
        saveBackups(backups.getValue().filter(({ id }) => id !== backupId));
      }
    },
  };
}
