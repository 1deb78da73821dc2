import type { TFunction } from 'i18next';
import { isStorageFullError } from '../../../../src/core/storage/fileStorage';
import type { SkipReason } from '../../../../src/core/wordList/importRows';
import { MAX_LINE_COUNT } from '../../../../src/core/wordList/parseRows';
import { MAX_WORD_LIST_BYTES } from '../../../../src/core/wordList/readWordListFile';
import { WordListError } from '../../../../src/core/wordList/wordListError';
import { formatFileSize } from '../../../../src/localization/formatters';
import { formatValidationError } from '../../../../src/localization/validationMessages';
import { joinDetails } from './details';
import { formatTransferError } from './transferMessages';

export function formatEntryCounts(
  wordCount: number,
  aliasCount: number,
  t: TFunction,
): string {
  return joinDetails(
    t('common.wordCount', { count: wordCount }),
    t('common.aliasCount', { count: aliasCount }),
  );
}

export function formatEntryError(reason: SkipReason, t: TFunction): string {
  switch (reason) {
    case 'duplicateWord':
      return t('phone.words.duplicateWord');
    case 'heading':
    case 'tooManyColumns':
    case 'mixedDelimiters':
      return t(`phone.import.reasons.${reason}`);
    default:
      return formatValidationError(reason, t);
  }
}

/** `error` comes from picking or reading a word list file. */
export function formatFileError(error: unknown, t: TFunction): string {
  if (error instanceof WordListError) {
    if (error.code === 'tooManyWords') {
      return formatValidationError(error.code, t);
    }
    return t(`phone.import.errors.${error.code}`, {
      limit: formatFileSize(MAX_WORD_LIST_BYTES, t),
      maxLineCount: MAX_LINE_COUNT,
      lineNumber: error.lineNumber,
    });
  }
  return formatTransferError(
    isStorageFullError(error) ? 'phoneStorageFull' : 'unexpected',
    t,
  );
}
