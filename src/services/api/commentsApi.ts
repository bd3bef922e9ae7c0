import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type CommentPage } from './generated';

export interface CommentThread {
  entryId: string;
  /** Part of the cache key, so that the stored page is evicted with that user's content. */
  entryAuthorId: string;
}

export const commentsApi = generatedApi
  .enhanceEndpoints({
    // The cached comments are changed in place. The entry is refetched for its count.
    endpoints: {
      createComment: { invalidatesTags: ['entries'] },
      deleteComment: { invalidatesTags: ['badges', 'entries', 'notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listCommentPages: build.infiniteQuery<CommentPage, CommentThread, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: { entryId }, pageParam: cursor }) => ({
          url: `/entries/${entryId}/comments`,
          params: { cursor },
        }),
        providesTags: ['comments'],
      }),
    }),
  });

export const {
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useListCommentPagesInfiniteQuery,
} = commentsApi;
