import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerEvents } from '../../services/api/generated';
import type { SocketStatus } from '../../services/realtime/socketClient';

export const socketSlice = createSlice({
  name: 'socket',
  initialState: { status: 'closed' as SocketStatus },
  reducers: {
    socketStatusChanged(state, action: PayloadAction<SocketStatus>) {
      state.status = action.payload;
    },
  },
  selectors: {
    selectSocketStatus: state => state.status,
    selectIsSocketConnected: state => state.status === 'connected',
  },
});

export const { socketStatusChanged } = socketSlice.actions;
export const { selectSocketStatus, selectIsSocketConnected } = socketSlice.selectors;

/** Dispatched on every connection. Any server event before it may have been missed. */
export const socketConnected = createAction('socket/connected');

/** The action that is dispatched for each server event. Events can arrive out of order or twice. */
export const serverEvents = {
  'chat:content-hidden': createAction<ServerEvents['chat:content-hidden']>(
    'socket/chat:content-hidden',
  ),
  'chat:message': createAction<ServerEvents['chat:message']>('socket/chat:message'),
  'chat:message-deleted': createAction<ServerEvents['chat:message-deleted']>(
    'socket/chat:message-deleted',
  ),
  'chat:unread': createAction<ServerEvents['chat:unread']>('socket/chat:unread'),
  'notification:new': createAction<ServerEvents['notification:new']>('socket/notification:new'),
  'prefs:updated': createAction<ServerEvents['prefs:updated']>('socket/prefs:updated'),
  'push:message': createAction<ServerEvents['push:message']>('socket/push:message'),
} satisfies Record<keyof ServerEvents, unknown>;
