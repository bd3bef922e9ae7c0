import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../services/api/generated';

export type SessionStatus = 'signed-out' | 'needs-profile' | 'signed-in';

/** Slice states by slice name, as read from the device. */
export type StoredSlices = Record<string, unknown>;

interface SessionState {
  status: SessionStatus;
  user: User | null;
  /** From a request to delete the account until the server shows that it still exists. */
  isDeletionPending?: boolean;
  /** From a sign-out that the user did not ask for until the next sign-in. */
  hasExpired?: boolean;
}

const initialState: SessionState = { status: 'signed-out', user: null };

/** The root reducer also handles these actions: it merges stored slices and resets the others. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceStateRestored: (state, _action: PayloadAction<StoredSlices>) => state,
    profileRequired: (): SessionState => ({ status: 'needs-profile', user: null }),
    accountOpened(state, action: PayloadAction<{ user: User; slices: StoredSlices }>) {
      state.status = 'signed-in';
      state.user = action.payload.user;
      delete state.hasExpired;
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
      delete state.isDeletionPending;
    },
    deletionRequested(state) {
      state.isDeletionPending = true;
    },
    signedOut: () => initialState,
    sessionExpired(state) {
      state.hasExpired = true;
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectCurrentUser: state => state.user,
    selectHasSessionExpired: state => state.hasExpired === true,
  },
});

export const {
  deviceStateRestored,
  profileRequired,
  accountOpened,
  userUpdated,
  deletionRequested,
  signedOut,
  sessionExpired,
} = sessionSlice.actions;
export const { selectSessionStatus, selectCurrentUser, selectHasSessionExpired } =
  sessionSlice.selectors;
