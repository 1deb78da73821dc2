import { createAction } from '@reduxjs/toolkit';
import type { WordUsage } from '../../../../src/core/dictionary/learning';
import type { UserDictionary } from '../../../../src/core/dictionary/userDictionary';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import type { Preferences } from '../../../../src/core/settings/preferences';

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
export interface RestoredData extends Omit<UserDictionary, 'bigrams'> {
  preferences: Preferences;
  /** Installed languages that it omits keep their order, after the others. */
  languageOrder: readonly LanguageCode[];
}

export const backupRestored = createAction<RestoredData>('backup/restored');
