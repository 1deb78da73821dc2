import { createSlice } from '@reduxjs/toolkit';

export interface SetupState {
  /** The user has finished or skipped the first-run steps. */
  isComplete: boolean;
}

const initialState: SetupState = { isComplete: false };

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    setupCompleted: () => ({ isComplete: true }),
  },
});

export const { setupCompleted } = setupSlice.actions;
