import { waitFor } from '@testing-library/react-native';

import { buildPushMessage } from '../../../test/buildPushMessage';
import { startTestStore, type DeviceOptions } from '../../../test/startTestStore';
import { listRequests, stubApi } from '../../../test/stubApi';
import { generatedApi, type PushMessage } from '../../services/api/generated';
import { appLockToggled } from '../appLockSlice';
import { serverEvents, socketConnected } from '../realtime/socketSlice';
import { endSession, signOut } from '../sessionThunks';
import { MAX_HANDLED_PUSH_COUNT } from './pushSlice';
import { displayMissedPushes, receivePushes } from './pushThunks';

const TOKEN_ROUTE = 'PUT /me/push-token';
const MISSED_ROUTE = 'GET /me/push-messages';
const OPEN_CHAT_ID = 'open-chat';

async function startReceiving(options: DeviceOptions = {}) {
  const isChatOpen = (chatId: string) => chatId === OPEN_CHAT_ID;
  const { store, services, stop } = await startTestStore(options);
  services.notifications.permission = 'granted';
  store.dispatch(receivePushes(isChatOpen));
  return {
    store,
    services,
    emitPush: (message: PushMessage) => store.dispatch(serverEvents['push:message'](message)),
    fetchMissedPushes: () => store.dispatch(displayMissedPushes(isChatOpen)),
    killApp: () =>
      store.dispatch((_dispatch, _getState, { persistor }) => persistor.flush()).then(stop),
  };
}

test('an installation registers the same token after a restart', async () => {
  stubApi({ [TOKEN_ROUTE]: null });
  const { services, killApp } = await startReceiving();
  await waitFor(() => expect(listRequests(TOKEN_ROUTE)).toHaveLength(1));
  await killApp();

  await startReceiving({ services });

  await waitFor(() => expect(listRequests(TOKEN_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = listRequests(TOKEN_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a failed registration is repeated when the socket connects', async () => {
  const { store, services } = await startReceiving();
  await waitFor(() => expect(listRequests(TOKEN_ROUTE)).toHaveLength(1));
  stubApi({ [TOKEN_ROUTE]: null });

  store.dispatch(socketConnected());

  await waitFor(() => expect(services.pushGateway.token).toBe(store.getState().push.token));
});

test('a push is displayed with its target', async () => {
  const { services, emitPush } = await startReceiving();

  emitPush(buildPushMessage({ notificationId: 'push-1', targetId: 'entry-1' }));

  expect(services.notifications.displayed).toEqual([
    {
      id: 'push-1',
      channel: 'activity',
      title: 'Rosa Diaz',
      body: 'liked your entry',
      data: { notificationId: 'push-1', action: 'liked', targetId: 'entry-1' },
    },
  ]);
});

test('a push that the socket delivers twice is displayed once', async () => {
  const { services, emitPush } = await startReceiving();
  const message = buildPushMessage();

  emitPush(message);
  emitPush(message);

  expect(services.notifications.displayed).toHaveLength(1);
});

test('a push from the socket is not repeated by a fetch after a restart', async () => {
  const message = buildPushMessage();
  stubApi({ [MISSED_ROUTE]: { results: [message] } });
  const { services, emitPush, killApp } = await startReceiving();
  emitPush(message);
  await killApp();

  const { fetchMissedPushes } = await startReceiving({ services });
  await fetchMissedPushes();

  expect(services.notifications.displayed).toHaveLength(1);
});

test('an unread push is not repeated after newer ones have filled the history', async () => {
  const oldMessage = buildPushMessage({ createdAt: '2026-01-01T00:00:00Z' });
  stubApi({ [MISSED_ROUTE]: { results: [oldMessage] } });
  const { services, emitPush, fetchMissedPushes } = await startReceiving();
  emitPush(oldMessage);
  Array.from({ length: MAX_HANDLED_PUSH_COUNT }, () => buildPushMessage()).forEach(emitPush);

  await fetchMissedPushes();

  expect(services.notifications.displayed).toHaveLength(MAX_HANDLED_PUSH_COUNT + 1);
});

test('missed pushes are displayed oldest first', async () => {
  const results = ['newer', 'older'].map(notificationId => buildPushMessage({ notificationId }));
  stubApi({ [MISSED_ROUTE]: { results } });
  const { services, fetchMissedPushes } = await startReceiving();

  await fetchMissedPushes();

  expect(services.notifications.displayed.map(({ id }) => id)).toEqual(['older', 'newer']);
});

test('missed pushes that arrive after a sign-out are dropped', async () => {
  const { store, services, fetchMissedPushes } = await startReceiving();
  stubApi({
    [MISSED_ROUTE]: async () => {
      await store.dispatch(endSession());
      return { results: [buildPushMessage()] };
    },
  });

  await fetchMissedPushes();

  expect(services.notifications.displayed).toEqual([]);
});

test('only the chat on screen gets no notification', async () => {
  const { services, emitPush } = await startReceiving();

  emitPush(buildPushMessage({ action: 'messaged', targetId: OPEN_CHAT_ID }));
  emitPush(buildPushMessage({ action: 'messaged', targetId: 'other-chat' }));

  expect(services.notifications.displayed).toMatchObject([
    { channel: 'messages', data: { targetId: 'other-chat' } },
  ]);
});

test('a chat behind the lock gets its notification', async () => {
  const { store, services, emitPush } = await startReceiving();
  store.dispatch(appLockToggled(true));

  emitPush(buildPushMessage({ action: 'messaged', targetId: OPEN_CHAT_ID }));

  expect(services.notifications.displayed).toHaveLength(1);
});

test('signing out unregisters the gateway while the session is valid', async () => {
  stubApi({ [TOKEN_ROUTE]: null, 'DELETE /me/push-token': null });
  const { store, services } = await startReceiving();
  await waitFor(() => expect(services.pushGateway.token).not.toBeNull());

  await store.dispatch(signOut());

  expect(services.pushGateway.token).toBeNull();
  expect(listRequests('DELETE /me/push-token')).toMatchObject([{ accessToken: 'access-1' }]);
});

test('reading a chat dismisses its notification only', async () => {
  const { store, services, emitPush } = await startReceiving();
  emitPush(buildPushMessage({ action: 'messaged', targetId: 'read-chat' }));
  emitPush(buildPushMessage({ action: 'messaged', targetId: 'unread-chat' }));

  store.dispatch(serverEvents['chat:unread']({ chatId: 'read-chat', unreadCount: 0 }));
  store.dispatch(serverEvents['chat:unread']({ chatId: 'unread-chat', unreadCount: 2 }));

  expect(services.notifications.displayed).toMatchObject([{ data: { targetId: 'unread-chat' } }]);
});

test.each([
  { ids: ['first'], expectedIds: ['second'] },
  { ids: undefined, expectedIds: [] },
])('marking ids=$ids as read leaves $expectedIds displayed', async ({ ids, expectedIds }) => {
  stubApi({ 'POST /notifications/read': null });
  const { store, services, emitPush } = await startReceiving();
  ['first', 'second'].forEach(notificationId => emitPush(buildPushMessage({ notificationId })));

  await store.dispatch(
    generatedApi.endpoints.markNotificationsRead.initiate({
      markNotificationsReadRequest: { ids },
    }),
  );

  expect(services.notifications.displayed.map(({ id }) => id)).toEqual(expectedIds);
});
