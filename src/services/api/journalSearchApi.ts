import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type EntryPage, type ListMyEntriesApiArg } from './generated';

type SearchFilter = Pick<ListMyEntriesApiArg, 'query' | 'emotion'>;

const journalSearchApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    searchJournal: build.infiniteQuery<EntryPage, SearchFilter, string>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/entries',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['journal'],
    }),
  }),
});

export const { useSearchJournalInfiniteQuery } = journalSearchApi;
