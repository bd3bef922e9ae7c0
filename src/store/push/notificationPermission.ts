import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { generatedApi } from '../../services/api/generated';
import { messageQueued } from '../chat/messageQueueSlice';
import { appForegrounded } from '../connectivitySlice';
import { draftSaved } from '../journal/draftsSlice';
import type { AppThunk, StartAppListening } from '../types';
import { permissionRead, selectNotificationPermission } from './pushSlice';

const { createComment, createCommunity, followUser, joinCommunity } = generatedApi.endpoints;
const isSocialAction = isAnyOf(
  createComment.matchFulfilled,
  createCommunity.matchFulfilled,
  followUser.matchFulfilled,
  joinCommunity.matchFulfilled,
  messageQueued,
);

function canCauseReply(action: UnknownAction): boolean {
  return draftSaved.match(action)
    ? action.payload.content.visibility !== 'private'
    : isSocialAction(action);
}

/** Shows the system's dialog, unless the system already has the user's final answer. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRead(await services.notifications.requestPermission()));
  };
}

/** Tracks the permission, and asks for it after the first action that another user can answer. */
export function addPermissionListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(permissionRead(await extra.services.notifications.getPermission()));
    },
  });
  startListening({
    predicate: (action, state) =>
      selectNotificationPermission(state) === 'undetermined' && canCauseReply(action),
    effect: async (_action, { dispatch, unsubscribe }) => {
      unsubscribe();
      await dispatch(requestNotificationPermission());
    },
  });
}
