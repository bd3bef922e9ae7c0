import { createNextState } from '@reduxjs/toolkit';

import { baseApi } from '../../services/api/baseApi';
import type { CursorPage } from '../../services/api/cursorPaging';
import type {
  Conversation,
  Entry,
  ListedUser,
  Member,
  Message,
  Notification,
} from '../../services/api/generated';
import type { AppThunk, RootState } from '../types';

/** A query's result, or one row of it. Ids are UUIDs, so an id matches one kind of record. */
export type CachedRecord = Partial<
  Entry &
    ListedUser &
    Pick<Conversation, 'peer'> &
    Pick<Member, 'userId'> &
    Pick<Message, 'senderId'> &
    Pick<Notification, 'actorId'>
>;

/** One record, one page, or the pages of an infinite query. */
type QueryData = CachedRecord | CursorPage<CachedRecord> | { pages: CursorPage<CachedRecord>[] };

interface CachedQuery {
  endpointName: string;
  originalArgs: unknown;
  data: QueryData;
}

function listCachedQueries(state: RootState): CachedQuery[] {
  return Object.values(state.api.queries).filter(query => query?.data) as CachedQuery[];
}

function listPages(data: QueryData): CursorPage<CachedRecord>[] {
  if ('pages' in data) {
    return data.pages;
  }
  return 'results' in data ? [data] : [];
}

function findRecord(data: QueryData, id: string): CachedRecord | undefined {
  const records = 'id' in data ? [data] : listPages(data).flatMap(page => page.results);
  return records.find(record => record.id === id);
}

/** Returns the entry from whichever query holds it. */
export function selectCachedEntry(state: RootState, entryId: string): Entry | undefined {
  const records = listCachedQueries(state).map(({ data }) => findRecord(data, entryId));
  return records.find(Boolean) as Entry | undefined;
}

/** Replaces each query's data with the result of `transform`. Undefined clears and refetches it. */
function transformQueries(transform: (query: CachedQuery) => QueryData | undefined): AppThunk {
  return (dispatch, getState) => {
    function applyTransform(): void {
      for (const query of listCachedQueries(getState())) {
        // The endpoint is known only at run time, so these cannot have the endpoint's types.
        const endpointName = query.endpointName as never;
        const arg = query.originalArgs as never;
        const value = transform(query);
        if (value !== query.data) {
          const entry = { endpointName, arg, value } as never;
          dispatch(baseApi.util.upsertQueryEntries([entry], { keepRequestState: true }));
        }
        if (value === undefined) {
          dispatch(baseApi.util.prefetch(endpointName, arg, { force: true }));
        }
      }
    }

    const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
    applyTransform();
    // A request that started before the change can still deliver the old data.
    Promise.all(runningQueries).then(applyTransform);
  };
}

/** Changes a record in every query that holds it. Other records keep their identity. */
export function updateCachedRecord(id: string, fields: CachedRecord): AppThunk {
  return transformQueries(({ data }) =>
    createNextState(data, draft => {
      const record = findRecord(draft, id);
      if (record) {
        Object.assign(record, fields);
      }
    }),
  );
}

/** Removes the matching records from memory, and the pages that contain `id` from the disk. */
export function evictRecords(
  id: string,
  isEvicted: (record: CachedRecord, endpointName: string) => boolean,
): AppThunk {
  return (dispatch, _getState, { pageCache, services }) => {
    dispatch(
      transformQueries(({ data, endpointName }) => {
        if ('id' in data) {
          return isEvicted(data, endpointName) ? undefined : data;
        }
        return createNextState(data, draft => {
          for (const page of listPages(draft)) {
            const keptRecords = page.results.filter(record => !isEvicted(record, endpointName));
            if (keptRecords.length < page.results.length) {
              page.results = keptRecords;
            }
          }
        });
      }),
    );
    pageCache.removePagesContaining(id).catch(error => services.crashReporter.reportError(error));
  };
}

/** Evicts an entry or a comment. */
export function evictRecord(id: string): AppThunk {
  return evictRecords(id, record => record.id === id);
}

/** The image cache cannot remove single pictures, so it is cleared when some become hidden. */
export function evictImages(): AppThunk {
  return (_dispatch, _getState, { services }) => {
    services.imageCache.clear().catch(services.crashReporter.reportError);
  };
}
