import type { MergeSummary } from '../backup/mergeSummary';
import { createObservable, type Observable } from '../common/observable';
import { createTaskQueue } from '../common/taskQueue';
import type { RequestHandlers } from '../link/requests';
import type { FileStorage } from '../storage/fileStorage';
import {
  appendFileChunk,
  getResumeOffset,
  getTransferPath,
  openSourceFile,
  readFileChunk,
  TRANSFER_DIRECTORY,
  verifyChecksum,
  type ChunkedFile,
} from './chunkedFile';
import { getTransferErrorCode, TransferError } from './transferError';
import {
  isJobRunning,
  QUEUED_STATUS,
  type JobStatus,
  type TransferJob,
  type TransferTask,
  type UploadTask,
} from './transferJob';
import type { TRANSFER_REQUESTS } from './transferRequests';

export interface TransferTarget {
  /** Installs or restores a verified file. On failure it must change nothing. */
  applyUpload(upload: UploadTask & ChunkedFile): Promise<MergeSummary | null>;
  writeBackup(path: string): Promise<void>;
}

/** The watch's end of transfers. It keeps the file of one job. */
export interface TransferServer {
  /** The latest job, until it is cancelled or dismissed. */
  job: Observable<TransferJob | null>;
  handlers: RequestHandlers<typeof TRANSFER_REQUESTS>;
  /**
   * A loss interrupts the running job. The next connection dismisses that job,
   * because the phone either begins it again or has cancelled it.
   */
  handleConnectionChange(isConnected: boolean): void;
  /** Cancels a job in the state 'sending', or dismisses one that has ended. */
  removeJob(): void;
  /** Removes the job and its file. */
  clear(): void;
}

export function createTransferServer(
  fileStorage: FileStorage,
  target: TransferTarget,
): TransferServer {
  const job = createObservable<TransferJob | null>(null);
  // After a reconnection, a request can arrive while an earlier one is still running.
  const enqueueTask = createTaskQueue();
  /** Answers a phone that lost the reply to `finishUpload`. */
  let appliedUpload: { jobId: string; summary: MergeSummary | null } | null =
    null;
  let cancelledJobId: string | null = null;

  function updateJob(jobId: string, changes: Partial<JobStatus>): void {
    const currentJob = job.getValue();
    if (currentJob?.id === jobId) {
      job.setValue({ ...currentJob, ...changes });
    }
  }

  function runStep<Result>(
    jobId: string,
    step: () => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      if (jobId === cancelledJobId) {
        throw new TransferError(
          'cancelledOnWatch',
          `job ${jobId} was cancelled`,
        );
      }
      try {
        return await step();
      } catch (error) {
        updateJob(jobId, {
          state: 'failed',
          errorCode: getTransferErrorCode(error, 'watch'),
        });
        throw error;
      }
    });
  }

  /** Resolves with true if a file of this job exists. Otherwise it removes the file of an earlier job. */
  async function startJob(id: string, task: TransferTask): Promise<boolean> {
    job.setValue({ ...task, ...QUEUED_STATUS, id, state: 'sending' });
    const hasFile =
      (await fileStorage.getFileSize(getTransferPath(id))) !== null;
    if (!hasFile) {
      await fileStorage.removePath(TRANSFER_DIRECTORY);
    }
    return hasFile;
  }

  /** The code 'linkLost' makes the phone begin the job again. */
  function getStartedJob(jobId: string): TransferJob & ChunkedFile {
    const currentJob = job.getValue();
    if (
      currentJob?.id !== jobId ||
      currentJob.state !== 'sending' ||
      !currentJob.checksum
    ) {
      throw new TransferError(
        'linkLost',
        `job ${jobId} has not begun on this connection`,
      );
    }
    return {
      ...currentJob,
      checksum: currentJob.checksum,
      path: getTransferPath(jobId),
    };
  }

  async function finishUpload(jobId: string): Promise<MergeSummary | null> {
    const upload = getStartedJob(jobId);
    if (upload.kind === 'backup') {
      throw new Error(`job ${jobId} is not an upload`);
    }
    if (appliedUpload?.jobId !== jobId) {
      updateJob(jobId, { state: 'verifying' });
      await verifyChecksum(fileStorage, upload);
      appliedUpload = { jobId, summary: await target.applyUpload(upload) };
    }
    const { summary } = appliedUpload;
    updateJob(jobId, { state: 'done', summary });
    return summary;
  }

  async function endTransfer(jobId: string, isDone: boolean): Promise<null> {
    const currentJob = job.getValue();
    if (isDone) {
      updateJob(jobId, { state: 'done', errorCode: null });
    } else if (currentJob?.id === jobId && isJobRunning(currentJob)) {
      job.setValue(null);
    }
    cancelledJobId = null;
    await fileStorage.removePath(getTransferPath(jobId));
    return null;
  }

  const handlers: TransferServer['handlers'] = {
    beginUpload: ({ jobId, task, ...file }) =>
      runStep(jobId, async () => {
        await startJob(jobId, task);
        const bytesDone = await getResumeOffset(fileStorage, {
          ...file,
          path: getTransferPath(jobId),
        });
        updateJob(jobId, { ...file, bytesDone });
        return { bytesDone };
      }),
    writeChunk: ({ jobId, offset, bytes }) =>
      runStep(jobId, async () => {
        await appendFileChunk(fileStorage, getStartedJob(jobId), offset, bytes);
        updateJob(jobId, { bytesDone: offset + bytes.length });
        return null;
      }),
    finishUpload: ({ jobId }) => runStep(jobId, () => finishUpload(jobId)),
    beginDownload: ({ jobId }) =>
      runStep(jobId, async () => {
        const path = getTransferPath(jobId);
        const hasFile = await startJob(jobId, { kind: 'backup' });
        if (!hasFile) {
          await target.writeBackup(path);
        }
        const { bytesTotal, checksum } = await openSourceFile(
          fileStorage,
          path,
        );
        updateJob(jobId, { bytesTotal, checksum });
        return { bytesTotal, checksum };
      }),
    readChunk: ({ jobId, offset }) =>
      runStep(jobId, async () => {
        const bytes = await readFileChunk(
          fileStorage,
          getStartedJob(jobId),
          offset,
        );
        updateJob(jobId, { bytesDone: offset });
        return bytes;
      }),
    endTransfer: ({ jobId, isDone }) =>
      enqueueTask(() => endTransfer(jobId, isDone)),
  };

  return {
    job,
    handlers,
    handleConnectionChange(isConnected) {
      const currentJob = job.getValue();
      if (!isConnected && currentJob?.state === 'sending') {
        updateJob(currentJob.id, { state: 'failed', errorCode: 'linkLost' });
      } else if (isConnected && currentJob?.errorCode === 'linkLost') {
        job.setValue(null);
      }
    },
    removeJob() {
      const currentJob = job.getValue();
      if (currentJob?.state === 'sending') {
        cancelledJobId = currentJob.id;
      }
      job.setValue(null);
    },
    clear() {
      job.setValue(null);
      // The next job removes a file that remains.
      enqueueTask(() => fileStorage.removePath(TRANSFER_DIRECTORY)).catch(
        () => {},
      );
    },
  };
}
