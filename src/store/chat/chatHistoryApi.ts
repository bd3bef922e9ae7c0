import { createAction } from '@reduxjs/toolkit';

import type { ApiResult } from '../../services/api/apiError';
import { chatApi } from '../../services/api/chatApi';
import type { MessagePage } from '../../services/api/generated';
import {
  applyChange,
  fetchHistory,
  fetchMessagePage,
  type ChatHistory,
  type HistoryChange,
} from '../../services/realtime/chatHistory';
import { subscribeToAction } from '../realtime/subscribeToAction';
import type { AppDispatch, AppThunk, RootState } from '../types';

const historyChanged = createAction<{ chatId: string; change: HistoryChange }>(
  'chatHistory/historyChanged',
);

const chatHistoryApi = chatApi.injectEndpoints({
  endpoints: build => ({
    getChatHistory: build.query<ChatHistory, string>({
      queryFn: (chatId, { dispatch }) => (dispatch as AppDispatch)(refreshHistory(chatId)),
      providesTags: ['messages'],
    }),
    loadOlderMessages: build.mutation<MessagePage, { chatId: string; before: number }>({
      queryFn: ({ chatId, before }, { dispatch }) =>
        (dispatch as AppDispatch)(extendHistory(chatId, before)),
    }),
  }),
});

export const { getChatHistory } = chatHistoryApi.endpoints;
export const { useGetChatHistoryQuery, useLoadOlderMessagesMutation } = chatHistoryApi;

export function selectChatHistory(state: RootState, chatId: string): ChatHistory | undefined {
  return getChatHistory.select(chatId)(state).data;
}

/** Applies `change` to the chat's loaded history, and to the result of a running fetch. */
export function changeHistory(chatId: string, change: HistoryChange): AppThunk {
  return (dispatch, getState) => {
    const history = selectChatHistory(getState(), chatId);
    if (history) {
      const changedHistory = applyChange(history, change);
      dispatch(chatHistoryApi.util.updateQueryData('getChatHistory', chatId, () => changedHistory));
    }
    dispatch(historyChanged({ chatId, change }));
  };
}

function refreshHistory(chatId: string): AppThunk<Promise<ApiResult<ChatHistory>>> {
  return async (dispatch, getState, { apiClient }) => {
    const changes: HistoryChange[] = [];
    const unsubscribe = dispatch(
      subscribeToAction(historyChanged, payload => {
        if (payload.chatId === chatId) {
          changes.push(payload.change);
        }
      }),
    );
    const result = await fetchHistory(apiClient, chatId, selectChatHistory(getState(), chatId));
    unsubscribe();
    return result.error ? result : { data: changes.reduce(applyChange, result.data) };
  };
}

function extendHistory(chatId: string, before: number): AppThunk<Promise<ApiResult<MessagePage>>> {
  return async (dispatch, _getState, { apiClient }) => {
    const result = await fetchMessagePage(apiClient, chatId, before);
    if (result.data) {
      dispatch(changeHistory(chatId, { kind: 'olderPage', before, page: result.data }));
    }
    return result;
  };
}
