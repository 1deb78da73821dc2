import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../../../src/core/settings/preferences';
import { backupRestored } from './sharedActions';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(backupRestored, (_, { payload }) => payload.preferences),
});

export const { preferencesChanged } = preferencesSlice.actions;
