import { act, screen } from '@testing-library/react-native';

import { buildMedia, buildUser } from '../../../test/builders';
import { buildConversation, buildMessage, CHAT_ID } from '../../../test/chatBuilders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { stubApi } from '../../../test/stubApi';
import type { Conversation } from '../../services/api/generated';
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
