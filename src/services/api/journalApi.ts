import { generatedApi, type Entry, type EntryPage } from './generated';

/** Enough for a month of the calendar to open offline. */
const RECENT_ENTRY_COUNT = 31;

export const journalApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // It takes no argument, so that its offline copy stays usable after midnight.
    listRecentEntries: build.query<EntryPage, void>({
      query: () => ({ url: '/me/entries', params: { limit: RECENT_ENTRY_COUNT } }),
      providesTags: ['journal'],
    }),
  }),
});

export const { useListRecentEntriesQuery } = journalApi;

export function findEntryByDate(page: EntryPage | undefined, date: string): Entry | undefined {
  return page?.results.find(entry => entry.date === date);
}
