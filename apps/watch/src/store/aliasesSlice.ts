import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Alias } from '../../../../src/core/dictionary/aliases';
import { backupRestored } from './sharedActions';

export interface AliasesState {
  entries: readonly Alias[];
}

const initialState: AliasesState = { entries: [] };

export const aliasesSlice = createSlice({
  name: 'aliases',
  initialState,
  reducers: {
    aliasSaved(
      state,
      { payload }: PayloadAction<{ alias: Alias; replacedTrigger?: string }>,
    ) {
      state.entries = [
        ...state.entries.filter(
          ({ trigger }) => trigger !== payload.replacedTrigger,
        ),
        payload.alias,
      ];
    },
    aliasDeleted(state, { payload }: PayloadAction<Alias>) {
      state.entries = state.entries.filter(
        ({ trigger }) => trigger !== payload.trigger,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(backupRestored, (_, { payload }) => ({
      entries: payload.aliases,
    })),
});

export const { aliasSaved, aliasDeleted } = aliasesSlice.actions;
