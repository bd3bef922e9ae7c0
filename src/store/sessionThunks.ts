import { isAnyOf } from '@reduxjs/toolkit';

import { generatedApi, type Tokens, type User } from '../services/api/generated';
import { unregisterPushes } from './push/pushThunks';
import {
  accountOpened,
  deviceStateRestored,
  profileRequired,
  selectCurrentUser,
  signedOut,
  userUpdated,
} from './sessionSlice';
import type { AppThunk, StartAppListening } from './types';
import { deleteUnreferencedFiles } from './uploads/localFiles';

const { createProfile, getMe, updateMe } = generatedApi.endpoints;
const isUserResponse = isAnyOf(
  createProfile.matchFulfilled,
  getMe.matchFulfilled,
  updateMe.matchFulfilled,
);

function openAccount(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor }) => {
    const slices = await persistor.readAccountSlices(user.id);
    if (selectCurrentUser(getState()) === null) {
      dispatch(accountOpened({ user, slices }));
    }
  };
}

/** If the request fails for an account that has a profile, the next `getMe` result opens it. */
function fetchAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const { data: user } = await apiClient.sendRequest<User>({ url: '/me' });
    if (user) {
      await dispatch(openAccount(user));
    } else if (apiClient.getAccessToken() !== null) {
      dispatch(profileRequired());
    }
  };
}

/** Restores the stored state at start. A read error rejects before anything is written. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, persistor }) => {
    const hasTokens = await apiClient.restoreSession();
    dispatch(deviceStateRestored(await persistor.readDeviceSlices()));
    const { status, user } = getState().session;

    if (!hasTokens && status !== 'signed-out') {
      await dispatch(endSession());
    } else if (user !== null) {
      dispatch(accountOpened({ user, slices: await persistor.readAccountSlices(user.id) }));
    } else if (hasTokens && status === 'signed-out') {
      // The app was killed during sign-in, or reinstalled on iOS, which keeps the keychain.
      await dispatch(fetchAccount());
    }
  };
}

/** Starts a session with the result of `verifyCode`, and resolves once its status is known. */
export function signIn(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.startSession(tokens);
    await dispatch(fetchAccount());
  };
}

function eraseStoredAccount(user: User | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    if (user !== null) {
      await persistor.removeAccountSlices(user.id);
    }
    await dispatch(deleteUnreferencedFiles());
  };
}

/** The forced sign-out. Drafts and their files stay on disk, unless the account is being deleted. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, pageCache, persistor, services }) => {
    const { user, isDeletionPending } = getState().session;
    const tokenRemoval = apiClient.endSession();
    dispatch(signedOut());
    dispatch(generatedApi.util.resetApiState());
    const cleanupSteps = [
      tokenRemoval,
      persistor.flush(),
      pageCache.clear(),
      services.imageCache.clear(),
      services.notifications.dismissAll(),
      services.notifications.cancelReminders(),
    ];
    // A failed step, such as a write to a full disk, must not prevent erasing the account.
    await Promise.all(cleanupSteps.map(step => step.catch(services.crashReporter.reportError)));
    if (isDeletionPending) {
      await dispatch(eraseStoredAccount(user));
    }
  };
}

/** Ends the session on the server too. Drafts stay. */
export function revokeSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(unregisterPushes());
    await apiClient.sendRequest({ url: '/auth/sign-out', method: 'POST' });
    await dispatch(endSession());
  };
}

/** Signs out, also offline or after account deletion, and erases the account from the device. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    await dispatch(revokeSession());
    await dispatch(eraseStoredAccount(user));
  };
}

/** Keeps the stored user current, and completes sign-in after profile setup. */
export function addSessionListener(startListening: StartAppListening): void {
  startListening({
    predicate: isUserResponse,
    effect: async ({ payload: user }, { dispatch, getState }) => {
      const { status } = getState().session;
      if (status === 'needs-profile') {
        await dispatch(openAccount(user));
      } else if (selectCurrentUser(getState())?.id === user.id) {
        dispatch(userUpdated(user));
      }
    },
  });
}
