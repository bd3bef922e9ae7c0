import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type EntryPage, type UserPage } from './generated';

/** The data that shows a user's name, picture or content, or counts them. The feed checks itself. */
const USER_CONTENT_TAGS = [
  'badges',
  'comments',
  'communities',
  'communityFeed',
  'conversations',
  'entries',
  'follows',
  'journal',
  'likes',
  'members',
  'notifications',
  'users',
] as const;

export const usersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      approveFollowRequest: { invalidatesTags: ['badges', 'follows', 'notifications', 'users'] },
      declineFollowRequest: { invalidatesTags: ['badges', 'follows', 'notifications'] },
      removeFollower: { invalidatesTags: ['follows', 'users'] },
      blockUser: { invalidatesTags: ['blocks', ...USER_CONTENT_TAGS] },
      unblockUser: { invalidatesTags: ['blocks', ...USER_CONTENT_TAGS] },
      updateMe: { invalidatesTags: ['account', ...USER_CONTENT_TAGS] },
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
  useBlockUserMutation,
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
  useUpdateMeMutation,
} = usersApi;
