import { createAction } from '@reduxjs/toolkit';
import type { UserData } from '../../../../src/core/backup/createBackup';
import type { WordUsage } from '../../../../src/core/dictionary/learning';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';

// Actions that more than one slice handles.

export const wordUsed = createAction<WordUsage>('dictionary/wordUsed');

/** Evicts learned data past its limits and, like every action but `wordUsed`, flushes storage. */
export const keyboardHidden = createAction('keyboard/hidden');

export const learnedDataCleared = createAction('privacy/learnedDataCleared');

/** Resets every persisted slice. */
export const userDataErased = createAction('privacy/userDataErased');

export const languageRemoved = createAction<{
  languageCode: LanguageCode;
  keepUserWords: boolean;
}>('languages/removed');

/** The result of merging a backup into the watch's data. */
export const backupRestored = createAction<UserData>('backup/restored');
