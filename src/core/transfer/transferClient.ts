import type { SendRequest } from '../link/requests';
import type { FileStorage } from '../storage/fileStorage';
import {
  appendFileChunk,
  getResumeOffset,
  openSourceFile,
  readFileChunk,
  verifyChecksum,
} from './chunkedFile';
import type { UploadTask } from './transferJob';
import type { JobRun } from './transferQueue';
import type { TRANSFER_REQUESTS } from './transferRequests';

/** What the phone needs to transfer the file of one job. */
export interface TransferContext extends JobRun {
  fileStorage: FileStorage;
  sendRequest: SendRequest<typeof TRANSFER_REQUESTS>;
}

/** Sends the file at `path` from the offset that the watch reports, and has the watch apply it. */
export async function uploadFile(
  { fileStorage, sendRequest, job, reportProgress }: TransferContext,
  task: UploadTask,
  path: string,
): Promise<void> {
  const jobId = job.id;
  const file = await openSourceFile(fileStorage, path);
  const { bytesTotal, checksum } = file;
  let { bytesDone } = await sendRequest('beginUpload', {
    jobId,
    task,
    bytesTotal,
    checksum,
  });
  reportProgress({ bytesTotal, checksum, bytesDone });
  while (bytesDone < bytesTotal) {
    const bytes = await readFileChunk(fileStorage, file, bytesDone);
    await sendRequest('writeChunk', { jobId, offset: bytesDone, bytes });
    bytesDone += bytes.length;
    reportProgress({ bytesDone });
  }
  reportProgress({ state: 'verifying' });
  reportProgress({ summary: await sendRequest('finishUpload', { jobId }) });
}

/** Receives a backup of the watch at `path`, continuing a partial file, and verifies it. */
export async function downloadFile(
  { fileStorage, sendRequest, job, reportProgress }: TransferContext,
  path: string,
): Promise<void> {
  const jobId = job.id;
  const { bytesTotal, checksum } = await sendRequest('beginDownload', {
    jobId,
  });
  const file = { path, bytesTotal, checksum };
  if (checksum !== job.checksum) {
    // The watch has made a new archive, so a partial file is not a prefix of it.
    await fileStorage.removePath(path);
  }
  let bytesDone = await getResumeOffset(fileStorage, file);
  reportProgress({ bytesTotal, checksum, bytesDone });
  while (bytesDone < bytesTotal) {
    const bytes = await sendRequest('readChunk', { jobId, offset: bytesDone });
    await appendFileChunk(fileStorage, file, bytesDone, bytes);
    bytesDone += bytes.length;
    reportProgress({ bytesDone });
  }
  reportProgress({ state: 'verifying' });
  await verifyChecksum(fileStorage, file);
}
