import {
  generatedApi,
  type ListedUser,
  type UpdateNotificationPrefsRequest,
} from '../../services/api/generated';
import type { AppThunk } from '../types';
import { updateCachedRecord } from './cachedRecords';
import { evictUnfollowedContent } from './hiddenContent';
import { cacheNotificationPrefs } from './notificationCache';
import { selectPendingToggle, toggleRequested, toggleSettled } from './togglesSlice';

export type NotificationPrefName = keyof UpdateNotificationPrefsRequest;

const { followUser, likeEntry, unfollowUser, unlikeEntry, updateNotificationPrefs } =
  generatedApi.endpoints;

/**
 * Keeps one request in flight per `key`. A value that is requested meanwhile is sent afterwards if
 * it differs. Rejects with the error of a failed request.
 */
function runToggle(
  key: string,
  isOn: boolean,
  sendValue: (isOn: boolean) => AppThunk<Promise<void>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isInFlight = selectPendingToggle(getState(), key) !== undefined;
    dispatch(toggleRequested({ key, isOn }));
    if (isInFlight) {
      return;
    }
    try {
      let nextValue = isOn;
      while (selectPendingToggle(getState(), key) === nextValue) {
        await dispatch(sendValue(nextValue));
        nextValue = !nextValue;
      }
    } finally {
      dispatch(toggleSettled(key));
    }
  };
}

export function setLike(entryId: string, isLiked: boolean): AppThunk<Promise<void>> {
  return runToggle(entryId, isLiked, isOn => async dispatch => {
    const endpoint = isOn ? likeEntry : unlikeEntry;
    const likeState = await dispatch(endpoint.initiate({ id: entryId })).unwrap();
    dispatch(updateCachedRecord(entryId, likeState));
  });
}

export function setFollow(user: ListedUser, isFollowing: boolean): AppThunk<Promise<void>> {
  const { id } = user;
  return runToggle(id, isFollowing, isOn => async dispatch => {
    if (isOn) {
      const { status } = await dispatch(followUser.initiate({ id })).unwrap();
      dispatch(updateCachedRecord(id, { followStatus: status }));
    } else {
      await dispatch(unfollowUser.initiate({ id })).unwrap();
      dispatch(updateCachedRecord(id, { followStatus: 'none' }));
      dispatch(evictUnfollowedContent(user));
    }
    dispatch(generatedApi.util.invalidateTags(['users']));
  });
}

/** Sends only the changed field, so that two devices cannot undo each other. */
export function setNotificationPref(
  name: NotificationPrefName,
  isEnabled: boolean,
): AppThunk<Promise<void>> {
  return runToggle(name, isEnabled, isOn => async dispatch => {
    const request = { updateNotificationPrefsRequest: { [name]: isOn } };
    const prefs = await dispatch(updateNotificationPrefs.initiate(request)).unwrap();
    dispatch(cacheNotificationPrefs(prefs));
  });
}
