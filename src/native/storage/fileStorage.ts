import {
  appendFile,
  copyFileAssets,
  exists,
  hash,
  moveFile,
  read,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { base64 } from '@scure/base';
import type { FileStorage } from '../../core/storage/fileStorage';
import NativeFileAccess from '../specs/NativeFileAccess';
import { runFileOperation, toFileError } from './fileErrors';
import {
  prepareOutputPath,
  removeIfPresent,
  toAbsolutePath,
} from './filePaths';

export const fileStorage: FileStorage = {
  readBytesSync: path => {
    try {
      return new Uint8Array(
        NativeFileAccess.readFileBytes(toAbsolutePath(path)),
      );
    } catch (error) {
      throw toFileError(error, path);
    }
  },
  readChunk: (path, offset, length) =>
    runFileOperation(path, async () =>
      base64.decode(await read(toAbsolutePath(path), length, offset, 'base64')),
    ),
  appendChunk: (path, bytes) =>
    runFileOperation(path, async () =>
      appendFile(await prepareOutputPath(path), base64.encode(bytes), 'base64'),
    ),
  readText: path =>
    runFileOperation(path, () =>
      NativeFileAccess.readFileText(toAbsolutePath(path)),
    ),
  writeText: (path, text) =>
    runFileOperation(path, async () =>
      NativeFileAccess.writeFileText(await prepareOutputPath(path), text),
    ),
  getFileSize: path =>
    runFileOperation(path, async () => {
      const absolutePath = toAbsolutePath(path);
      return (await exists(absolutePath))
        ? (await stat(absolutePath)).size
        : null;
    }),
  listDirectory: path =>
    runFileOperation(path, async () => {
      const absolutePath = toAbsolutePath(path);
      return (await exists(absolutePath)) ? readdir(absolutePath) : [];
    }),
  computeSha256: path =>
    runFileOperation(path, () => hash(toAbsolutePath(path), 'sha256')),
  // Both paths are on one file system, so this is a rename(2).
  moveFile: (sourcePath, destinationPath) =>
    runFileOperation(sourcePath, async () =>
      moveFile(
        toAbsolutePath(sourcePath),
        await prepareOutputPath(destinationPath),
      ),
    ),
  removePath: path =>
    runFileOperation(path, () => removeIfPresent(toAbsolutePath(path))),
  copyAsset: (assetPath, destinationPath) =>
    runFileOperation(assetPath, async () =>
      copyFileAssets(assetPath, await prepareOutputPath(destinationPath)),
    ),
  readAssetText: assetPath =>
    runFileOperation(assetPath, () =>
      NativeFileAccess.readAssetText(assetPath),
    ),
};
