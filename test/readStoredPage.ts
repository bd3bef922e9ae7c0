import type { AppStore } from '../src/store/startStore';
import { buildUser } from './builders';

/** Returns a query's offline copy, once every pending write has finished. */
export function readStoredPage(store: AppStore, { queryCacheKey }: { queryCacheKey: string }) {
  const [endpointName] = queryCacheKey.split('(');
  return store.dispatch((_dispatch, _getState, { pageCache }) =>
    pageCache.readPage({ userId: buildUser().id, endpointName, queryCacheKey }),
  );
}
