import type { FileStorage } from '../storage/fileStorage';
import { TransferError } from './transferError';

export const CHUNK_BYTES = 64 * 1024;
export const MAX_TRANSFER_BYTES = 16_000_000;
export const TRANSFER_DIRECTORY = 'transfers';

/** A file that is being sent or received, on either device. */
export interface ChunkedFile {
  path: string;
  bytesTotal: number;
  /** SHA-256 of the complete file, in hexadecimal. */
  checksum: string;
}

/** `fileId` must have passed `fileIdSchema`. */
export function getTransferPath(fileId: string): string {
  return `${TRANSFER_DIRECTORY}/${fileId}.zip`;
}

function checkTransferSize(bytesTotal: number): void {
  if (bytesTotal > MAX_TRANSFER_BYTES) {
    throw new TransferError(
      'fileTooLarge',
      `bytesTotal ${bytesTotal} exceeds ${MAX_TRANSFER_BYTES}`,
    );
  }
}

export async function openSourceFile(
  fileStorage: FileStorage,
  path: string,
): Promise<ChunkedFile> {
  const bytesTotal = (await fileStorage.getFileSize(path)) ?? 0;
  checkTransferSize(bytesTotal);
  return { path, bytesTotal, checksum: await fileStorage.computeSha256(path) };
}

export async function readFileChunk(
  fileStorage: FileStorage,
  { path, bytesTotal }: ChunkedFile,
  offset: number,
): Promise<Uint8Array> {
  if (offset >= bytesTotal) {
    throw new RangeError(
      `offset ${offset} is not below bytesTotal ${bytesTotal}`,
    );
  }
  return fileStorage.readChunk(
    path,
    offset,
    Math.min(CHUNK_BYTES, bytesTotal - offset),
  );
}

/** The size of the partial file is the receiver's only record of progress, so it survives a restart. */
export async function getResumeOffset(
  fileStorage: FileStorage,
  { path, bytesTotal }: ChunkedFile,
): Promise<number> {
  checkTransferSize(bytesTotal);
  return Math.min((await fileStorage.getFileSize(path)) ?? 0, bytesTotal);
}

export async function appendFileChunk(
  fileStorage: FileStorage,
  file: ChunkedFile,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  const expectedOffset = await getResumeOffset(fileStorage, file);
  const expectedLength = Math.min(CHUNK_BYTES, file.bytesTotal - offset);
  if (offset !== expectedOffset || bytes.length !== expectedLength) {
    throw new RangeError(
      `chunk has offset ${offset} and length ${bytes.length}, expected ${expectedOffset} and ${expectedLength}`,
    );
  }
  await fileStorage.appendChunk(file.path, bytes);
}

/** Removes a file that does not match, so that Retry starts from zero. */
export async function verifyChecksum(
  fileStorage: FileStorage,
  { path, checksum }: ChunkedFile,
): Promise<void> {
  const actualChecksum = await fileStorage.computeSha256(path);
  if (actualChecksum !== checksum) {
    await fileStorage.removePath(path);
    throw new TransferError(
      'checksumMismatch',
      `${path} has checksum ${actualChecksum}, expected ${checksum}`,
    );
  }
}
