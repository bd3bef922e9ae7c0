import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '../../platform/localNotifications';
import type { PushMessage } from '../../platform/pushGateway';

export const MAX_HANDLED_PUSH_COUNT = 100;

interface PushState {
  /** Identifies this installation. */
  token: string | null;
  permission: NotificationPermission;
  /** The newest pushes that were displayed or suppressed, oldest first. */
  handledPushes: { id: string; createdAtMs: number }[];
}

const initialState: PushState = { token: null, permission: 'undetermined', handledPushes: [] };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushTokenCreated(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    permissionRead(state, { payload: permission }: PayloadAction<NotificationPermission>) {
      // Android reports a refused or revoked permission as undetermined.
      const wasRefused = permission === 'undetermined' && state.permission !== 'undetermined';
      state.permission = wasRefused ? 'denied' : permission;
    },
    pushHandled(state, { payload: message }: PayloadAction<PushMessage>) {
      const push = { id: message.notificationId, createdAtMs: Date.parse(message.createdAt) };
      state.handledPushes = [...state.handledPushes, push]
        .sort((first, second) => first.createdAtMs - second.createdAtMs)
        .slice(-MAX_HANDLED_PUSH_COUNT);
    },
  },
  selectors: {
    selectPushToken: state => state.token,
    selectNotificationPermission: state => state.permission,
    selectIsPushHandled({ handledPushes }, message: PushMessage) {
      const predatesHistory =
        handledPushes.length === MAX_HANDLED_PUSH_COUNT &&
        Date.parse(message.createdAt) <= handledPushes[0].createdAtMs;
      return predatesHistory || handledPushes.some(push => push.id === message.notificationId);
    },
  },
});

export const { pushTokenCreated, permissionRead, pushHandled } = pushSlice.actions;
export const { selectPushToken, selectNotificationPermission, selectIsPushHandled } =
  pushSlice.selectors;
