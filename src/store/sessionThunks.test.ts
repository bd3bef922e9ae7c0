import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';

import { buildUser } from '../../test/builders';
import { startTestStore, TEST_TOKENS } from '../../test/startTestStore';
import { buildProblem, listRequests, setServerReachable, stubApi } from '../../test/stubApi';
import { buildVersion } from '../../test/stubJournal';
import { generatedApi, type User } from '../services/api/generated';
import { eraseAccount } from './deletionThunks';
import { selectDrafts } from './journal/draftsSlice';
import { saveDraft } from './journal/entryThunks';
import { endSession, signIn, signOut } from './sessionThunks';
import { themePreferenceChanged } from './settingsSlice';
import type { AppStore } from './startStore';

const { createProfile, getMe, listFeedEntries } = generatedApi.endpoints;

function signInAs(store: AppStore, user: User) {
  stubApi({ 'GET /me': user });
  return store.dispatch(signIn(TEST_TOKENS));
}

async function startWithUnsentPhotoDraft() {
  const { store, services } = await startTestStore();
  services.network.setOnline(false);
  const photo = services.files.addPhoto();
  await store.dispatch(saveDraft('2026-01-15', buildVersion({ media: [photo] })));
  return { store, services, photo };
}

test('a new account is signed in once its profile is created', async () => {
  const user = buildUser();
  stubApi({ 'GET /me': buildProblem(403, 'profile_required'), 'POST /me/profile': user });
  const { store } = await startTestStore({ user: null });
  await store.dispatch(signIn(TEST_TOKENS));
  expect(store.getState().session.status).toBe('needs-profile');

  await store.dispatch(
    createProfile.initiate({ createProfileRequest: { ...user, termsAccepted: true } }),
  );

  await waitFor(() => expect(store.getState().session).toEqual({ status: 'signed-in', user }));
});

test('a restart is signed in without a request', async () => {
  const { services } = await startWithUnsentPhotoDraft();
  const requestCount = listRequests('GET /me').length;

  const { store } = await startTestStore({ services });

  expect(store.getState().session).toEqual({ status: 'signed-in', user: buildUser() });
  expect(listRequests('GET /me')).toHaveLength(requestCount);
});

test('a refused refresh token signs the user out', async () => {
  const { store } = await startTestStore();
  const refusal = buildProblem(401, 'unauthenticated');
  stubApi({ 'GET /me': refusal, 'POST /auth/refresh': refusal });

  await store.dispatch(getMe.initiate());

  expect(store.getState().session.status).toBe('signed-out');
});

describe('after a forced sign-out', () => {
  test('the same account gets its drafts back', async () => {
    const { store } = await startWithUnsentPhotoDraft();
    await store.dispatch(endSession());

    await signInAs(store, buildUser());

    expect(selectDrafts(store.getState())).toHaveLength(1);
  });

  test('another account does not get the drafts', async () => {
    const { store } = await startWithUnsentPhotoDraft();
    await store.dispatch(endSession());

    await signInAs(store, buildUser({ id: randomUUID() }));

    expect(selectDrafts(store.getState())).toEqual([]);
  });

  test("another account's sign-out keeps the drafts' files", async () => {
    const { store, services, photo } = await startWithUnsentPhotoDraft();
    await store.dispatch(endSession());
    await signInAs(store, buildUser({ id: randomUUID() }));

    await store.dispatch(signOut());

    expect([...services.files.fileNames]).toEqual([photo.fileName]);
  });
});

describe('a voluntary sign-out', () => {
  test('erases the account from the device', async () => {
    stubApi({ 'GET /feed': { results: [] } });
    const { store, services } = await startWithUnsentPhotoDraft();
    await store.dispatch(listFeedEntries.initiate({}));
    const dismissAll = jest.spyOn(services.notifications, 'dismissAll');

    await store.dispatch(signOut());

    expect(await services.keystore.getSecret('tokens')).toBeNull();
    expect([...services.storage.items.keys()]).toEqual(['v1/device']);
    expect(store.getState().api.queries).toEqual({});
    expect(services.files.fileNames.size).toBe(0);
    expect(services.imageCache.clear).toHaveBeenCalled();
    expect(dismissAll).toHaveBeenCalled();
  });

  test('revokes the sign-in on the server', async () => {
    const { store } = await startTestStore();

    await store.dispatch(signOut());

    expect(listRequests('POST /auth/sign-out')).toMatchObject([{ accessToken: 'access-1' }]);
  });

  test('works while the server is unreachable', async () => {
    const { store } = await startTestStore();
    setServerReachable(false);

    await store.dispatch(signOut());

    expect(store.getState().session.status).toBe('signed-out');
  });

  test('erases the drafts although the disk is full', async () => {
    const { store, services } = await startWithUnsentPhotoDraft();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await store.dispatch(signOut());

    expect([...services.storage.items.keys()]).toEqual(['v1/device']);
  });

  test('keeps the device settings', async () => {
    const { store } = await startTestStore();
    store.dispatch(themePreferenceChanged('dark'));

    await store.dispatch(signOut());

    expect(store.getState().settings.themePreference).toBe('dark');
  });
});

describe('after an account deletion that got no response', () => {
  async function startWithUnansweredDeletion() {
    const device = await startWithUnsentPhotoDraft();
    stubApi({ 'DELETE /me': () => Promise.reject(new Error('the connection was cut')) });
    await device.store.dispatch(eraseAccount());
    return startTestStore({ services: device.services });
  }

  test('the forced sign-out erases the drafts and their files', async () => {
    const { store, services } = await startWithUnansweredDeletion();

    await store.dispatch(endSession());

    expect([...services.storage.items.keys()]).toEqual(['v1/device']);
    expect(services.files.fileNames.size).toBe(0);
  });

  test('an account that still exists keeps its drafts through a forced sign-out', async () => {
    const { store } = await startWithUnansweredDeletion();
    await store.dispatch(getMe.initiate());

    await store.dispatch(endSession());
    await signInAs(store, buildUser());

    expect(selectDrafts(store.getState())).toHaveLength(1);
  });
});
