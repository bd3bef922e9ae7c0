import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type CommunityPage } from './generated';

const communitySearchApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    searchCommunityPages: build.infiniteQuery<CommunityPage, { query: string }, string>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/communities',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['communities'],
    }),
  }),
});

export const { useSearchCommunityPagesInfiniteQuery } = communitySearchApi;
