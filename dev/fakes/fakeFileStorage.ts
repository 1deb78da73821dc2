import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import {
  FileError,
  type FileStorage,
} from '../../src/core/storage/fileStorage';
import type { DeviceConditions } from './deviceConditions';

/** Reads a file below assets/. */
export type AssetReader = (assetPath: string) => Promise<Uint8Array>;

export interface FakeFileStorage extends FileStorage {
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Returns the paths of all files below `directory`. */
  listFiles(directory: string): string[];
}

export function createFakeFileStorage(
  files: Map<string, Uint8Array>,
  conditions: DeviceConditions,
  readAsset: AssetReader,
): FakeFileStorage {
  const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new FileError('notFound', `${path} does not exist`);
    }
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    if (conditions.isStorageFull) {
      throw new FileError('storageFull', `no space left to write ${path}`);
    }
    files.set(path, bytes);
  }

  function listFiles(directory: string): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  return {
    writeBytes,
    listFiles,
    readBytesSync: path => new Uint8Array(getBytes(path)),
    async readChunk(path, offset, length) {
      const bytes = getBytes(path);
      if (offset + length > bytes.length) {
        throw new FileError(
          'ioFailure',
          `offset ${offset} + length ${length} exceeds ${path}`,
        );
      }
      return bytes.slice(offset, offset + length);
    },
    appendChunk: async (path, bytes) =>
      writeBytes(path, concatBytes(files.get(path) ?? new Uint8Array(), bytes)),
    readText: async path => textDecoder.decode(getBytes(path)),
    writeText: async (path, text) =>
      writeBytes(path, new TextEncoder().encode(text)),
    getFileSize: async path => files.get(path)?.length ?? null,
    async listDirectory(path) {
      const names = listFiles(path).map(
        filePath => filePath.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async computeSha256(path) {
      return hex.encode(sha256(getBytes(path)));
    },
    async moveFile(sourcePath, destinationPath) {
      const bytes = getBytes(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, bytes);
    },
    async removePath(path) {
      [path, ...listFiles(path)].forEach(filePath => files.delete(filePath));
    },
    copyAsset: async (assetPath, destinationPath) =>
      writeBytes(destinationPath, await readAsset(assetPath)),
    readAssetText: async assetPath =>
      textDecoder.decode(await readAsset(assetPath)),
  };
}
