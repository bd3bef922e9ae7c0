import { isAnyOf } from '@reduxjs/toolkit';

import { chatApi } from '../../services/api/chatApi';
import { serverEvents } from '../realtime/socketSlice';
import type { StartAppListening } from '../types';
import { changeHistory } from './chatHistoryApi';
import { addMessageQueueListeners } from './messageQueueListeners';
import { messageAcknowledged } from './messageQueueSlice';

const MIN_COUNT_REFRESH_INTERVAL_MS = 1500;

const isNewMessage = isAnyOf(serverEvents['chat:message'], messageAcknowledged);

function addHistoryListeners(startListening: StartAppListening): void {
  startListening({
    predicate: isNewMessage,
    effect: ({ payload: message }, { dispatch }) =>
      dispatch(changeHistory(message.chatId, { kind: 'added', message })),
  });
  startListening({
    actionCreator: serverEvents['chat:message-deleted'],
    effect: ({ payload: { chatId, messageId } }, { dispatch }) =>
      dispatch(changeHistory(chatId, { kind: 'deleted', messageId })),
  });
  startListening({
    actionCreator: serverEvents['chat:content-hidden'],
    effect: (_action, { dispatch }) => {
      dispatch(chatApi.util.invalidateTags(['chats', 'communityFeed', 'members', 'messages']));
    },
  });
}

/**
 * Refetches unread counts and previews instead of counting events, which can repeat or arrive out
 * of order. The events of a busy chat share one refetch per interval.
 */
function addUnreadCountListener(startListening: StartAppListening): void {
  let isStale = false;
  let isThrottled = false;
  startListening({
    matcher: isAnyOf(
      isNewMessage,
      serverEvents['chat:content-hidden'],
      serverEvents['chat:message-deleted'],
      serverEvents['chat:unread'],
    ),
    effect: async (_action, { delay, dispatch }) => {
      isStale = true;
      while (isStale && !isThrottled) {
        isStale = false;
        isThrottled = true;
        dispatch(
          chatApi.util.invalidateTags(['badges', 'communities', 'conversations', 'notifications']),
        );
        await delay(MIN_COUNT_REFRESH_INTERVAL_MS);
        isThrottled = false;
      }
    },
  });
}

export function addChatListeners(startListening: StartAppListening): void {
  addHistoryListeners(startListening);
  addMessageQueueListeners(startListening);
  addUnreadCountListener(startListening);
}
