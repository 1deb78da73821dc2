import type { MutableObservable, Observable } from '../common/observable';
import type { DeviceServices } from '../device/services';
import { getTransferPath } from './chunkedFile';
import { createFileId } from './fileId';
import { getTransferErrorCode } from './transferError';
import {
  isJobRunnable,
  isJobRunning,
  QUEUED_STATUS,
  type JobStatus,
  type TransferJob,
  type TransferTask,
} from './transferJob';

export interface JobRun {
  /** As it was when this run started. */
  job: TransferJob;
  /** Throws if the job has been cancelled, which ends the run. */
  reportProgress(changes: Partial<JobStatus>): void;
}

interface TransferQueueOptions {
  services: DeviceServices;
  /** May hold the jobs of an earlier process. */
  jobs: MutableObservable<readonly TransferJob[]>;
  isConnected: Observable<boolean>;
  runJob(run: JobRun): Promise<void>;
}

/** Runs the phone's jobs in order, one at a time, while the watch is connected. */
export interface TransferQueue {
  /** The job owns the file at `getTransferPath(jobId)`. Returns `jobId`. */
  addJob(task: TransferTask, jobId?: string): string;
  retryJob(jobId: string): void;
  removeJobs(predicate: (job: TransferJob) => boolean): void;
}

function recoverJobs(storedJobs: readonly TransferJob[]): TransferJob[] {
  return storedJobs
    .filter(job => job.state !== 'done')
    .map(job => (isJobRunning(job) ? { ...job, state: 'queued' } : job));
}

export function createTransferQueue({
  services: { fileStorage, appLifecycle },
  jobs,
  isConnected,
  runJob,
}: TransferQueueOptions): TransferQueue {
  let runningJobId: string | null = null;

  function findJob(jobId: string): TransferJob | undefined {
    return jobs.getValue().find(job => job.id === jobId);
  }

  function updateJob(jobId: string, changes: Partial<JobStatus>): void {
    jobs.setValue(
      jobs
        .getValue()
        .map(job => (job.id === jobId ? { ...job, ...changes } : job)),
    );
  }

  function reportProgress(jobId: string, changes: Partial<JobStatus>): void {
    if (!findJob(jobId)) {
      throw new Error(`job ${jobId} was cancelled`);
    }
    updateJob(jobId, changes);
  }

  function removeJobFile(jobId: string): void {
    // The next start without jobs removes a file that remains.
    fileStorage.removePath(getTransferPath(jobId)).catch(() => {});
  }

  async function runNextJob(): Promise<void> {
    const job = jobs.getValue().find(isJobRunnable);
    if (!job || runningJobId !== null || !isConnected.getValue()) {
      return;
    }
    runningJobId = job.id;
    const releaseScreen = appLifecycle.keepScreenOn();
    updateJob(job.id, { state: 'sending', errorCode: null });
    try {
      await runJob({
        job,
        reportProgress: changes => reportProgress(job.id, changes),
      });
      updateJob(job.id, { state: 'done' });
    } catch (error) {
      updateJob(job.id, {
        state: 'failed',
        errorCode: getTransferErrorCode(error, 'phone'),
      });
    }
    // A failed job keeps its file for the next run.
    if (findJob(job.id)?.state !== 'failed') {
      removeJobFile(job.id);
    }
    releaseScreen();
    runningJobId = null;
    runNextJob();
  }

  jobs.setValue(recoverJobs(jobs.getValue()));
  isConnected.subscribe(runNextJob);
  runNextJob();

  return {
    addJob(task, jobId = createFileId()) {
      jobs.setValue([
        ...jobs.getValue(),
        { ...task, ...QUEUED_STATUS, id: jobId },
      ]);
      runNextJob();
      return jobId;
    },
    retryJob(jobId) {
      const failedJob = findJob(jobId);
      if (failedJob?.errorCode === 'linkLost') {
        updateJob(jobId, { state: 'queued', errorCode: null });
      } else if (failedJob?.state === 'failed') {
        // It goes last, because the watch keeps the partial file of only one job.
        const otherJobs = jobs.getValue().filter(job => job !== failedJob);
        jobs.setValue([...otherJobs, { ...failedJob, ...QUEUED_STATUS }]);
      }
      runNextJob();
    },
    removeJobs(predicate) {
      const removedJobs = jobs.getValue().filter(predicate);
      jobs.setValue(jobs.getValue().filter(job => !predicate(job)));
      removedJobs
        .filter(job => job.id !== runningJobId)
        .forEach(job => removeJobFile(job.id));
    },
  };
}
