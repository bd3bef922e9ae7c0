import type { Community } from '../../src/services/api/generated';
import { captureScreen, captureWithText } from '../support/captureScreen';
import {
  openConversation,
  openMessages,
  pickRecipient,
  sendDirectMessages,
  sendMessages,
  submitMessage,
} from '../support/chats';
import { saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import {
  createLongestHandle,
  LONGEST_DISPLAY_NAME,
  LONGEST_MESSAGE,
  MULTILINGUAL_ITEMS,
} from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser, getDemoUser } from '../support/users';

const THANKS_TEXT = 'Grace brought soup when I was too tired to cook';

async function createConversation() {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Grace Lee' })];
  const chatId = await sendDirectMessages(friend, user, ['Are we still on for tomorrow?']);
  return { user, friend, chatId };
}

test('Messages, from loading to content', async ({ openApp }) => {
  const page = await openApp(await getDemoUser());
  const restoreRoute = await failRoute(page, 'GET /conversations');
  const releaseRoute = await holdRoute(page, 'GET /conversations');
  await openMessages(page);
  await captureScreen(page, 'messages-loading');
  releaseRoute();
  await captureWithText(page, 'messages-error', "We couldn't load this");
  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWithText(page, 'messages', 'You: ');
  await page.getByRole('button', { name: 'New message' }).click();
  await captureWithText(page, 'new-message', 'Suggested');
});

test('a first conversation', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openMessages(page);
  await captureWithText(page, 'messages-empty', 'No messages yet');
  await page.getByRole('button', { name: 'Write a message' }).click();
  await captureWithText(page, 'new-message-empty', "Who's it for?");
  await pickRecipient(page, await createUser({ displayName: 'Noor Aziz', isPrivate: true }));
  await captureWithText(page, 'new-message-refused', 'has a private account');
  await page.getByRole('button', { name: 'Not now' }).click();
  await pickRecipient(page, await createUser({ displayName: 'Grace Lee' }));
  await captureWithText(page, 'chat-empty', 'A kind word');
});

test('a conversation, from loading to blocked', async ({ openApp }) => {
  const { user, friend } = await createConversation();
  const page = await openApp(user);
  const restoreRoute = await failRoute(page, 'GET /chats/*/messages');
  const releaseRoute = await holdRoute(page, 'GET /chats/*/messages');
  await openConversation(page, friend);
  await captureScreen(page, 'chat-loading');
  releaseRoute();
  await captureWithText(page, 'chat-error', "We couldn't load this");
  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await submitMessage(page, 'Yes! Nine o’clock, by the bridge');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await setOffline(page, true);
  await submitMessage(page, "I'll bring the thermos");
  await captureWithText(page, 'chat-offline', 'Waiting to send');
  await friend.api.put(`/users/${user.id}/block`);
  await setOffline(page, false);
  await captureWithText(page, 'chat-not-available', 'Not sent.');
  await page.getByRole('button', { name: 'Go back' }).click();
  await captureWithText(page, 'messages-unsent', "A message wasn't sent.");
});

test('the longest conversation while reconnecting', async ({ openApp }) => {
  const user = await createUser();
  const friend = await createUser({
    displayName: LONGEST_DISPLAY_NAME,
    handle: createLongestHandle(),
  });
  const texts = [
    ...Array<string>(100).fill('Hello'),
    LONGEST_MESSAGE,
    ...MULTILINGUAL_ITEMS,
    'W'.repeat(60),
  ];
  const chatId = await sendDirectMessages(friend, user, texts);
  await user.api.patch(`/chats/${chatId}`, { isMuted: true });
  const page = await openApp(user, {
    beforeStart: newPage => newPage.routeWebSocket(/socket\.io/, socket => socket.close()),
  });
  await openMessages(page);
  await captureWithText(page, 'messages-longest', 'Reconnecting…');
  await openConversation(page, friend);
  await page.getByRole('textbox', { name: 'Message' }).fill(`${LONGEST_MESSAGE} More`);
  await captureWithText(page, 'chat-longest', 'Pancakes');
});

test('a group chat', async ({ openApp }) => {
  const user = await createUser();
  const [priya, omar] = [
    await createUser({ displayName: 'Priya Nair' }),
    await createUser({ displayName: 'Omar Haddad' }),
  ];
  const { id, chatGroupId } = await user.api.post<Community>('/communities', {
    name: 'Sunday Walkers',
    description: '',
    joinMode: 'open',
  });
  await Promise.all([priya, omar].map(member => member.api.put(`/communities/${id}/membership`)));
  const { id: mediaId } = await uploadPhoto(omar);
  await sendMessages(priya, chatGroupId, [
    'Thank you all for last week. Best turnout we have had.',
  ]);
  await sendMessages(omar, chatGroupId, [{ mediaId }, 'From the top of the ridge']);
  await sendMessages(user, chatGroupId, ['Worth every step. Same time tomorrow?']);
  await sendMessages(priya, chatGroupId, ['Nine o’clock, by the bridge']);
  await sendMessages(user, chatGroupId, ["I'll bring the thermos"]);

  const page = await openApp(user);
  await page.getByRole('tab', { name: 'Communities' }).click();
  await page.getByRole('button', { name: 'Sunday Walkers' }).click();
  await page.getByRole('button', { name: 'Group chat' }).click();
  await captureWithText(page, 'chat-group', 'thermos');
  await page.getByRole('button', { name: 'by the bridge' }).click();
  await captureWithText(page, 'chat-message-menu', 'Remove message');
});

test('sending thanks', async ({ openApp }) => {
  const { user, friend } = await createConversation();
  await saveEntry(user, { items: ['Frost on the hills', THANKS_TEXT, 'A long nap'] });
  const page = await openApp(user);
  await captureWithText(page, 'thanks-entry', 'Send as thanks');
  await page.getByRole('button', { name: 'Send as thanks' }).click();
  await captureWithText(page, 'thanks-items', 'Which gratitude?');
  await page.getByRole('button', { name: THANKS_TEXT }).click();
  await captureWithText(page, 'thanks-recipients', 'Suggested');
  await page.getByRole('button', { name: friend.displayName }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await sendDirectMessages(friend, user, [
    { text: 'Robin, who always calls back', isThanks: true },
  ]);
  await captureWithText(page, 'chat-thanks', 'From their journal');
  await page.getByRole('button', { name: 'Chat options' }).click();
  await captureWithText(page, 'chat-menu', 'Mute notifications');
});

test('an older page that fails to load', async ({ openApp }) => {
  const { user, friend } = await createConversation();
  await sendDirectMessages(friend, user, Array<string>(50).fill('Hello'));
  const page = await openApp(user);
  await openConversation(page, friend);
  const messageList = page.getByTestId('message-list');
  const retryButton = messageList.getByRole('button', { name: 'Retry' });
  await expect(messageList.getByText('Hello').first()).toBeVisible();
  await failRoute(page, 'GET /chats/*/messages');

  // The list is inverted, and grows as it renders more rows.
  await expect(async () => {
    await messageList.evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(retryButton).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await captureScreen(page, 'chat-older-page-error', retryButton);
});
