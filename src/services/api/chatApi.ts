import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type ConversationPage } from './generated';

export const chatApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // The open history is patched instead of being refetched.
      deleteMessage: { invalidatesTags: ['conversations'] },
      updateChat: { invalidatesTags: ['badges', 'chats', 'conversations'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listConversationPages: build.infiniteQuery<ConversationPage, void, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ pageParam: cursor }) => ({ url: '/conversations', params: { cursor } }),
        providesTags: ['conversations'],
      }),
    }),
  });

export const {
  useDeleteMessageMutation,
  useListConversationPagesInfiniteQuery,
  useUpdateChatMutation,
} = chatApi;
