import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { buildCommunity, buildUser } from '../../../test/builders';
import { buildChat, CHAT_ID, PEER } from '../../../test/chatBuilders';
import { connectSocket } from '../../../test/connectSocket';
import { createDeferred } from '../../../test/createDeferred';
import { emitAppState } from '../../../test/emitAppState';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { FakeSocketServer } from '../../../test/FakeSocketServer';
import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import {
  buildProblem,
  listRequests,
  setServerReachable,
  stubApi,
  stubApiDefaults,
} from '../../../test/stubApi';
import { stubUploads } from '../../../test/stubUploads';
import { waitUntil } from '../../../test/waitUntil';
import { communitiesApi } from '../../services/api/communitiesApi';
import type { Message, Role } from '../../services/api/generated';
import { appLockToggled } from '../../store/appLockSlice';
import { queueMessage } from '../../store/chat/chatThunks';
import { ChatScreen } from './ChatScreen';

const PARAMS = { chatId: CHAT_ID };

async function renderChat(messages: Partial<Message>[] = []) {
  const server = await FakeSocketServer.start();
  messages.forEach(message => server.storeMessage(message));
  stubApiDefaults({ 'GET /chats/:id': buildChat(), 'DELETE /messages/:id': null });
  const services = createFakeServices({ socketUrl: server.url });
  const view = await renderScreen('Chat', ChatScreen, { params: PARAMS, services });
  await connectSocket(view.store);
  await waitUntil(() => expect(server.joinRequests).toHaveLength(1));
  return { ...view, server };
}

function stubGroup(role: Role) {
  const community = buildCommunity({ membership: { role, status: 'active' } });
  stubApi({
    'GET /chats/:id': buildChat({ peer: undefined, communityId: community.id }),
    'GET /communities/:id': community,
  });
}

function expectText(text: string | RegExp) {
  return waitUntil(() => expect(screen.getByText(text, { hidden: true })).toBeOnTheScreen());
}

