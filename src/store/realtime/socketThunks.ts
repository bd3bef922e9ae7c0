import type { Unsubscribe } from '../../platform/subscription';
import { generatedApi } from '../../services/api/generated';
import { appForegrounded } from '../connectivitySlice';
import { signedOut } from '../sessionSlice';
import type { AppThunk, StartAppListening } from '../types';
import { socketConnected, socketStatusChanged } from './socketSlice';

/** The data that a server event can change. */
const LIVE_TAGS = [
  'badges',
  'chats',
  'comments',
  'communities',
  'conversations',
  'entries',
  'follows',
  'likes',
  'members',
  'messages',
  'notificationPrefs',
  'notifications',
  'users',
] as const;

/** Opens the socket and dispatches its events, until the returned function is called. */
export function openSocket(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { socketClient }) => {
    socketClient.open({
      onEvent: (name, payload) => dispatch({ type: `socket/${name}`, payload }),
      onStatusChange: status => {
        dispatch(socketStatusChanged(status));
        if (status === 'connected') {
          dispatch(socketConnected());
          dispatch(generatedApi.util.invalidateTags([...LIVE_TAGS]));
        }
      },
    });
    return () => socketClient.close();
  };
}

export function addSocketListener(startListening: StartAppListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { extra }) => extra.socketClient.skipBackoff(),
  });
  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.socketClient.close(),
  });
}
