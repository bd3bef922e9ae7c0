import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type EntryPage } from './generated';

export const feedApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listFeedPages: build.infiniteQuery<EntryPage, void, string>({
      // A refresh happens at the top of the list, so it needs the first page only.
      infiniteQueryOptions: { ...cursorPagingOptions, refetchCachedPages: false },
      query: ({ pageParam }) => ({ url: '/feed', params: { cursor: pageParam } }),
      providesTags: ['feed'],
    }),
  }),
});

export const { useListFeedPagesInfiniteQuery } = feedApi;
