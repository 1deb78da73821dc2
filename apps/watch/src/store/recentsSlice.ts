import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { learnedDataCleared } from './sharedActions';

const MAX_RECENT_EMOJI_COUNT = 30;
const MAX_RECENT_TARGET_COUNT = 4;

/** Each list has the most recently used entry first. */
export interface RecentsState {
  emojis: string[];
  translateTargets: string[];
}

const initialState: RecentsState = { emojis: [], translateTargets: [] };

function moveToFront(
  entries: string[],
  entry: string,
  maxCount: number,
): string[] {
  return [...new Set([entry, ...entries])].slice(0, maxCount);
}

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    emojiUsed(state, { payload }: PayloadAction<string>) {
      state.emojis = moveToFront(state.emojis, payload, MAX_RECENT_EMOJI_COUNT);
    },
    translateTargetUsed(state, { payload }: PayloadAction<string>) {
      state.translateTargets = moveToFront(
        state.translateTargets,
        payload,
        MAX_RECENT_TARGET_COUNT,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(learnedDataCleared, () => initialState),
});

export const { emojiUsed, translateTargetUsed } = recentsSlice.actions;
