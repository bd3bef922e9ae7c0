import { createSlice } from '@reduxjs/toolkit';

import { isMissingContentError } from '../../services/api/apiError';
import { chatApi } from '../../services/api/chatApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Conversation } from '../../services/api/generated';
import { serverEvents } from '../realtime/socketSlice';

const MAX_CONVERSATION_COUNT = 20;

const { getChat, listConversationPages, openConversation } = chatApi.endpoints;

function omitChats(conversations: Conversation[], chatIds: string[]): Conversation[] {
  const remaining = conversations.filter(({ chatId }) => !chatIds.includes(chatId));
  // An equal copy would be written to disk again.
  return remaining.length === conversations.length ? conversations : remaining;
}

/**
 * The opened conversations that hold no message yet, newest first. The server does not list them,
 * so only this slice leads back to their unsent text.
 */
export const emptyConversationsSlice = createSlice({
  name: 'emptyConversations',
  initialState: [] as Conversation[],
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(serverEvents['chat:content-hidden'], (state, { payload }) =>
        omitChats(state, [payload.chatId]),
      )
      .addMatcher(openConversation.matchFulfilled, (state, { payload }) =>
        payload.lastMessage
          ? state
          : [payload, ...omitChats(state, [payload.chatId])].slice(0, MAX_CONVERSATION_COUNT),
      )
      .addMatcher(listConversationPages.matchFulfilled, (state, { payload }) =>
        omitChats(
          state,
          flattenPages(payload).map(({ chatId }) => chatId),
        ),
      )
      .addMatcher(getChat.matchRejected, (state, { meta, payload }) =>
        isMissingContentError(payload) ? omitChats(state, [meta.arg.originalArgs.id]) : state,
      ),
  selectors: { selectEmptyConversations: state => state },
});

export const { selectEmptyConversations } = emptyConversationsSlice.selectors;
