import { CHAT_ID } from '../../../test/chatBuilders';
import { startConnectedStore } from '../../../test/connectSocket';
import { createDeferred } from '../../../test/createDeferred';
import type { FakeSocketServer } from '../../../test/FakeSocketServer';
import { startTestStore } from '../../../test/startTestStore';
import { listRequests, setServerReachable, stubApi } from '../../../test/stubApi';
import { waitUntil } from '../../../test/waitUntil';
import { generatedApi, type MessagePage } from '../../services/api/generated';
import { MESSAGES_PER_PAGE } from '../../services/realtime/chatHistory';
import { serverEvents } from '../realtime/socketSlice';
import type { AppStore } from '../startStore';
import { getChatHistory, selectChatHistory } from './chatHistoryApi';

function storeMessages(server: FakeSocketServer, messageCount: number) {
  return Array.from({ length: messageCount }, () => server.storeMessage());
}

async function openChat(messageCount: number) {
  const device = await startConnectedStore();
  storeMessages(device.server, messageCount);
  await device.store.dispatch(getChatHistory.initiate(CHAT_ID));
  return device;
}

function listSequenceNumbers(store: AppStore) {
  return selectChatHistory(store.getState(), CHAT_ID)?.results.map(
    message => message.sequenceNumber,
  );
}

test('events that arrive out of order or twice give each message once, in order', async () => {
  const { store, server } = await openChat(1);
  const [second, third] = storeMessages(server, 2);

  [third, third, second].forEach(message => server.emit('chat:message', message));

  await waitUntil(() => expect(listSequenceNumbers(store)).toEqual([3, 2, 1]));
});

test('a deletion that arrives before its message still removes it', async () => {
  const { store, server } = await openChat(1);
  const [second, third] = storeMessages(server, 2);

  server.emit('chat:message-deleted', { chatId: CHAT_ID, messageId: second.id });
  [second, third].forEach(message => server.emit('chat:message', message));

  await waitUntil(() => expect(listSequenceNumbers(store)).toEqual([3, 1]));
});

test('messages that the server has hidden leave an open history', async () => {
  const { store, server } = await openChat(2);
  stubApi({ 'GET /chats/:id/messages': () => ({ results: [] }) });

  server.emit('chat:content-hidden', { chatId: CHAT_ID });

  await waitUntil(() => expect(listSequenceNumbers(store)).toEqual([]));
});

test('a message that arrives during a fetch is added to its result', async () => {
  const { store, server } = await startConnectedStore();
  const [first, second] = storeMessages(server, 2);
  const page = createDeferred<MessagePage>();
  stubApi({ 'GET /chats/:id/messages': () => page.promise });
  const request = store.dispatch(getChatHistory.initiate(CHAT_ID));
  await waitUntil(() => expect(listRequests('GET /chats/:id/messages')).toHaveLength(1));

  store.dispatch(serverEvents['chat:message'](second));
  page.resolve({ results: [first] });
  await request;

  expect(listSequenceNumbers(store)).toEqual([2, 1]);
});

test('a reconnect fetches several pages of missed messages', async () => {
  const { store, server } = await openChat(3);
  storeMessages(server, 3 * MESSAGES_PER_PAGE);

  server.closeSockets();

  await waitUntil(() => expect(listSequenceNumbers(store)).toHaveLength(server.messages.length));
});

test('a reconnect drops what was deleted or hidden', async () => {
  const { store, server } = await openChat(3);
  server.messages.splice(1, 1);

  server.closeSockets();

  await waitUntil(() => expect(listSequenceNumbers(store)).toEqual([3, 1]));
});

test('a refetch loads nothing older than the loaded messages', async () => {
  const { store } = await openChat(3 * MESSAGES_PER_PAGE);

  await store.dispatch(getChatHistory.initiate(CHAT_ID, { forceRefetch: true }));

  expect(listSequenceNumbers(store)).toHaveLength(MESSAGES_PER_PAGE);
});

test('the offline copy is the newest page, live messages included', async () => {
  const { store, server, services, stop } = await openChat(MESSAGES_PER_PAGE);
  server.emit('chat:message', server.storeMessage());
  await waitUntil(() => expect(listSequenceNumbers(store)).toHaveLength(MESSAGES_PER_PAGE + 1));
  const expectedNumbers = listSequenceNumbers(store)?.slice(0, MESSAGES_PER_PAGE);
  stop();
  setServerReachable(false);

  const restarted = await startTestStore({ services });
  await restarted.store.dispatch(getChatHistory.initiate(CHAT_ID));

  await waitUntil(() => expect(listSequenceNumbers(restarted.store)).toEqual(expectedNumbers));
});

test('a burst of group messages refetches the badges at its start and once more', async () => {
  stubApi({ 'GET /me/badges': { unreadCommunityMessageCount: 0 } });
  const { store, server } = await startConnectedStore();
  await store.dispatch(generatedApi.endpoints.getBadges.initiate());

  storeMessages(server, 20).forEach(message => server.emit('chat:message', message));

  await waitUntil(() => expect(listRequests('GET /me/badges')).toHaveLength(3));
});
