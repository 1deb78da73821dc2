export interface PickedFile {
  /** The display name. It is untrusted and must not be used as a path. */
  name: string;
  /** In bytes, or null if the document provider does not report it. */
  size: number | null;
  /** Copies the document to a `FileStorage` path. */
  copyTo(destinationPath: string): Promise<void>;
}

/** Moves files into and out of the phone app through system dialogs. */
export interface FileExchange {
  /** Resolves with null if the user cancels. */
  pickFile(kind: 'zip' | 'text'): Promise<PickedFile | null>;
  /** Opens the share sheet for the zip at a `FileStorage` path. Cancelling is not an error. */
  shareArchive(path: string): Promise<void>;
}
