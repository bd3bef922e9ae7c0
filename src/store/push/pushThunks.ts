import type { PushBackend, PushMessage } from '../../platform/pushGateway';
import type { Unsubscribe } from '../../platform/subscription';
import { generatedApi, type PushMessageList } from '../../services/api/generated';
import { createUuid } from '../../utils/createUuid';
import { selectIsLocked } from '../appLockSlice';
import { serverEvents, socketConnected } from '../realtime/socketSlice';
import { subscribeToAction } from '../realtime/subscribeToAction';
import { selectCurrentUser } from '../sessionSlice';
import type { AppDispatch, AppThunk } from '../types';
import { pushHandled, pushTokenCreated, selectIsPushHandled, selectPushToken } from './pushSlice';

type IsChatOpen = (chatId: string) => boolean;

const CHAT_ACTIONS = ['messaged', 'group_messaged'];

const { registerPushToken, unregisterPushToken } = generatedApi.endpoints;

function createPushBackend(dispatch: AppDispatch): PushBackend {
  return {
    async storeToken(token) {
      await dispatch(registerPushToken.initiate({ pushTokenRequest: { token } })).unwrap();
    },
    async deleteToken() {
      await dispatch(unregisterPushToken.initiate()).unwrap();
    },
    subscribeToMessages: listener =>
      dispatch(subscribeToAction(serverEvents['push:message'], listener)),
  };
}

function displayPushOnce(message: PushMessage, isChatOpen: IsChatOpen): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsPushHandled(getState(), message)) {
      return;
    }
    dispatch(pushHandled(message));

    const { notificationId, action, targetId, title, body } = message;
    const isChatPush = CHAT_ACTIONS.includes(action);
    if (isChatPush && isChatOpen(targetId) && !selectIsLocked(getState())) {
      return;
    }
    await services.notifications.display({
      // A chat's id lets its next push replace this one, and reading the chat dismiss it.
      id: isChatPush ? targetId : notificationId,
      channel: isChatPush ? 'messages' : 'activity',
      title,
      body,
      data: { notificationId, action, targetId },
    });
  };
}

/** Registers this installation and displays its pushes, until the returned function is called. */
export function receivePushes(isChatOpen: IsChatOpen): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    const gateway = services.createPushGateway(createPushBackend(dispatch));
    const token = selectPushToken(getState()) ?? createUuid(services.random);
    dispatch(pushTokenCreated(token));

    function registerToken(): void {
      gateway.register(token).then(stopRetrying, () => {
        // The next socket connection tries again.
      });
    }
    const stopRetrying = dispatch(subscribeToAction(socketConnected, registerToken));
    const stopDisplaying = gateway.onMessage(message => {
      dispatch(displayPushOnce(message, isChatOpen)).catch(services.crashReporter.reportError);
    });
    registerToken();

    // The gateway stays registered for the background task, until `unregisterPushes`.
    return () => {
      stopRetrying();
      stopDisplaying();
    };
  };
}

/** Stops this installation's pushes. Call it while the session can still send requests. */
export function unregisterPushes(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) =>
    services
      .createPushGateway(createPushBackend(dispatch))
      .unregister()
      .catch(() => {
        // The server also deletes the token when its sign-in ends or another one registers it.
      });
}

/** Displays the pushes that were sent while the device had no socket, oldest first. */
export function displayMissedPushes(isChatOpen: IsChatOpen): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, persistor }) => {
    const userId = selectCurrentUser(getState())?.id;
    const { data } = await apiClient.sendRequest<PushMessageList>({ url: '/me/push-messages' });
    for (const message of data?.results.reverse() ?? []) {
      if (selectCurrentUser(getState())?.id === userId) {
        await dispatch(displayPushOnce(message, isChatOpen));
      }
    }
    await persistor.flush();
  };
}
