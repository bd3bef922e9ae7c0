import { isMissingContentError } from '../../services/api/apiError';
import { baseApi } from '../../services/api/baseApi';
import { keepNewestMessages, type ChatHistory } from '../../services/realtime/chatHistory';
import { selectCurrentUser } from '../sessionSlice';
import type { AppThunk, RootState, StartAppListening } from '../types';
import type { PageId } from './pageCache';

type QueryState = NonNullable<RootState['api']['queries'][string]>;

/** Their results are wrong as soon as they are old. The session slice stores the user. */
const UNCACHED_ENDPOINT_NAMES = [
  'getHandleAvailability',
  'getMe',
  'getSuggestionQuota',
  'listPushMessages',
];

function isCacheable({ endpointName = '', originalArgs }: QueryState): boolean {
  const isSearch = Boolean((originalArgs as { query?: string } | undefined)?.query);
  return !isSearch && !UNCACHED_ENDPOINT_NAMES.includes(endpointName);
}

/** Reduces a chat's history, or the result of an infinite query, to its first page. */
function keepFirstPage({ endpointName, data }: QueryState): unknown {
  if (endpointName === 'getChatHistory' && data !== undefined) {
    return keepNewestMessages(data as ChatHistory);
  }
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Replaces a query's data, and leaves its running request or its error in place. */
function setQueryData({ endpointName, originalArgs }: QueryState, value: unknown): AppThunk {
  return dispatch => {
    // The endpoint is known only at run time, so the entry cannot have the endpoint's types.
    const entry = { endpointName, arg: originalArgs, value } as never;
    dispatch(baseApi.util.upsertQueryEntries([entry], { keepRequestState: true }));
  };
}

function restorePage(pageId: PageId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pageCache }) => {
    const data = await pageCache.readPage(pageId);
    const query = getState().api.queries[pageId.queryCacheKey];
    const isSameUser = selectCurrentUser(getState())?.id === pageId.userId;
    const needsData = query && query.data === undefined && !isMissingContentError(query.error);
    if (data !== undefined && isSameUser && needsData) {
      dispatch(setQueryData(query, data));
    }
  };
}

function handleQueryChange(
  pageId: PageId,
  query: QueryState,
  previousQuery: QueryState | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pageCache }) => {
    if (query.error !== previousQuery?.error && isMissingContentError(query.error)) {
      dispatch(setQueryData(query, undefined));
      await pageCache.writePage(pageId, undefined);
    } else if (isCacheable(query) && query.data !== previousQuery?.data) {
      await pageCache.writePage(pageId, keepFirstPage(query));
    } else if (isCacheable(query) && previousQuery === undefined) {
      await dispatch(restorePage(pageId));
    }
  };
}

/** Mirrors query results to the page cache, and shows the stored copy while a new query loads. */
export function addPageCacheListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: async (_action, { dispatch, getOriginalState, getState }) => {
      const userId = selectCurrentUser(getState())?.id;
      const previousQueries = getOriginalState().api.queries;
      const updates = Object.entries(getState().api.queries).map(([queryCacheKey, query]) => {
        const previousQuery = previousQueries[queryCacheKey];
        if (userId === undefined || query?.endpointName === undefined || query === previousQuery) {
          return undefined;
        }
        const pageId = { userId, endpointName: query.endpointName, queryCacheKey };
        return dispatch(handleQueryChange(pageId, query, previousQuery));
      });
      await Promise.all(updates);
    },
  });
}
