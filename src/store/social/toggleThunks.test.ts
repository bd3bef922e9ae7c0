import { waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/createDeferred';
import { buildPost, buildProfile } from '../../../test/socialBuilders';
import { startTestStore } from '../../../test/startTestStore';
import { listRequests, stubApi } from '../../../test/stubApi';
import { usersApi } from '../../services/api/usersApi';
import { setFollow, setLike } from './toggleThunks';

const { getEntry, getProfile, listUserEntryPages, searchUsers } = usersApi.endpoints;
const LIKED = { isLiked: true, likeCount: 1 };

async function startHeldLike() {
  const response = createDeferred<object>();
  stubApi({
    'PUT /entries/:id/like': () => response.promise,
    'DELETE /entries/:id/like': { isLiked: false, likeCount: 0 },
  });
  const { store } = await startTestStore();
  const toggle = store.dispatch(setLike('entry-1', true));
  await waitFor(() => expect(listRequests('PUT /entries/:id/like')).toHaveLength(1));
  function finishLike() {
    response.resolve(LIKED);
    return toggle;
  }
  return { store, finishLike };
}

test('an unlike waits for the like that is in flight', async () => {
  const { store, finishLike } = await startHeldLike();

  await store.dispatch(setLike('entry-1', false));
  expect(listRequests('DELETE /entries/:id/like')).toHaveLength(0);
  await finishLike();

  expect(listRequests('DELETE /entries/:id/like')).toHaveLength(1);
});

test('presses that cancel out send no further request', async () => {
  const { store, finishLike } = await startHeldLike();

  await store.dispatch(setLike('entry-1', false));
  await store.dispatch(setLike('entry-1', true));
  await finishLike();

  expect(listRequests('(PUT|DELETE) /entries/:id/like')).toHaveLength(1);
});

test('a like reaches every query that holds the entry', async () => {
  const post = buildPost('Soup');
  const { id, authorId } = post;
  stubApi({
    'GET /entries/:id': post,
    'GET /users/:id/entries': { results: [post] },
    'PUT /entries/:id/like': LIKED,
  });
  const { store } = await startTestStore();
  await store.dispatch(getEntry.initiate({ id }));
  await store.dispatch(listUserEntryPages.initiate(authorId));

  await store.dispatch(setLike(id, true));

  const state = store.getState();
  expect(getEntry.select({ id })(state).data).toMatchObject(LIKED);
  expect(listUserEntryPages.select(authorId)(state).data?.pages).toMatchObject([
    { results: [LIKED] },
  ]);
});

test('a response that predates a like does not undo it', async () => {
  const post = buildPost('Soup');
  const staleResponse = createDeferred<object>();
  stubApi({ 'GET /entries/:id': () => staleResponse.promise, 'PUT /entries/:id/like': LIKED });
  const { store } = await startTestStore();
  store.dispatch(getEntry.initiate({ id: post.id }));
  await store.dispatch(setLike(post.id, true));

  staleResponse.resolve(post);

  const selectEntry = getEntry.select({ id: post.id });
  await waitFor(() => expect(selectEntry(store.getState()).data).toMatchObject(LIKED));
});

test('a follow reaches the profile and the lists that hold the user', async () => {
  const user = buildProfile({ isPrivate: true });
  stubApi({ 'GET /users/:id': user, 'GET /users': { results: [user] } });
  const { store } = await startTestStore();
  await store.dispatch(getProfile.initiate({ id: user.id }));
  await store.dispatch(searchUsers.initiate({ query: 'rosa' }));
  stubApi({
    'GET /users.*': () => createDeferred().promise,
    'PUT /users/:id/follow': { status: 'pending' },
  });

  await store.dispatch(setFollow(user, true));

  const state = store.getState();
  expect(getProfile.select({ id: user.id })(state).data?.followStatus).toBe('pending');
  expect(searchUsers.select({ query: 'rosa' })(state).data?.results[0].followStatus).toBe(
    'pending',
  );
});
