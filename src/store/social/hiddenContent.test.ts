import { buildUser } from '../../../test/builders';
import { readStoredPage } from '../../../test/readStoredPage';
import { buildListedUser, buildPost } from '../../../test/socialBuilders';
import { startTestStore } from '../../../test/startTestStore';
import { buildProblem, stubApi } from '../../../test/stubApi';
import { communitiesApi } from '../../services/api/communitiesApi';
import { feedApi } from '../../services/api/feedApi';
import { usersApi } from '../../services/api/usersApi';
import type { AppStore } from '../startStore';
import type { AppDispatch } from '../types';
import { setFollow } from './toggleThunks';

const { listFeedPages } = feedApi.endpoints;
const { endpoints } = usersApi;
const rosa = buildListedUser({ followStatus: 'accepted' });
const hiddenPost = buildPost('Hidden item', { author: rosa });

/** Returns the query's data in memory and its stored page, each as JSON. */
async function readCopies(store: AppStore, query: { queryCacheKey: string }) {
  const page = await readStoredPage(store, query);
  const data = store.getState().api.queries[query.queryCacheKey]?.data;
  return [data, page].map(copy => JSON.stringify(copy ?? null));
}

/** Every refetch fails, so only an eviction can change the cache. */
function failRefetches() {
  stubApi({ 'GET /.*': buildProblem(503, 'unavailable'), '(PUT|DELETE) /.*': null });
}

test.each<[string, (dispatch: AppDispatch) => unknown]>([
  ['a block', dispatch => dispatch(endpoints.blockUser.initiate({ id: rosa.id }))],
  ['an unfollow', dispatch => dispatch(setFollow(rosa, false))],
  ['a 404 for the entry', dispatch => dispatch(endpoints.getEntry.initiate({ id: hiddenPost.id }))],
  ['a 403 for a like', dispatch => dispatch(endpoints.likeEntry.initiate({ id: hiddenPost.id }))],
  ['a 403 for the profile', dispatch => dispatch(endpoints.getProfile.initiate({ id: rosa.id }))],
])('%s evicts the post from the feed, in memory and on disk', async (_name, hidePost) => {
  stubApi({ 'GET /feed': { results: [hiddenPost, buildPost('Visible item')] } });
  const { store } = await startTestStore();
  const query = store.dispatch(listFeedPages.initiate());
  await query;
  expect((await readCopies(store, query))[1]).toContain('Hidden item');
  failRefetches();
  stubApi({
    'GET /entries/:id': buildProblem(404, 'not_found'),
    'GET /users/:id': buildProblem(403, 'forbidden'),
    'PUT /entries/:id/like': buildProblem(403, 'forbidden'),
  });

  await hidePost(store.dispatch);

  const copies = (await readCopies(store, query)).join();
  expect(copies).not.toContain('Hidden item');
  expect(copies).toContain('Visible item');
});

test("an unfollow keeps only a public account's public entries on its profile", async () => {
  const followersPost = buildPost('For followers', { author: rosa, visibility: 'followers' });
  const publicPost = buildPost('For everyone', { author: rosa });
  stubApi({ 'GET /users/:id/entries': { results: [followersPost, publicPost] } });
  const { store } = await startTestStore();
  const query = store.dispatch(endpoints.listUserEntryPages.initiate(rosa.id));
  await query;
  failRefetches();

  await store.dispatch(setFollow(rosa, false));

  const copies = (await readCopies(store, query)).join();
  expect(copies).not.toContain('For followers');
  expect(copies).toContain('For everyone');
});

test('a removed follower leaves the follower list', async () => {
  stubApi({ 'GET /users/:id/followers': { results: [rosa, buildListedUser({ handle: 'sam' })] } });
  const { store } = await startTestStore();
  const query = store.dispatch(endpoints.listFollowerPages.initiate(buildUser().id));
  await query;
  failRefetches();

  await store.dispatch(endpoints.removeFollower.initiate({ userId: rosa.id }));

  const copies = (await readCopies(store, query)).join();
  expect(copies).not.toContain(rosa.id);
  expect(copies).toContain('sam');
});

test("a member whose profile is hidden stays in the Leader's member list", async () => {
  const member = { userId: rosa.id, user: rosa, role: 'member', status: 'active' };
  stubApi({ 'GET /communities/:id/members': { results: [member] } });
  const { store } = await startTestStore();
  const query = store.dispatch(communitiesApi.endpoints.listMemberPages.initiate({ id: 'choir' }));
  await query;
  stubApi({ 'GET /users/:id': buildProblem(403, 'forbidden') });

  await store.dispatch(endpoints.getProfile.initiate({ id: rosa.id }));

  const [cachedCopy] = await readCopies(store, query);
  expect(cachedCopy).toContain(rosa.id);
});

test('a server error evicts nothing', async () => {
  stubApi({ 'GET /feed': { results: [hiddenPost] } });
  const { store } = await startTestStore();
  const query = store.dispatch(listFeedPages.initiate());
  await query;
  failRefetches();

  await store.dispatch(endpoints.getEntry.initiate({ id: hiddenPost.id }));

  const expectedCopy = expect.stringContaining(hiddenPost.id);
  expect(await readCopies(store, query)).toEqual([expectedCopy, expectedCopy]);
});

test('a block clears the image cache', async () => {
  const { store, services } = await startTestStore();
  stubApi({ 'PUT /users/:id/block': null });

  await store.dispatch(endpoints.blockUser.initiate({ id: rosa.id }));

  expect(services.imageCache.clear).toHaveBeenCalled();
});
