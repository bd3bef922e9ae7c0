import { useEffect } from 'react';

import { useGetEntryQuery, type Entry } from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryResult';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCachedEntry, updateCachedRecord } from '../../store/social/cachedRecords';

/** Returns a list's copy of the entry until its own request succeeds, so a post opens offline. */
export function useEntryQuery(entryId: string): QueryResult<Entry> {
  const dispatch = useAppDispatch();
  const query = useGetEntryQuery({ id: entryId });
  const entry = useAppSelector(state => query.currentData ?? selectCachedEntry(state, entryId));
  const isCurrent = !query.isFetching && !query.error;
  const commentCount = isCurrent ? query.currentData?.commentCount : undefined;

  useEffect(() => {
    if (commentCount !== undefined) {
      dispatch(updateCachedRecord(entryId, { commentCount }));
    }
  }, [commentCount, dispatch, entryId]);

  return { ...query, currentData: entry };
}
