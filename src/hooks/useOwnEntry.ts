import { useMemo } from 'react';

import { isMissingContentError } from '../services/api/apiError';
import { useGetMyEntryQuery, useListEntryDatesQuery, type Entry } from '../services/api/generated';
import { findEntryByDate, useListRecentEntriesQuery } from '../services/api/journalApi';
import type { QueryResult } from '../services/api/queryResult';
import { toEntryVersion, type Draft, type EntryVersion } from '../services/sync/draft';
import { useAppSelector } from '../store/hooks';
import { selectDraft } from '../store/journal/draftsSlice';
import type { LocalDate } from '../utils/dates';

export interface OwnEntry {
  date: LocalDate;
  entry?: Entry;
  draft?: Draft;
  /** The last save: the draft, or else the server's entry. Absent if the date has neither. */
  savedVersion?: EntryVersion;
}

/** Returns what the user has saved for `date`, on the server or on this device. */
export function useOwnEntry(date: LocalDate): QueryResult<OwnEntry> {
  const draft = useAppSelector(state => selectDraft(state, date));
  const datesQuery = useListEntryDatesQuery();
  const recentQuery = useListRecentEntriesQuery();
  const recentEntry = findEntryByDate(recentQuery.currentData, date);
  const isOlderEntry = !recentEntry && Boolean(datesQuery.currentData?.results.includes(date));
  const olderQuery = useGetMyEntryQuery({ date }, { skip: !isOlderEntry });
  const entry = recentEntry ?? olderQuery.currentData;

  const ownEntry = useMemo(
    () => ({ date, entry, draft, savedVersion: draft ?? (entry && toEntryVersion(entry)) }),
    [date, entry, draft],
  );

  // If the dates fail to load, the day counts as empty so that writing stays possible. A save onto
  // an entry that does exist then becomes a conflict.
  const isLoading = isOlderEntry
    ? !isMissingContentError(olderQuery.error)
    : !datesQuery.currentData && !datesQuery.error;

  return {
    currentData: ownEntry.savedVersion || !isLoading ? ownEntry : undefined,
    error: olderQuery.error,
    isFetching: olderQuery.isFetching,
    refetch: () =>
      Promise.all([datesQuery.refetch(), (isOlderEntry ? olderQuery : recentQuery).refetch()]),
  };
}
