import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { preferencesSchema } from '../../../../src/core/settings/preferences';
import {
  createSchemaParser,
  type SliceFormat,
} from '../../../../src/persistence/sliceFormat';

const phonePreferencesSchema = preferencesSchema.pick({ uiLanguage: true });

export type PhonePreferences = z.infer<typeof phonePreferencesSchema>;

export const PREFERENCES_FORMAT: SliceFormat<PhonePreferences> = {
  key: 'preferences',
  version: 1,
  parseState: createSchemaParser(phonePreferencesSchema),
};

const initialState: PhonePreferences = { uiLanguage: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    uiLanguageSelected(state, { payload }: PayloadAction<LanguageCode | null>) {
      state.uiLanguage = payload;
    },
  },
});

export const { uiLanguageSelected } = preferencesSlice.actions;
