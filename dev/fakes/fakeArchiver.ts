import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver } from '../../src/core/storage/archiver';
import type { FakeFileStorage } from './fakeFileStorage';

/** Reads and writes real zip files. */
export function createFakeArchiver(fileStorage: FakeFileStorage): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath) {
      const entries = fileStorage
        .listFiles(sourceDirectory)
        .map(path => [
          path.slice(sourceDirectory.length + 1),
          fileStorage.readBytesSync(path),
        ]);
      fileStorage.writeBytes(archivePath, zipSync(Object.fromEntries(entries)));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileStorage.readBytesSync(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ name, uncompressedSize: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, outputDirectory) {
      const entries = unzipSync(fileStorage.readBytesSync(archivePath));
      for (const [name, bytes] of Object.entries(entries)) {
        fileStorage.writeBytes(`${outputDirectory}/${name}`, bytes);
      }
    },
  };
}
