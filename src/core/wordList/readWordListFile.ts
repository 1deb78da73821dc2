import type { PickedFile } from '../storage/fileExchange';
import type { FileStorage } from '../storage/fileStorage';
import { parseRows, type Row } from './parseRows';
import { WordListError } from './wordListError';

export const MAX_WORD_LIST_BYTES = 2_000_000;

const TEMPORARY_PATH = 'wordList/import.txt';

function checkFileSize(byteCount: number | null): void {
  if (byteCount !== null && byteCount > MAX_WORD_LIST_BYTES) {
    throw new WordListError(
      'tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_WORD_LIST_BYTES}`,
    );
  }
}

function decodeText(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  // U+FFFD replaces invalid UTF-8. U+0000 is valid, but occurs only in UTF-16 and binary files.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new WordListError('notUtf8Text', 'file is not UTF-8 text');
  }
  return text;
}

/** Rejects with a `WordListError` if the file is refused, and otherwise with the storage error. */
export async function readWordListFile(
  file: PickedFile,
  fileStorage: FileStorage,
): Promise<Row[]> {
  checkFileSize(file.size);
  try {
    await file.copyTo(TEMPORARY_PATH);
    checkFileSize(await fileStorage.getFileSize(TEMPORARY_PATH));
    const rows = parseRows(
      decodeText(fileStorage.readBytesSync(TEMPORARY_PATH)),
    );
    if (rows.length === 0) {
      throw new WordListError('empty', 'file has no rows');
    }
    return rows;
  } finally {
    await fileStorage.removePath(TEMPORARY_PATH);
  }
}
