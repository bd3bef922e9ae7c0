import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../../services/api/apiError';
import type { Message } from '../../services/api/generated';
import { isRefused, type OutgoingMessage } from '../../services/realtime/outgoingMessage';
import { appForegrounded } from '../connectivitySlice';
import { socketConnected } from '../realtime/socketSlice';

type MessageAction<Payload = unknown> = PayloadAction<{ clientId: string } & Payload>;

function removeMessage(queue: OutgoingMessage[], { payload }: MessageAction): OutgoingMessage[] {
  return queue.filter(message => message.clientId !== payload.clientId);
}

function findMessage(queue: OutgoingMessage[], clientId: string): OutgoingMessage | undefined {
  return queue.find(message => message.clientId === clientId);
}

function clearTransientFailures(queue: OutgoingMessage[]): void {
  queue.filter(message => !isRefused(message)).forEach(message => delete message.failure);
}

/** The unacknowledged messages of every chat, oldest first. */
export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState: [] as OutgoingMessage[],
  reducers: {
    messageQueued(queue, action: PayloadAction<OutgoingMessage>) {
      queue.push(action.payload);
    },
    messageAcknowledged: (queue, action: PayloadAction<Message>) => removeMessage(queue, action),
    messageDiscarded: removeMessage,
    sendFailed(queue, { payload }: MessageAction<{ error: ApiError }>) {
      const message = findMessage(queue, payload.clientId);
      if (message) {
        message.failure = payload.error;
      }
    },
    resendRequested(queue, { payload }: MessageAction) {
      delete findMessage(queue, payload.clientId)?.failure;
    },
    retryDelayElapsed: clearTransientFailures,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(appForegrounded, socketConnected), clearTransientFailures),
  selectors: {
    selectMessageQueue: queue => queue,
    selectQueuedMessage: findMessage,
    selectFirstRefusedMessage: queue => queue.find(isRefused),
  },
});

export const {
  messageQueued,
  messageAcknowledged,
  messageDiscarded,
  sendFailed,
  resendRequested,
  retryDelayElapsed,
} = messageQueueSlice.actions;
export const { selectMessageQueue, selectQueuedMessage, selectFirstRefusedMessage } =
  messageQueueSlice.selectors;
