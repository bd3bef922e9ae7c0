import { act } from '@testing-library/react-native';

import { startConnectedStore } from '../../../test/connectSocket';
import { renderApp } from '../../../test/renderApp';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { waitUntil } from '../../../test/waitUntil';
import { generatedApi } from '../../services/api/generated';
import { signOut } from '../sessionThunks';
import type { AppStore } from '../startStore';
import { selectSocketStatus, serverEvents, socketStatusChanged } from './socketSlice';
import { subscribeToAction } from './subscribeToAction';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function recordStatuses(store: AppStore) {
  const statuses: string[] = [];
  store.dispatch(subscribeToAction(socketStatusChanged, status => statuses.push(status)));
  return statuses;
}

test.each(Object.keys(serverEvents) as (keyof typeof serverEvents)[])(
  'the event %s is dispatched as its action',
  async name => {
    const { store, server } = await startConnectedStore();
    const listener = jest.fn();
    const payload = { chatId: 'chat-1', type: 'news' };
    store.dispatch(subscribeToAction<unknown>(serverEvents[name], listener));

    server.emit(name, payload as never);

    await waitUntil(() => expect(listener).toHaveBeenCalledWith(payload));
  },
);

test('an expired token is refreshed for the next handshake', async () => {
  stubApi({ 'POST /auth/refresh': NEW_TOKENS });
  const { server } = await startConnectedStore();

  server.expiredTokens.add('access-1');
  server.closeSockets();

  await waitUntil(() => expect(server.handshakeTokens.at(-1)).toBe('access-2'));
  expect(listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a token expiry does not count as an interruption', async () => {
  stubApi({ 'POST /auth/refresh': NEW_TOKENS });
  const { store, server } = await startConnectedStore();
  const statuses = recordStatuses(store);

  server.expiredTokens.add('access-1');
  server.closeSockets();

  await waitUntil(() => expect(statuses).toContain('connected'));
  expect(statuses).not.toContain('interrupted');
});

test('a refused handshake is retried until the server accepts it', async () => {
  const { store, server } = await startConnectedStore();
  server.isAvailable = false;
  server.closeSockets();
  await waitUntil(() => expect(selectSocketStatus(store.getState())).toBe('interrupted'));

  server.isAvailable = true;

  await waitUntil(() => expect(selectSocketStatus(store.getState())).toBe('connected'));
});

test('a connection that closes during the handshake counts as an interruption', async () => {
  const { store, server } = await startConnectedStore();

  server.closeDuringHandshakes();
  server.closeSockets();

  await waitUntil(() => expect(selectSocketStatus(store.getState())).toBe('interrupted'));
});

test('a revoked sign-in ends the session', async () => {
  stubApi({ 'POST /auth/refresh': buildProblem(401, 'unauthenticated') });
  const { store, server } = await startConnectedStore();

  server.expiredTokens.add('access-1');
  server.closeSockets();

  await waitUntil(() => expect(store.getState().session.status).toBe('signed-out'));
});

test('a reconnect refetches the queries in use', async () => {
  stubApi({ 'GET /me/badges': { unreadConversationMessageCount: 0 } });
  const { store, server } = await startConnectedStore();
  await store.dispatch(generatedApi.endpoints.getBadges.initiate());

  server.closeSockets();

  await waitUntil(() => expect(listRequests('GET /me/badges')).toHaveLength(2));
});

test('signing out closes the socket', async () => {
  const { store, server } = await startConnectedStore();

  await store.dispatch(signOut());

  await waitUntil(() => expect(server.socketCount).toBe(0));
});

test('the app opens its socket again when the network returns', async () => {
  const { services, socketServer } = await renderApp();
  await waitUntil(() => expect(socketServer.socketCount).toBe(1));
  await act(async () => services.network.setOnline(false));
  await waitUntil(() => expect(socketServer.socketCount).toBe(0));

  await act(async () => services.network.setOnline(true));

  await waitUntil(() => expect(socketServer.socketCount).toBe(1));
});