async function sendText(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

async function pickPhoto({ services }: Awaited<ReturnType<typeof renderChat>>) {
  const media = [services.files.addPhoto()];
  services.mediaPicker.pickMedia.mockResolvedValue({ status: 'picked', media, rejections: [] });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await expectText('Send to Rosa Diaz?');
}

/** Delivers a message, then waits for a round trip that any `chat:read` would have preceded. */
async function deliverMessage({ server, store }: Awaited<ReturnType<typeof renderChat>>) {
  server.emit('chat:message', server.storeMessage({ text: 'Are you there?' }));
  await expectText('Are you there?');
  await act(async () => store.dispatch(queueMessage('another-chat', { text: 'Hello' })));
  await waitUntil(() => expect(store.getState().messageQueue).toEqual([]));
}

test('a message shows Sending until it is acknowledged, then Sent', async () => {
  const { server } = await renderChat();
  const acknowledgement = createDeferred();
  server.answerSend = request => acknowledgement.promise.then(() => server.storeRequest(request));

  await sendText('See you Sunday');
  await expectText('Sending…');
  acknowledgement.resolve();

  await expectText('Sent');
});

test('Retry sends a refused message again', async () => {
  const { server } = await renderChat();
  const error = buildProblem(403, 'cannot_message').problem;
  jest.spyOn(server, 'answerSend').mockReturnValueOnce({ error });
  await sendText('See you Sunday');
  await expectText("Not sent. You can't message this person right now.");

  await pressButton('Retry');

  await expectText('Sent');
});

test('Discard beside a refused message removes it after a confirmation', async () => {
  const { server } = await renderChat();
  server.answerSend = () => ({
    error: buildProblem(400, 'invalid_input', { field: 'text' }).problem,
  });
  await sendText('\u200b');
  await expectText("Not sent. It has characters that we can't send.");

  await pressButton('Discard message');
  await fireEventAsync.press(screen.getByLabelText('Discard'));

  await expectText('Say hello');
});

test('unsent composer text returns after a restart', async () => {
  const { services, killApp } = await renderChat();
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Thank you for');
  await killApp();

  await renderScreen('Chat', ChatScreen, { params: PARAMS, services });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thank you for');
});

test('a message that arrives in the open chat is marked read', async () => {
  const view = await renderChat();

  await deliverMessage(view);

  expect(view.server.readRequests).toEqual([{ chatId: CHAT_ID, sequenceNumber: 1 }]);
});

test('messages that arrived in the background are shown below a divider', async () => {
  const { server } = await renderChat([{ text: 'Good morning' }]);
  await waitUntil(() => expect(server.readRequests).toHaveLength(1));
  await act(async () => emitAppState('background'));
  server.emit('chat:message', server.storeMessage());
  server.answerJoin = () => buildChat({ unreadCount: 1, lastReadSequenceNumber: 1 });

  await act(async () => emitAppState('active'));

  await expectText('New messages');
});

test('a message that arrives in the open chat gets no divider', async () => {
  const view = await renderChat([{ text: 'Good morning' }]);

  await deliverMessage(view);

  expect(screen.queryByText('New messages')).toBeNull();
});

test('nothing is marked read until the join after a reconnect is answered', async () => {
  const view = await renderChat();
  const { server } = view;
  server.answerJoin = () => new Promise(() => {});
  server.closeSockets();
  await waitUntil(() => expect(server.joinRequests).toHaveLength(2));

  await deliverMessage(view);

  expect(server.readRequests).toEqual([]);
});

test('a group chat that was never opened has its name offline', async () => {
  const community = buildCommunity({ chatGroupId: CHAT_ID });
  stubApi({ 'GET /communities': { results: [community] } });
  const params = { chatId: 'another-chat' };
  const { store, navigationRef } = await renderScreen('Chat', ChatScreen, { params });
  await act(async () => store.dispatch(communitiesApi.endpoints.listMyCommunityPages.initiate()));
  setServerReachable(false);

  await act(async () => navigationRef.navigate('Chat', PARAMS));

  await expectText(community.name);
});

test('a picked photo is sent only after a confirmation', async () => {
  const view = await renderChat();
  stubUploads(view.services.files);
  await pickPhoto(view);
  expect(view.store.getState().messageQueue).toEqual([]);

  await pressButton('Send photo');

  await waitUntil(() => expect(view.server.messages).toMatchObject([{ media: {} }]));
});

test('a double tap on Send photo queues one message', async () => {
  const view = await renderChat();
  await pickPhoto(view);
  const sendButton = screen.getByRole('button', { name: 'Send photo' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(view.store.getState().messageQueue).toHaveLength(1);
});

test('a cancelled photo is deleted from the device', async () => {
  const view = await renderChat();
  await pickPhoto(view);

  await pressButton('Cancel');

  expect(await view.services.files.listFileNames()).toEqual([]);
});

test('nothing is marked read in the background', async () => {
  const view = await renderChat();
  await act(async () => emitAppState('background'));

  await deliverMessage(view);

  expect(view.server.readRequests).toEqual([]);
});

test('nothing is marked read under another screen', async () => {
  const view = await renderChat();
  await act(async () => view.navigationRef.navigate(PREVIOUS_ROUTE_NAME as never));

  await deliverMessage(view);

  expect(view.server.readRequests).toEqual([]);
});

test('nothing is marked read behind the app lock', async () => {
  const view = await renderChat();
  await act(async () => view.store.dispatch(appLockToggled(true)));

  await deliverMessage(view);

  expect(view.server.readRequests).toEqual([]);
});

test('a failed reconnect shows the banner', async () => {
  const { server } = await renderChat();

  server.isAvailable = false;
  server.closeSockets();

  await expectText('Reconnecting…');
});

test('after a block, the chat hides its history and keeps the unsent text', async () => {
  const { server } = await renderChat([{ text: 'Good morning' }]);
  await expectText('Good morning');
  const refusal = buildProblem(403, 'forbidden');
  stubApi({ 'GET /chats/:id': refusal, 'GET /chats/:id/messages': refusal });
  server.answerSend = () => ({ error: refusal.problem });

  await sendText('See you Sunday');

  await expectText("This isn't available");
  expect(screen.queryByText('Good morning')).toBeNull();
  expect(screen.getByText('See you Sunday')).toBeOnTheScreen();
});

test('a removal keeps the text in the composer', async () => {
  const { server } = await renderChat();
  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Thank you for');
  stubApi({ 'GET /chats/:id': buildProblem(403, 'forbidden') });

  server.closeSockets();

  await expectText("This isn't available");
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thank you for');
});

test('Copy puts the text on the clipboard', async () => {
  const { services } = await renderChat([{ text: 'Good morning' }]);

  await pressButton('Rosa Diaz: Good morning');
  await pressButton('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Good morning');
});

test("deleting one's own message removes it", async () => {
  await renderChat([{ text: 'Wrong chat', sender: buildUser() }]);

  await pressButton('You: Wrong chat');
  await pressButton('Delete message');
  await pressButton('Delete');

  await expectText('Say hello');
});

test('Report opens the report for that message', async () => {
  const { server, onNavigate } = await renderChat([{ text: 'Buy now' }]);

  await pressButton('Rosa Diaz: Buy now');
  await pressButton('Report');

  const target = { targetType: 'message', targetId: server.messages[0].id, user: PEER };
  expect(onNavigate).toHaveBeenCalledWith('Report', target);
});

test.each([
  ['leader', true],
  ['coleader', true],
  ['member', false],
] as const)("a %s is offered the removal of another's message: %s", async (role, isOffered) => {
  stubGroup(role);
  await renderChat([{ text: 'Buy now' }]);
  await expectText('Morning Walkers');

  await pressButton('Rosa Diaz: Buy now');

  await expectText('Copy');
  expect(screen.queryByText('Remove message') !== null).toBe(isOffered);
});

test('Mute changes the setting on the server', async () => {
  stubApi({ 'PATCH /chats/:id': buildChat({ isMuted: true }) });
  await renderChat();

  await pressButton('Chat options');
  await pressButton('Mute notifications');

  expect(listRequests('PATCH /chats/:id')).toMatchObject([{ body: { isMuted: true } }]);
});
