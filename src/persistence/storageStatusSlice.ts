import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createSchemaParser, type SliceFormat } from './sliceFormat';

const storageStatusSchema = z.object({
  /** Stored data failed validation and was quarantined. */
  hasInvalidData: z.boolean(),
  hasWriteFailure: z.boolean(),
});

/** Storage problems that the user has not dismissed yet. */
export type StorageStatus = z.infer<typeof storageStatusSchema>;

const initialState: StorageStatus = {
  hasInvalidData: false,
  hasWriteFailure: false,
};

/** Persisted, because the keyboard can find a problem long before the app is opened. */
export const STORAGE_STATUS_FORMAT: SliceFormat<StorageStatus> = {
  key: 'storageStatus',
  version: 1,
  parseState: createSchemaParser(storageStatusSchema),
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    invalidDataFound(state) {
      state.hasInvalidData = true;
    },
    storageWriteFailed(state) {
      state.hasWriteFailure = true;
    },
    storageProblemsDismissed: () => initialState,
  },
});

export const {
  invalidDataFound,
  storageWriteFailed,
  storageProblemsDismissed,
} = storageStatusSlice.actions;
