import { cursorPagingOptions } from './cursorPaging';
import {
  generatedApi,
  type CommunityPage,
  type EntryPage,
  type ListMembersApiArg,
  type MemberPage,
} from './generated';

type MemberFilter = Pick<ListMembersApiArg, 'id' | 'status'>;

export const communitiesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // The entry can be the moderator's own.
      removeCommunityEntry: { invalidatesTags: ['communityFeed', 'entries', 'journal', 'users'] },
      removeMember: {
        invalidatesTags: ['badges', 'communities', 'communityFeed', 'members', 'notifications'],
      },
      // Opening a community approves its join requests.
      updateCommunity: { invalidatesTags: ['badges', 'communities', 'members', 'notifications'] },
      updateMember: { invalidatesTags: ['badges', 'communities', 'members', 'notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listMyCommunityPages: build.infiniteQuery<CommunityPage, void, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ pageParam: cursor }) => ({ url: '/communities', params: { cursor } }),
        providesTags: ['communities'],
      }),
      searchCommunityPages: build.infiniteQuery<CommunityPage, { query: string }, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg, pageParam: cursor }) => ({
          url: '/communities',
          params: { ...queryArg, cursor },
        }),
        providesTags: ['communities'],
      }),
      listCommunityEntryPages: build.infiniteQuery<EntryPage, string, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: communityId, pageParam: cursor }) => ({
          url: `/communities/${communityId}/feed`,
          params: { cursor },
        }),
        providesTags: ['communityFeed'],
      }),
      listMemberPages: build.infiniteQuery<MemberPage, MemberFilter, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: { id, status }, pageParam: cursor }) => ({
          url: `/communities/${id}/members`,
          params: { status, cursor },
        }),
        providesTags: ['members'],
      }),
    }),
  });

export const {
  useListCommunityEntryPagesInfiniteQuery,
  useListMemberPagesInfiniteQuery,
  useListMyCommunityPagesInfiniteQuery,
  useRemoveCommunityEntryMutation,
  useRemoveMemberMutation,
  useUpdateCommunityMutation,
  useUpdateMemberMutation,
  useSearchCommunityPagesInfiniteQuery,
} = communitiesApi;
