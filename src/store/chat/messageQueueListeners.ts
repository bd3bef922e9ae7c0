import { isAnyOf } from '@reduxjs/toolkit';

import {
  isMissingContentError,
  isTransientError,
  STORAGE_ERROR,
} from '../../services/api/apiError';
import { chatApi } from '../../services/api/chatApi';
import { findNextMessage, type OutgoingMessage } from '../../services/realtime/outgoingMessage';
import { selectIsSocketConnected } from '../realtime/socketSlice';
import type { RootState, StartAppListening } from '../types';
import { deleteLocalMedia } from '../uploads/localFiles';
import { sendQueuedMessage } from './chatThunks';
import {
  messageAcknowledged,
  messageDiscarded,
  retryDelayElapsed,
  selectQueuedMessage,
  sendFailed,
} from './messageQueueSlice';

const DEFAULT_RETRY_DELAY_SEC = 10;

const isQueueRemoval = isAnyOf(messageAcknowledged, messageDiscarded);

function selectNextMessage(state: RootState): OutgoingMessage | undefined {
  return selectIsSocketConnected(state) ? findNextMessage(state.messageQueue) : undefined;
}

/** Sends one message at a time, because the server runs a socket's events concurrently. */
function addSendListener(startListening: StartAppListening): void {
  let isSending = false;
  startListening({
    predicate: (_action, state) => !isSending && selectNextMessage(state) !== undefined,
    effect: async (_action, { dispatch, getState, pause }) => {
      isSending = true;
      let message = selectNextMessage(getState());
      while (message) {
        const error = await pause(dispatch(sendQueuedMessage(message)).catch(() => STORAGE_ERROR));
        if (error) {
          dispatch(sendFailed({ clientId: message.clientId, error }));
        }
        message = selectNextMessage(getState());
      }
      isSending = false;
    },
  });
}

function addFailureListener(startListening: StartAppListening): void {
  startListening({
    actionCreator: sendFailed,
    effect: async ({ payload: { error } }, { cancelActiveListeners, delay, dispatch }) => {
      if (isMissingContentError(error)) {
        // The chat may have become unavailable.
        dispatch(chatApi.util.invalidateTags(['chats', 'conversations', 'messages']));
      } else if (isTransientError(error)) {
        cancelActiveListeners();
        await delay((error.retryAfterSec ?? DEFAULT_RETRY_DELAY_SEC) * 1000);
        dispatch(retryDelayElapsed());
      }
    },
  });
}

/** Deletes a message's photo once the stored queue no longer refers to it. */
function addPhotoCleanupListener(startListening: StartAppListening): void {
  startListening({
    predicate: isQueueRemoval,
    effect: async ({ payload }, { dispatch, extra, getOriginalState }) => {
      const media = selectQueuedMessage(getOriginalState(), payload.clientId)?.media;
      if (media) {
        await extra.persistor.flush();
        await dispatch(deleteLocalMedia(media));
      }
    },
  });
}

export function addMessageQueueListeners(startListening: StartAppListening): void {
  addSendListener(startListening);
  addFailureListener(startListening);
  addPhotoCleanupListener(startListening);
}
