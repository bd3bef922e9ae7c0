import { createSelector } from '@reduxjs/toolkit';

import type { Entry } from '../../services/api/generated';
import { findEntryByDate, journalApi } from '../../services/api/journalApi';
import type { LocalDate } from '../../utils/dates';
import { evictRecord } from '../social/cachedRecords';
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

/**
 * Loads the lists that `cacheOwnEntry` changes, from the server or else from disk. No screen has
 * loaded them during a background sync, whose one entry would replace their offline copies.
 */
export function loadJournal(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { listEntryDates, listRecentEntries } = journalApi.endpoints;
    if (!selectEntryDatesQuery(getState()).data || !selectRecentEntriesQuery(getState()).data) {
      await Promise.all([
        dispatch(listEntryDates.initiate(undefined, { subscribe: false })),
        dispatch(listRecentEntries.initiate(undefined, { subscribe: false })),
      ]);
    }
  };
}

function selectCachedOwnEntry(state: RootState, date: LocalDate): Entry | undefined {
  return (
    findEntryByDate(selectRecentEntriesQuery(state).data, date) ??
    journalApi.endpoints.getMyEntry.select({ date })(state).data
  );
}

/** Writes the server's entry for `date`, or its absence, to the cache and refetches other views. */
export function cacheOwnEntry(date: LocalDate, entry: Entry | undefined): AppThunk {
  return (dispatch, getState) => {
    const deletedEntry = entry ? undefined : selectCachedOwnEntry(getState(), date);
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
    if (deletedEntry) {
      dispatch(evictRecord(deletedEntry.id));
    }
    dispatch(
      journalApi.util.invalidateTags(['journal', 'stats', 'entries', 'users', 'communityFeed']),
    );
  };
}
