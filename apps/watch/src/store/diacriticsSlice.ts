import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  replaceDiacriticMap,
  type DiacriticMap,
} from '../../../../src/core/dictionary/diacritics';
import { backupRestored } from './sharedActions';

export interface DiacriticsState {
  entries: readonly DiacriticMap[];
}

const initialState: DiacriticsState = { entries: [] };

export const diacriticsSlice = createSlice({
  name: 'diacritics',
  initialState,
  reducers: {
    diacriticMapReplaced(state, { payload }: PayloadAction<DiacriticMap>) {
      state.entries = replaceDiacriticMap(state.entries, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(backupRestored, (_, { payload }) => ({
      entries: payload.diacritics,
    })),
});

export const { diacriticMapReplaced } = diacriticsSlice.actions;
