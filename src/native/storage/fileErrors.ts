import { FileError, type FileErrorCode } from '../../core/storage/fileStorage';

/** Android reports the errno name only in the exception's message. */
function classifyError(error: unknown): FileErrorCode {
  const description = String(error);
  // This comes first because react-native-fs adds "ENOENT" to every failure to open a file.
  if (/ENOSPC|EDQUOT/.test(description)) {
    return 'storageFull';
  }
  return /ENOENT|FileNotFoundException/.test(description)
    ? 'notFound'
    : 'ioFailure';
}

export function toFileError(cause: unknown, path: string): FileError {
  const code = classifyError(cause);
  return new FileError(code, `Access to path ${path} failed: ${code}`, {
    cause,
  });
}

/** Runs `operation` and turns its failure into a `FileError` that names `path`. */
export async function runFileOperation<Result>(
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toFileError(error, path);
  }
}
