import { act, screen } from '@testing-library/react-native';

import { buildMedia, buildUser } from '../../../test/builders';
import { buildConversation, buildMessage, CHAT_ID } from '../../../test/chatBuilders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { stubApi } from '../../../test/stubApi';
import { generatedApi, type Conversation } from '../../services/api/generated';
import { composerTextChanged } from '../../store/chat/composerTextsSlice';
import { messageQueued } from '../../store/chat/messageQueueSlice';
import { serverEvents } from '../../store/realtime/socketSlice';
import { MessagesScreen } from './MessagesScreen';

function stubConversation(fields: Partial<Conversation>) {
  stubApi({ 'GET /conversations': { results: [buildConversation(fields)] } });
}

test.each([
  ['You: See you Sunday', { text: 'See you\nSunday', sender: buildUser() }],
  ['Sent a photo', { text: undefined, media: buildMedia() }],
  ['Sent you thanks: The soup', { text: 'The soup', isThanks: true }],
])('a conversation previews its last message as "%s"', async (expectedPreview, fields) => {
  stubConversation({ lastMessage: buildMessage(fields) });

  await renderScreen('Messages', MessagesScreen);

  expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
});

test('reading on another device clears the unread count', async () => {
  stubConversation({ unreadCount: 100 });
  const { store } = await renderScreen('Messages', MessagesScreen);
  await screen.findByRole('button', { name: 'Rosa Diaz, 99+ unread' });

  stubConversation({ unreadCount: 0 });
  await act(async () =>
    store.dispatch(serverEvents['chat:unread']({ chatId: CHAT_ID, unreadCount: 0 })),
  );

  expect(await screen.findByLabelText('Rosa Diaz')).toBeOnTheScreen();
});

test('a refused message can be reached although its chat is not listed', async () => {
  const { store, onNavigate } = await renderScreen('Messages', MessagesScreen);
  const { chatId, clientId, createdAt } = buildMessage();
  const failure = { code: 'forbidden', status: 403 } as const;
  await act(async () => store.dispatch(messageQueued({ chatId, clientId, createdAt, failure })));

  await pressButton('View');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { chatId });
});

describe('a conversation without messages', () => {
  async function renderAfterOpening() {
    const conversation = {
      ...buildConversation(),
      lastMessage: undefined,
      lastMessageAt: undefined,
    };
    stubApi({ 'GET /conversations': { results: [] }, 'POST /conversations': conversation });
    const view = await renderScreen('Messages', MessagesScreen);
    const request = { openConversationRequest: { userId: conversation.peer.id } };
    await act(() => view.store.dispatch(generatedApi.endpoints.openConversation.initiate(request)));
    return view;
  }

  async function renderWithDraft() {
    const view = await renderAfterOpening();
    await act(async () =>
      view.store.dispatch(composerTextChanged({ threadId: CHAT_ID, text: 'Hello' })),
    );
    await screen.findByText('Draft: Hello');
    return view;
  }

  test('is not listed while nothing is typed', async () => {
    await renderAfterOpening();

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('is listed with its draft after a restart', async () => {
    const { services, killApp } = await renderWithDraft();
    await killApp();

    await renderScreen('Messages', MessagesScreen, { services });

    expect(await screen.findByText('Draft: Hello')).toBeOnTheScreen();
  });

  test('is listed once when the server starts to list it', async () => {
    const { store } = await renderWithDraft();
    stubConversation({ unreadCount: 1 });

    await act(async () =>
      store.dispatch(serverEvents['chat:unread']({ chatId: CHAT_ID, unreadCount: 1 })),
    );

    await screen.findByRole('button', { name: 'Rosa Diaz, 1 unread' });
    expect(screen.getAllByText('Draft: Hello')).toHaveLength(1);
  });

  test('leaves the list after a block', async () => {
    const { store } = await renderWithDraft();

    await act(async () => store.dispatch(serverEvents['chat:content-hidden']({ chatId: CHAT_ID })));

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});
