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
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
      delete state.isDeletionPending;
    },
    deletionRequested(state) {
      state.isDeletionPending = true;
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectCurrentUser: state => state.user,
  },
});

export const {
  deviceStateRestored,
  profileRequired,
  accountOpened,
  userUpdated,
  deletionRequested,
  signedOut,
} = sessionSlice.actions;
export const { selectSessionStatus, selectCurrentUser } = sessionSlice.selectors;
