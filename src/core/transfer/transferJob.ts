import { z } from 'zod';
import { BACKUP_ERROR_CODES } from '../backup/backupError';
import { mergeSummarySchema } from '../backup/mergeSummary';
import { LANGUAGE_CODES, type LanguageCode } from '../languages/languageCodes';
import { fileIdSchema } from './fileId';

export const transferErrorCodeSchema = z.enum([
  'linkLost',
  'checksumMismatch',
  'watchStorageFull',
  'phoneStorageFull',
  'fileTooLarge',
  'cancelledOnWatch',
  'incompatibleVersion',
  'unexpected',
  ...BACKUP_ERROR_CODES,
]);

export type TransferErrorCode = z.infer<typeof transferErrorCodeSchema>;

export const uploadTaskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pack'), languageCode: z.enum(LANGUAGE_CODES) }),
  z.object({
    kind: z.literal('restore'),
    /** Null for words and aliases that were entered on the phone. */
    backupId: fileIdSchema.nullable(),
    includePreferences: z.boolean(),
  }),
]);

export type UploadTask = z.infer<typeof uploadTaskSchema>;

const transferTaskSchema = uploadTaskSchema.or(
  z.object({ kind: z.literal('backup') }),
);

/** What a job transfers. */
export type TransferTask = z.infer<typeof transferTaskSchema>;

const jobStatusSchema = z.object({
  id: fileIdSchema,
  state: z.enum(['queued', 'sending', 'verifying', 'done', 'failed']),
  /** 0 until the job has started. */
  bytesTotal: z.int().nonnegative(),
  bytesDone: z.int().nonnegative(),
  /** SHA-256 in hexadecimal. Null until the job has started. */
  checksum: z.string().nullable(),
  /** Set in the state 'failed'. After 'linkLost' the job resumes on reconnection. */
  errorCode: transferErrorCodeSchema.nullable(),
  /** Set when a restore is done. */
  summary: mergeSummarySchema.nullable(),
});

export type JobStatus = z.infer<typeof jobStatusSchema>;

export const transferJobSchema = transferTaskSchema.and(jobStatusSchema);

export type TransferJob = z.infer<typeof transferJobSchema>;

export const QUEUED_STATUS: Omit<JobStatus, 'id'> = {
  state: 'queued',
  bytesTotal: 0,
  bytesDone: 0,
  checksum: null,
  errorCode: null,
  summary: null,
};

export function isJobRunning({ state }: JobStatus): boolean {
  return state === 'sending' || state === 'verifying';
}

/** The job runs as soon as the watch is connected and earlier jobs have ended. */
export function isJobRunnable({ state, errorCode }: JobStatus): boolean {
  return state === 'queued' || errorCode === 'linkLost';
}

export function isJobActive(job: JobStatus): boolean {
  return isJobRunning(job) || isJobRunnable(job);
}

/** The job sends words and aliases that were entered on the phone. */
export function isEntriesJob(job: TransferJob): boolean {
  return job.kind === 'restore' && job.backupId === null;
}

/** Returns a fraction from 0 to 1. */
export function computeJobProgress({
  bytesDone,
  bytesTotal,
}: JobStatus): number {
  return bytesTotal > 0 ? bytesDone / bytesTotal : 0;
}

/** Ignores a job that is done. */
export function findPackJob(
  jobs: readonly TransferJob[],
  languageCode: LanguageCode,
): TransferJob | undefined {
  return jobs.find(
    job =>
      job.kind === 'pack' &&
      job.languageCode === languageCode &&
      job.state !== 'done',
  );
}
