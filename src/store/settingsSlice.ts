import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Weekday } from '../platform/locale';
import type { ThemePreference } from '../theme/ThemeProvider';

interface SettingsState {
  themePreference: ThemePreference;
  /** Null follows the device's locale. */
  firstDayOfWeekOverride: Weekday | null;
  areMemoriesEnabled: boolean;
}

const initialState: SettingsState = {
  themePreference: 'system',
  firstDayOfWeekOverride: null,
  areMemoriesEnabled: true,
};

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
    memoriesToggled(state, action: PayloadAction<boolean>) {
      state.areMemoriesEnabled = action.payload;
    },
  },
  selectors: {
    selectAreMemoriesEnabled: state => state.areMemoriesEnabled,
    selectThemePreference: state => state.themePreference,
    selectFirstDayOfWeekOverride: state => state.firstDayOfWeekOverride,
  },
});

export const { themePreferenceChanged, firstDayOfWeekChanged, memoriesToggled } =
  settingsSlice.actions;
export const { selectAreMemoriesEnabled, selectThemePreference, selectFirstDayOfWeekOverride } =
  settingsSlice.selectors;
