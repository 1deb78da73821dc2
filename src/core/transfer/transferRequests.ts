import { z } from 'zod';
import { mergeSummarySchema } from '../backup/mergeSummary';
import { bytesSchema } from '../link/messageCodec';
import { fileIdSchema } from './fileId';
import { uploadTaskSchema } from './transferJob';

const offsetSchema = z.int().nonnegative();
const jobSchema = z.object({ jobId: fileIdSchema });
const fileSchema = z.object({
  bytesTotal: z.int().positive(),
  checksum: z.hash('sha256'),
});

/** The phone drives every transfer. An upload goes to the watch, and a download comes from it. */
export const TRANSFER_REQUESTS = {
  beginUpload: {
    params: jobSchema.extend({ ...fileSchema.shape, task: uploadTaskSchema }),
    result: z.object({ bytesDone: offsetSchema }),
  },
  writeChunk: {
    params: jobSchema.extend({ offset: offsetSchema, bytes: bytesSchema }),
    result: z.null(),
  },
  finishUpload: { params: jobSchema, result: mergeSummarySchema.nullable() },
  beginDownload: { params: jobSchema, result: fileSchema },
  readChunk: {
    params: jobSchema.extend({ offset: offsetSchema }),
    result: bytesSchema,
  },
  endTransfer: {
    params: jobSchema.extend({ isDone: z.boolean() }),
    result: z.null(),
  },
};
