import { CodedError } from '../common/codedError';

export type FileErrorCode = 'notFound' | 'storageFull' | 'ioFailure';

export class FileError extends CodedError<FileErrorCode> {}

export function isStorageFullError(error: unknown): boolean {
  return error instanceof FileError && error.code === 'storageFull';
}

/**
 * App-private files. A `path` is relative to the app's files directory, and an
 * `assetPath` to assets/. Writes create missing parent directories. Every
 * failure is a `FileError`.
 */
export interface FileStorage {
  /** Reads a whole file without base64. The result's `byteOffset` is 0. */
  readBytesSync(path: string): Uint8Array;
  /** `offset + length` must not exceed the file size. */
  readChunk(path: string, offset: number, length: number): Promise<Uint8Array>;
  appendChunk(path: string, bytes: Uint8Array): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the names of a directory's entries, or none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Atomically replaces `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  copyAsset(assetPath: string, destinationPath: string): Promise<void>;
  readAssetText(assetPath: string): Promise<string>;
}
