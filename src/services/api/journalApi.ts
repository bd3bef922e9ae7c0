import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type Entry, type EntryPage, type ListMyEntriesApiArg } from './generated';

/** Enough for a month of the calendar to open offline. */
const RECENT_ENTRY_COUNT = 31;

type SearchFilter = Pick<ListMyEntriesApiArg, 'query' | 'emotion'>;

export const journalApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    searchJournal: build.infiniteQuery<EntryPage, SearchFilter, string>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/entries',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['journal'],
    }),
    // It takes no argument, so that its offline copy stays usable after midnight.
    listRecentEntries: build.query<EntryPage, void>({
      query: () => ({ url: '/me/entries', params: { limit: RECENT_ENTRY_COUNT } }),
      providesTags: ['journal'],
    }),
  }),
});

export const { useListRecentEntriesQuery, useSearchJournalInfiniteQuery } = journalApi;

export function findEntryByDate(page: EntryPage | undefined, date: string): Entry | undefined {
  return page?.results.find(entry => entry.date === date);
}
