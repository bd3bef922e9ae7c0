import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { flattenPages } from '../../services/api/cursorPaging';
import { feedApi } from '../../services/api/feedApi';
import type { Entry, EntryPage } from '../../services/api/generated';
import type { AppThunk } from '../types';

const { listFeedEntries, listFeedPages } = feedApi.endpoints;
const selectFeedQuery = listFeedPages.select(undefined);
const REFETCH_OPTIONS = { forceRefetch: true, subscribe: false };

function getSharedTime(entry: Entry): number {
  return Date.parse(entry.sharedAt ?? entry.createdAt);
}

/** Whether `entry` sorts within the feed's first `pages`, so that they hold it if it is visible. */
function isInRange(entry: Entry, pages: EntryPage[]): boolean {
  const lastEntry = flattenPages({ pages }).at(-1);
  const isComplete = pages.at(-1)?.nextCursor === undefined;
  return isComplete || !lastEntry || getSharedTime(entry) > getSharedTime(lastEntry);
}

/** Updates the loaded entries from `newestPage` and drops those that have left it. Adds none. */
function mergeNewestPage(pages: EntryPage[], newestPage: EntryPage): EntryPage[] {
  function getCurrentVersion(entry: Entry): Entry | [] {
    const newestEntry = newestPage.results.find(({ id }) => id === entry.id);
    return newestEntry ?? (isInRange(entry, [newestPage]) ? [] : entry);
  }
  return pages.map(page => ({ ...page, results: page.results.flatMap(getCurrentVersion) }));
}

/**
 * Brings the loaded feed up to date without inserting above the reader, and resolves to the id of
 * the newest entry that it lacks. An empty feed has no reader to disturb, so it is refetched.
 */
export function checkFeed(): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const { data: initialFeed, isLoading } = selectFeedQuery(getState());
    if (isLoading) {
      return undefined;
    }
    if (flattenPages(initialFeed).length === 0) {
      await dispatch(listFeedPages.initiate(undefined, REFETCH_OPTIONS));
      return undefined;
    }

    const newestQuery = await dispatch(listFeedEntries.initiate({}, REFETCH_OPTIONS));
    const feed = selectFeedQuery(getState()).data;
    if (!newestQuery.isSuccess || !feed) {
      return undefined;
    }
    const pages = mergeNewestPage(feed.pages, newestQuery.data);
    const value = copyWithStructuralSharing(feed, { ...feed, pages });
    dispatch(
      feedApi.util.upsertQueryEntries([{ endpointName: 'listFeedPages', arg: undefined, value }], {
        keepRequestState: true,
      }),
    );

    const loadedIds = new Set(flattenPages(feed).map(({ id }) => id));
    return newestQuery.data.results.find(
      entry => !loadedIds.has(entry.id) && isInRange(entry, feed.pages),
    )?.id;
  };
}
