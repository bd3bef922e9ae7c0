import { waitFor } from '@testing-library/react-native';

import { buildEntry, buildUser, buildUserSummary } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { readStoredPage } from '../../../test/readStoredPage';
import { startTestStore } from '../../../test/startTestStore';
import { buildProblem, setServerReachable, stubApi } from '../../../test/stubApi';
import { buildVersion } from '../../../test/stubJournal';
import { cursorPagingOptions } from '../../services/api/cursorPaging';
import { generatedApi, type EntryPage } from '../../services/api/generated';
import { saveDraft } from '../journal/entryThunks';
import { EncryptedStorage } from './encryptedStorage';
import { MAX_PAGES_PER_ENDPOINT, PageCache } from './pageCache';

const { blockUser, getEntry, listMyEntries, listTestPages } = generatedApi.injectEndpoints({
  endpoints: build => ({
    listTestPages: build.infiniteQuery<EntryPage, void, string>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: '/feed', params: { cursor: pageParam } }),
    }),
  }),
}).endpoints;

async function startWithCachedEntry() {
  const entry = buildEntry({ author: buildUserSummary() });
  stubApi({ 'GET /entries/:id': entry });
  const runningStore = await startTestStore();
  const query = runningStore.store.dispatch(getEntry.initiate({ id: entry.id }));
  await query;
  expect(await readStoredPage(runningStore.store, query)).toEqual(entry);
  return { ...runningStore, entry, query };
}

test('the first page of a list returns after an offline restart', async () => {
  const firstPage = { results: [buildEntry()], nextCursor: 'second' };
  stubApi({ 'GET /feed': ({ query }) => (query.cursor ? { results: [buildEntry()] } : firstPage) });
  const { store, services, stop } = await startTestStore();
  await store.dispatch(listTestPages.initiate());
  const query = store.dispatch(listTestPages.initiate(undefined, { direction: 'forward' }));
  await query;
  await readStoredPage(store, query);
  stop();
  setServerReachable(false);

  const restarted = await startTestStore({ services });
  await restarted.store.dispatch(listTestPages.initiate());

  await waitFor(() =>
    expect(listTestPages.select()(restarted.store.getState()).data?.pages).toEqual([firstPage]),
  );
});

test('the stored copy shows while the request is still pending', async () => {
  const { services, stop, entry } = await startWithCachedEntry();
  stop();
  stubApi({ 'GET /entries/:id': () => new Promise(() => {}) });

  const { store } = await startTestStore({ services });
  store.dispatch(getEntry.initiate({ id: entry.id }));

  await waitFor(() =>
    expect(getEntry.select({ id: entry.id })(store.getState()).data).toEqual(entry),
  );
});

test.each([
  [403, 'forbidden'],
  [404, 'not_found'],
] as const)('a %d drops the copy from memory and from disk', async (status, code) => {
  const { store, entry, query } = await startWithCachedEntry();
  stubApi({ 'GET /entries/:id': buildProblem(status, code) });

  await query.refetch();

  const { data, error } = getEntry.select({ id: entry.id })(store.getState());
  expect({ data, error }).toMatchObject({ data: undefined, error: { code } });
  expect(await readStoredPage(store, query)).toBeUndefined();
});

test('blocking a user drops the stored pages that show them', async () => {
  const { store, entry, query } = await startWithCachedEntry();
  stubApi({ 'PUT /users/:id/block': null, 'GET /entries/:id': buildProblem(503, 'unavailable') });

  await store.dispatch(blockUser.initiate({ id: entry.authorId }));

  expect(await readStoredPage(store, query)).toBeUndefined();
});

test("an endpoint's oldest page is evicted at the limit", async () => {
  const { store, query } = await startWithCachedEntry();

  for (let index = 0; index < MAX_PAGES_PER_ENDPOINT; index++) {
    await store.dispatch(getEntry.initiate({ id: `entry-${index}` }));
  }

  expect(await readStoredPage(store, query)).toBeUndefined();
});

test('searches are not stored', async () => {
  stubApi({ 'GET /me/entries': { results: [buildEntry()] } });
  const { store } = await startTestStore();

  const query = store.dispatch(listMyEntries.initiate({ query: 'clinic' }));
  await query;

  expect(await readStoredPage(store, query)).toBeUndefined();
});

test('a corrupt page cache loses no draft', async () => {
  const { store, services, stop, entry } = await startWithCachedEntry();
  services.network.setOnline(false);
  await store.dispatch(saveDraft('2026-01-15', buildVersion()));
  stop();
  services.storage.items.set(`v1/pages/${buildUser().id}/getEntry`, 'corrupt');

  const restarted = await startTestStore({ services });
  await restarted.store.dispatch(getEntry.initiate({ id: entry.id }));

  expect(services.crashReporter.reportError).toHaveBeenCalled();
  expect(restarted.store.getState().drafts).toEqual(store.getState().drafts);
});

describe('a full endpoint', () => {
  function buildPageId(index: number) {
    return { userId: 'maya', endpointName: 'getEntry', queryCacheKey: `getEntry(${index})` };
  }

  /** Each page's data is its index. */
  async function reopenFullCache() {
    const storage = await EncryptedStorage.open(createFakeServices());
    const previousCache = new PageCache(storage);
    for (let index = 0; index < MAX_PAGES_PER_ENDPOINT; index++) {
      await previousCache.writePage(buildPageId(index), index);
    }
    const writeValue = jest.spyOn(storage, 'writeValue');
    const listWrittenData = () => writeValue.mock.calls.flatMap(([, value]) => value.data ?? []);
    return { cache: new PageCache(storage), writeValue, listWrittenData };
  }

  test('encrypts only the newest of a burst of changes to one page', async () => {
    const { cache, listWrittenData } = await reopenFullCache();

    await Promise.all(['a', 'b', 'c'].map(data => cache.writePage(buildPageId(0), data)));

    expect(listWrittenData()).toEqual(['c']);
  });

  test('does not encrypt a restored page again', async () => {
    const { cache, listWrittenData } = await reopenFullCache();

    await cache.writePage(buildPageId(0), await cache.readPage(buildPageId(0)));

    expect(listWrittenData()).toEqual([]);
  });

  test('never returns the evicted page for one whose write was interrupted', async () => {
    const { cache, writeValue } = await reopenFullCache();
    const newPageId = buildPageId(MAX_PAGES_PER_ENDPOINT);
    writeValue.mockResolvedValueOnce().mockRejectedValueOnce(new Error('disk full'));

    await expect(cache.writePage(newPageId, 'new')).rejects.toThrow('disk full');

    expect(await cache.readPage(newPageId)).toBeUndefined();
  });
});
