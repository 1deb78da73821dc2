export interface ArchiveEntry {
  name: string;
  /** In bytes, as declared by the archive's header. */
  uncompressedSize: number;
}

/**
 * Zip archives, addressed by `FileStorage` paths. Full storage rejects with a
 * `FileError`; any other rejection means that the archive is unreadable.
 */
export interface Archiver {
  /** Puts the files of `sourceDirectory` at the root of a new archive. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}
