import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../../core/storage/archiver';
import { runFileOperation, toFileError } from './fileErrors';
import {
  prepareOutputPath,
  removeIfPresent,
  toAbsolutePath,
} from './filePaths';

export const archiver: Archiver = {
  createArchive: (sourceDirectory, archivePath) =>
    runFileOperation(archivePath, async () => {
      const outputPath = await prepareOutputPath(archivePath);
      // `zip` would add the files to an existing archive.
      await removeIfPresent(outputPath);
      await zip(toAbsolutePath(sourceDirectory), outputPath);
    }),
  listEntries: async archivePath => {
    const entries = await listContents(toAbsolutePath(archivePath));
    return entries.map(({ path, size }) => ({
      name: path,
      uncompressedSize: size,
    }));
  },
  extractArchive: async (archivePath, outputDirectory) => {
    try {
      await unzip(toAbsolutePath(archivePath), toAbsolutePath(outputDirectory));
    } catch (error) {
      const fileError = toFileError(error, outputDirectory);
      throw fileError.code === 'storageFull' ? fileError : error;
    }
  },
};
