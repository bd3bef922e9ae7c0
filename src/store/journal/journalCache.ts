import { createSelector } from '@reduxjs/toolkit';

import type { Entry } from '../../services/api/generated';
import { journalApi } from '../../services/api/journalApi';
import type { LocalDate } from '../../utils/dates';
import type { AppThunk, RootState } from '../types';
import { selectDrafts } from './draftsSlice';

const selectEntryDatesQuery = journalApi.endpoints.listEntryDates.select();
const selectRecentEntriesQuery = journalApi.endpoints.listRecentEntries.select();

/** Returns the dates that have an entry on the server or a saved draft. */
export const selectWrittenDates = createSelector(
  [(state: RootState) => selectEntryDatesQuery(state).data, selectDrafts],
  (entryDates, drafts): ReadonlySet<LocalDate> =>
    new Set([...(entryDates?.results ?? []), ...drafts.map(draft => draft.date)]),
);

/** Writes the server's entry for `date`, or its absence, to the cache and refetches other views. */
export function cacheOwnEntry(date: LocalDate, entry: Entry | undefined): AppThunk {
  return (dispatch, getState) => {
    const entryDates = selectEntryDatesQuery(getState()).data?.results ?? [];
    const recentEntries = selectRecentEntriesQuery(getState()).data?.results ?? [];
    const dates = entryDates.filter(entryDate => entryDate !== date);
    const entries = recentEntries.filter(recentEntry => recentEntry.date !== date);
    if (entry) {
      dates.push(date);
      entries.unshift(entry);
    }

    dispatch(
      journalApi.util.upsertQueryEntries(
        [
          { endpointName: 'listEntryDates', arg: undefined, value: { results: dates.sort() } },
          { endpointName: 'listRecentEntries', arg: undefined, value: { results: entries } },
          ...(entry ? [{ endpointName: 'getMyEntry' as const, arg: { date }, value: entry }] : []),
        ],
        { ignoreEarlierFetches: true },
      ),
    );
    dispatch(
      journalApi.util.invalidateTags(['journal', 'stats', 'entries', 'users', 'communityFeed']),
    );
  };
}
