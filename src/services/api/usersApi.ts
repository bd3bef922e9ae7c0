import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type EntryPage, type UserPage } from './generated';

export const usersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      approveFollowRequest: { invalidatesTags: ['badges', 'follows', 'notifications', 'users'] },
      declineFollowRequest: { invalidatesTags: ['badges', 'follows', 'notifications'] },
      removeFollower: { invalidatesTags: ['follows', 'users'] },
      unblockUser: { invalidatesTags: ['badges', 'blocks', 'conversations', 'users'] },
      // The row stays in an open Following list, so that the user can follow again.
      unfollowUser: { invalidatesTags: [] },
      followUser: { invalidatesTags: [] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      searchUserPages: build.infiniteQuery<UserPage, { query: string }, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg, pageParam: cursor }) => ({
          url: '/users',
          params: { ...queryArg, cursor },
        }),
        providesTags: ['users'],
      }),
      listUserEntryPages: build.infiniteQuery<EntryPage, string, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: userId, pageParam: cursor }) => ({
          url: `/users/${userId}/entries`,
          params: { cursor },
        }),
        providesTags: ['users'],
      }),
      listFollowerPages: build.infiniteQuery<UserPage, string, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: userId, pageParam: cursor }) => ({
          url: `/users/${userId}/followers`,
          params: { cursor },
        }),
        providesTags: ['follows'],
      }),
      listFolloweePages: build.infiniteQuery<UserPage, string, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: userId, pageParam: cursor }) => ({
          url: `/users/${userId}/following`,
          params: { cursor },
        }),
        providesTags: ['follows'],
      }),
      listFollowRequestPages: build.infiniteQuery<UserPage, void, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ pageParam: cursor }) => ({ url: '/follow-requests', params: { cursor } }),
        providesTags: ['follows'],
      }),
      listBlockedUserPages: build.infiniteQuery<UserPage, void, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ pageParam: cursor }) => ({ url: '/me/blocks', params: { cursor } }),
        providesTags: ['blocks'],
      }),
      listLikerPages: build.infiniteQuery<UserPage, string, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: entryId, pageParam: cursor }) => ({
          url: `/entries/${entryId}/likes`,
          params: { cursor },
        }),
        providesTags: ['likes'],
      }),
    }),
  });

export const {
  useApproveFollowRequestMutation,
  useDeclineFollowRequestMutation,
  useListBlockedUserPagesInfiniteQuery,
  useListFolloweePagesInfiniteQuery,
  useListFollowerPagesInfiniteQuery,
  useListFollowRequestPagesInfiniteQuery,
  useListLikerPagesInfiniteQuery,
  useListUserEntryPagesInfiniteQuery,
  useRemoveFollowerMutation,
  useSearchUserPagesInfiniteQuery,
  useUnblockUserMutation,
} = usersApi;
