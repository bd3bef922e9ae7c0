import type { ApiError } from '../../services/api/apiError';
import type { Chat, ChatReadRequest } from '../../services/api/generated';
import type { MessageContent, OutgoingMessage } from '../../services/realtime/outgoingMessage';
import { createUuid } from '../../utils/createUuid';
import type { AppThunk } from '../types';
import { uploadMedia } from '../uploads/uploadMedia';
import { uploadsReset } from '../uploads/uploadsSlice';
import {
  messageAcknowledged,
  messageDiscarded,
  messageQueued,
  selectQueuedMessage,
} from './messageQueueSlice';

/** Resolves to the error that stopped the attempt, if any. */
type SendThunk = AppThunk<Promise<ApiError | undefined>>;

export function queueMessage(chatId: string, content: MessageContent): AppThunk {
  return (dispatch, _getState, { services }) => {
    const clientId = createUuid(services.random);
    dispatch(messageQueued({ ...content, chatId, clientId, createdAt: new Date().toISOString() }));
  };
}

function attemptSend({ chatId, clientId, text, media, isThanks }: OutgoingMessage): SendThunk {
  return async (dispatch, getState, { persistor, socketClient }) => {
    // The client id is on disk before it is sent, so that a restart cannot send a second copy.
    await persistor.flush();
    const upload = media && (await dispatch(uploadMedia(media)));
    // Meanwhile, the user may have discarded the message or signed out.
    if (upload?.error || !selectQueuedMessage(getState(), clientId)) {
      return upload?.error;
    }

    const request = { chatId, clientId, text, mediaId: upload?.data, isThanks };
    const { data: message, error } = await socketClient.emit('chat:send', request);
    if (message) {
      dispatch(messageAcknowledged(message));
    } else if (error.code === 'not_found' && error.field === 'clientId') {
      // An earlier attempt arrived, and its message has since been deleted.
      dispatch(messageDiscarded({ clientId }));
      return undefined;
    }
    return error;
  };
}

/** Makes one attempt to send `message`, uploading its photo again if the server has expired it. */
export function sendQueuedMessage(message: OutgoingMessage): SendThunk {
  return async dispatch => {
    const error = await dispatch(attemptSend(message));
    if (error?.code !== 'media_unavailable' || !message.media) {
      return error;
    }
    dispatch(uploadsReset([message.media.fileName]));
    return dispatch(attemptSend(message));
  };
}

/** Resolves to the chat with the user's read position, or to undefined after a failure. */
export function joinChat(chatId: string): AppThunk<Promise<Chat | undefined>> {
  return async (_dispatch, _getState, { socketClient }) =>
    (await socketClient.emit('chat:join', { chatId })).data;
}

/** The server answers with `chat:unread` on every device, which updates the counts. */
export function markChatRead(request: ChatReadRequest): AppThunk {
  return (_dispatch, _getState, { socketClient }) => {
    void socketClient.emit('chat:read', request);
  };
}
