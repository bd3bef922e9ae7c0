import { waitFor } from '@testing-library/react-native';

import { buildCommunity, buildEntry, buildUserSummary } from '../../../test/builders';
import { buildMessage } from '../../../test/chatBuilders';
import { startTestStore } from '../../../test/startTestStore';
import { buildProblem, stubApi, type StubRoutes } from '../../../test/stubApi';
import { commentsApi } from '../../services/api/commentsApi';
import { communitiesApi } from '../../services/api/communitiesApi';
import { journalApi } from '../../services/api/journalApi';
import { getChatHistory } from '../chat/chatHistoryApi';
import { EncryptedStorage } from '../persistence/encryptedStorage';
import { serverEvents, socketConnected } from '../realtime/socketSlice';
import type { AppThunk } from '../types';

type Device = Awaited<ReturnType<typeof startTestStore>>;

const { endpoints } = communitiesApi;
const { listRecentEntries } = journalApi.endpoints;
const community = buildCommunity();
const { id, chatGroupId } = community;
const ownPost = buildEntry({ visibility: 'community', communityId: id });
const MEMBER_TEXTS = ['A post by a member', 'A comment by a member', 'A message by a member'];

const flushSlices: AppThunk<Promise<unknown>> = (_dispatch, _getState, { persistor }) =>
  persistor.flush();

/** Afterwards, the cached endpoints fail, so that no refetch can replace their data. */
async function startWithCachedContent() {
  const [postText, commentText, messageText] = MEMBER_TEXTS;
  const post = buildEntry({ author: buildUserSummary(), communityId: id, items: [postText] });
  const routes = {
    'GET /communities': { results: [community] },
    'GET /communities/:id/feed': { results: [post, ownPost] },
    'GET /chats/:id/messages': {
      results: [buildMessage({ chatId: chatGroupId, text: messageText })],
    },
    'GET /entries/:id/comments': { results: [{ entryId: post.id, text: commentText }] },
    'GET /me/entries': { results: [ownPost] },
    'GET /me/entry-dates': { results: [ownPost.date] },
  };
  stubApi(routes);
  const device = await startTestStore();
  const { dispatch } = device.store;
  await dispatch(endpoints.listMyCommunityPages.initiate(undefined, { subscribe: false }));
  await dispatch(endpoints.listCommunityEntryPages.initiate(id));
  await dispatch(
    commentsApi.endpoints.listCommentPages.initiate(
      { entryId: post.id, entryAuthorId: post.authorId },
      { subscribe: false },
    ),
  );
  await dispatch(getChatHistory.initiate(chatGroupId));
  await dispatch(endpoints.listEntryDates.initiate());
  await dispatch(listRecentEntries.initiate());
  await waitFor(async () => expect(await findStoredTexts(device)).toEqual(MEMBER_TEXTS));
  Object.keys(routes).forEach(route => stubApi({ [route]: buildProblem(500, 'internal_error') }));
  stubApi({ 'DELETE /communities/:id': null, 'DELETE /communities/:id/membership': null });
  return device;
}

function findTexts(data: unknown) {
  return MEMBER_TEXTS.filter(text => JSON.stringify(data).includes(text));
}

async function findStoredTexts({ services }: Device) {
  const storage = await EncryptedStorage.open(services);
  const keys = await storage.listKeys('pages/');
  return findTexts(await Promise.all(keys.map(key => storage.readValue(key))));
}

function getRecentEntries({ store }: Device) {
  return listRecentEntries.select()(store.getState()).data?.results;
}

test.each(['leaveCommunity', 'deleteCommunity'] as const)(
  '%s evicts the posts, comments and chat from memory and disk',
  async endpointName => {
    const device = await startWithCachedContent();

    await device.store.dispatch(endpoints[endpointName].initiate({ id }));

    await waitFor(async () => expect(await findStoredTexts(device)).toEqual([]));
    expect(findTexts(device.store.getState())).toEqual([]);
  },
);

test.each<[string, StubRoutes]>([
  ['the list lacks the community', { 'GET /communities': { results: [] } }],
  ['the membership is gone', { 'GET /communities/:id': { ...community, membership: undefined } }],
  ['the community is gone', { 'GET /communities/:id': buildProblem(404, 'not_found') }],
])('after a restart, stored content is evicted when %s', async (_condition, routes) => {
  const { services, store, stop } = await startWithCachedContent();
  await store.dispatch(flushSlices);
  stop();
  stubApi(routes);
  const device = await startTestStore({ services });

  await device.store.dispatch(endpoints.listMyCommunityPages.initiate());
  await device.store.dispatch(endpoints.getCommunity.initiate({ id }));

  await waitFor(async () => expect(await findStoredTexts(device)).toEqual([]));
});

test.each([socketConnected(), serverEvents['chat:content-hidden']({ chatId: chatGroupId })])(
  'a removal is detected on $type, while no screen shows the list',
  async action => {
    const device = await startWithCachedContent();
    stubApi({ 'GET /communities': { results: [] } });

    device.store.dispatch(action);

    await waitFor(async () => expect(await findStoredTexts(device)).toEqual([]));
  },
);

test('a list with unloaded pages evicts nothing', async () => {
  const { store } = await startWithCachedContent();
  stubApi({ 'GET /communities': { results: [buildCommunity()], nextCursor: 'second' } });

  await store.dispatch(endpoints.listMyCommunityPages.initiate(undefined, { forceRefetch: true }));

  expect(findTexts(store.getState())).toEqual(MEMBER_TEXTS);
});

test("leaving keeps the user's own post in the journal", async () => {
  const device = await startWithCachedContent();

  await device.store.dispatch(endpoints.leaveCommunity.initiate({ id }));

  expect(getRecentEntries(device)).toEqual([ownPost]);
});

test("leaving loads the new revision of the user's own post", async () => {
  const device = await startWithCachedContent();
  const privateEntry = buildEntry({ id: ownPost.id, visibility: 'private', revision: 2 });
  stubApi({ 'GET /me/entries': { results: [privateEntry] } });

  await device.store.dispatch(endpoints.leaveCommunity.initiate({ id }));

  await waitFor(() => expect(getRecentEntries(device)).toEqual([privateEntry]));
});

test('an ended membership clears the image cache', async () => {
  const { store, services } = await startWithCachedContent();

  await store.dispatch(endpoints.leaveCommunity.initiate({ id }));

  expect(services.imageCache.clear).toHaveBeenCalled();
});
