import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../localization/language';

interface PreferencesState {
  deviceLanguage: Language;
  languageOverride: Language | null;
}

const initialState: PreferencesState = {
  deviceLanguage: 'en',
  languageOverride: null,
};

/** Settings of the phone itself, which outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    deviceLanguageRead(state, action: PayloadAction<Language>) {
      state.deviceLanguage = action.payload;
    },
    languageOverrideChanged(state, action: PayloadAction<Language | null>) {
      state.languageOverride = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.languageOverride ?? state.deviceLanguage,
    selectLanguageOverride: state => state.languageOverride,
  },
});

export const { deviceLanguageRead, languageOverrideChanged } =
  preferencesSlice.actions;
export const { selectLanguage, selectLanguageOverride } =
  preferencesSlice.selectors;
