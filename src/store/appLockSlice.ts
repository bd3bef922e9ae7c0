import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { generatedApi } from '../services/api/generated';
import type { RootState } from './types';

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: { isEnabled: false },
  reducers: {
    appLockToggled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
  },
  selectors: { selectIsAppLockEnabled: state => state.isEnabled },
});

/** Never stored, so that the app starts locked. */
export const unlockSlice = createSlice({
  name: 'unlock',
  initialState: { isUnlocked: false },
  reducers: {
    appLocked: () => ({ isUnlocked: false }),
    appUnlocked: () => ({ isUnlocked: true }),
  },
  // An emailed code also proves who the user is, so a phone without a passcode has a way in.
  extraReducers: builder =>
    builder.addMatcher(generatedApi.endpoints.verifyCode.matchFulfilled, () => ({
      isUnlocked: true,
    })),
});

export const { appLockToggled } = appLockSlice.actions;
export const { selectIsAppLockEnabled } = appLockSlice.selectors;
export const { appLocked, appUnlocked } = unlockSlice.actions;

export function selectIsLocked({ appLock, unlock }: RootState): boolean {
  return appLock.isEnabled && !unlock.isUnlocked;
}
