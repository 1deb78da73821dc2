import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { backupRestored, languageRemoved } from './sharedActions';

export interface InstalledLanguage {
  code: LanguageCode;
  isEnabled: boolean;
  packVersion: number;
  wordCount: number;
}

export interface LanguagesState {
  /** In priority order, highest first. */
  installed: InstalledLanguage[];
}

const initialState: LanguagesState = { installed: [] };

function sortLanguages(
  state: LanguagesState,
  order: readonly LanguageCode[],
): void {
  function getRank({ code }: InstalledLanguage): number {
    return order.includes(code) ? order.indexOf(code) : order.length;
  }
  state.installed.sort((first, second) => getRank(first) - getRank(second));
}

export const languagesSlice = createSlice({
  name: 'languages',
  initialState,
  reducers: {
    /** A reinstalled language keeps its priority. */
    languageInstalled(
      state,
      { payload }: PayloadAction<Omit<InstalledLanguage, 'isEnabled'>>,
    ) {
      const language = { ...payload, isEnabled: true };
      const index = state.installed.findIndex(
        ({ code }) => code === payload.code,
      );
      if (index === -1) {
        state.installed.push(language);
      } else {
        state.installed[index] = language;
      }
    },
    languageToggled(state, { payload }: PayloadAction<LanguageCode>) {
      const language = state.installed.find(({ code }) => code === payload);
      if (language) {
        language.isEnabled = !language.isEnabled;
      }
    },
    languagesReordered(state, { payload }: PayloadAction<LanguageCode[]>) {
      sortLanguages(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(languageRemoved, (state, { payload }) => {
        state.installed = state.installed.filter(
          ({ code }) => code !== payload.languageCode,
        );
      })
      .addCase(backupRestored, (state, { payload }) => {
        sortLanguages(state, payload.languageOrder);
      }),
});

export const { languageInstalled, languageToggled, languagesReordered } =
  languagesSlice.actions;
