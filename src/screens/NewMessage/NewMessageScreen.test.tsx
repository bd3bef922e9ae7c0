import { act } from '@testing-library/react-native';

import { buildConversation, CHAT_ID, PEER } from '../../../test/chatBuilders';
import { createDeferred } from '../../../test/createDeferred';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, stubApi } from '../../../test/stubApi';
import type { Conversation } from '../../services/api/generated';
import { NewMessageScreen } from './NewMessageScreen';

test('picking a followee opens the conversation', async () => {
  stubApi({
    'GET /users/:id/following': { results: [PEER] },
    'POST /conversations': buildConversation(),
  });
  const { onNavigate } = await renderScreen('NewMessage', NewMessageScreen);

  await pressButton('Rosa Diaz, @rosa');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { chatId: CHAT_ID });
});

test('someone who cannot be messaged leads to their profile', async () => {
  stubApi({
    'GET /users/:id/following': { results: [PEER] },
    'POST /conversations': buildProblem(403, 'cannot_message'),
  });
  const { onNavigate } = await renderScreen('NewMessage', NewMessageScreen);

  await pressButton('Rosa Diaz, @rosa');
  await pressButton('See profile');

  expect(onNavigate.mock.calls).toEqual([['UserProfile', { userId: PEER.id }]]);
});

test('a response that arrives after closing replaces no other screen', async () => {
  const response = createDeferred<Conversation>();
  stubApi({
    'GET /users/:id/following': { results: [PEER] },
    'POST /conversations': () => response.promise,
  });
  const { onNavigate } = await renderScreen('NewMessage', NewMessageScreen);
  await pressButton('Rosa Diaz, @rosa');
  await pressButton('Close');

  await act(async () => response.resolve(buildConversation()));

  expect(onNavigate).not.toHaveBeenCalled();
});
