import { writeBackupArchive } from '../backup/backupArchive';
import { checkEntryLimits } from '../backup/backupFormat';
import {
  createEntriesBackup,
  type DictionaryEntries,
} from '../backup/createBackup';
import type { StorageServices } from '../device/services';
import { getPackAssetPath } from '../packs/packCatalog';
import { getTransferPath } from '../transfer/chunkedFile';
import {
  downloadFile,
  uploadFile,
  type TransferContext,
} from '../transfer/transferClient';
import { getTransferErrorCode } from '../transfer/transferError';
import type { BackupLibrary } from './backupLibrary';

/** Writes the file that a restore job without a `backupId` sends. */
export async function writeEntriesArchive(
  services: StorageServices,
  entries: DictionaryEntries,
  jobId: string,
): Promise<void> {
  const backup = createEntriesBackup(entries, Date.now());
  checkEntryLimits(backup);
  await writeBackupArchive(services, backup, getTransferPath(jobId));
}

async function transferJobFile(
  context: TransferContext,
  library: BackupLibrary,
): Promise<void> {
  const { job, fileStorage } = context;
  const jobPath = getTransferPath(job.id);
  switch (job.kind) {
    case 'pack': {
      const { kind, languageCode } = job;
      await fileStorage.copyAsset(getPackAssetPath(languageCode), jobPath);
      await uploadFile(context, { kind, languageCode }, jobPath);
      break;
    }
    case 'restore': {
      const { kind, backupId, includePreferences } = job;
      const backup =
        backupId === null ? undefined : library.findBackup(backupId);
      await uploadFile(
        context,
        { kind, backupId, includePreferences },
        backup?.path ?? jobPath,
      );
      break;
    }
    case 'backup':
      await downloadFile(context, jobPath);
      await library.addArchive(jobPath);
      break;
  }
}

/** If this request is lost, the watch removes its file when the next job begins. */
async function endTransfer(
  { sendRequest, job }: TransferContext,
  isDone: boolean,
): Promise<void> {
  await sendRequest('endTransfer', { jobId: job.id, isDone }).catch(() => {});
}

/** Only after a lost link does the watch keep its file, so any other Retry starts from zero. */
export async function runPhoneJob(
  context: TransferContext,
  library: BackupLibrary,
): Promise<void> {
  try {
    await transferJobFile(context, library);
  } catch (error) {
    if (getTransferErrorCode(error, 'phone') !== 'linkLost') {
      await endTransfer(context, false);
    }
    throw error;
  }
  await endTransfer(context, true);
}
