import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Weekday } from '../platform/locale';
import type { ThemePreference } from '../theme/ThemeProvider';

interface SettingsState {
  themePreference: ThemePreference;
  /** Null follows the device's locale. */
  firstDayOfWeekOverride: Weekday | null;
}

const initialState: SettingsState = { themePreference: 'system', firstDayOfWeekOverride: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themePreferenceChanged(state, action: PayloadAction<ThemePreference>) {
      state.themePreference = action.payload;
    },
    firstDayOfWeekChanged(state, action: PayloadAction<Weekday | null>) {
      state.firstDayOfWeekOverride = action.payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.themePreference,
    selectFirstDayOfWeekOverride: state => state.firstDayOfWeekOverride,
  },
});

export const { themePreferenceChanged, firstDayOfWeekChanged } = settingsSlice.actions;
export const { selectThemePreference, selectFirstDayOfWeekOverride } = settingsSlice.selectors;
