import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { backupRestored } from './sharedActions';
import { wordAdded, wordEdited } from './wordsReducer';

export interface HiddenWordsState {
  entries: readonly string[];
}

const initialState: HiddenWordsState = { entries: [] };

function removeEntry(state: HiddenWordsState, text: string): HiddenWordsState {
  return { entries: state.entries.filter(entry => entry !== text) };
}

export const hiddenWordsSlice = createSlice({
  name: 'hiddenWords',
  initialState,
  reducers: {
    wordHidden(state, { payload: text }: PayloadAction<string>) {
      if (!state.entries.includes(text)) {
        state.entries.push(text);
      }
    },
    wordUnhidden: (state, { payload: text }: PayloadAction<string>) =>
      removeEntry(state, text),
  },
  extraReducers: builder =>
    builder
      .addCase(wordAdded, (state, { payload }) =>
        removeEntry(state, payload.key.text),
      )
      .addCase(wordEdited, (state, { payload }) =>
        removeEntry(state, payload.newKey.text),
      )
      .addCase(backupRestored, (_, { payload }) => ({
        entries: payload.hiddenWords,
      })),
});

export const { wordHidden, wordUnhidden } = hiddenWordsSlice.actions;
