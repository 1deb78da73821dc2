import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

export const FILE_ID_LENGTH = 16;

/** The ID of a job or a backup. It is part of a path, so only hexadecimal digits pass. */
export const fileIdSchema = z.hex().length(FILE_ID_LENGTH);

export function createFileId(): string {
  return bytesToHex(randomBytes(FILE_ID_LENGTH / 2));
}
