import { limits } from '../../src/services/api/limits.generated';
import { captureLoadStates } from '../support/captureLoadStates';
import { captureScreen, captureWithText } from '../support/captureScreen';
import {
  createConversation,
  openConversation,
  openMessages,
  pickRecipient,
  sendDirectMessages,
  sendMessages,
  submitMessage,
} from '../support/chats';
import { createCommunity, createMember, openCommunity } from '../support/communities';
import { saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { pickPhoto, uploadPhoto } from '../support/photos';
import { failRoute, stubRoute } from '../support/routes';
import {
  createLongestHandle,
  fillToLimit,
  LONGEST_COMMUNITY_NAME,
  LONGEST_DISPLAY_NAME,
  LONGEST_MESSAGE,
  MULTILINGUAL_ITEMS,
} from '../support/sampleText';
import { setDeviceSwitch, setOffline } from '../support/switches';
import { createUser, getDemoUser } from '../support/users';

const GREETING = 'Are we still on for tomorrow?';
const THANKS_TEXT = 'Grace brought soup when I was too tired to cook';

test('Messages, from loading to content', async ({ openApp }) => {
  const page = await openApp(await getDemoUser());
  await captureLoadStates(page, 'messages', 'GET /conversations', () => openMessages(page));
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
  const { user, friend } = await createConversation([GREETING]);
  const page = await openApp(user);
  await captureLoadStates(page, 'chat', 'GET /chats/*/messages', () =>
    openConversation(page, friend),
  );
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
  const { id, chatGroupId } = await createCommunity(user, {
    name: 'Sunday Walkers',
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
  await openCommunity(page, { name: 'Sunday Walkers' });
  await page.getByRole('button', { name: 'Group chat' }).click();
  await captureWithText(page, 'chat-group', 'thermos');
  await page.getByRole('button', { name: 'by the bridge' }).click();
  await captureWithText(page, 'chat-message-menu', 'Remove message');
});

test('sending thanks', async ({ openApp }) => {
  const { user, friend } = await createConversation([GREETING]);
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
  const { user, friend } = await createConversation([GREETING]);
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

test('unread messages, and sending a photo', async ({ openApp }) => {
  const { user, friend, chatId } = await createConversation([GREETING]);
  // A push would cover the header.
  await user.api.patch('/me/notification-prefs', { message: false });
  const page = await openApp(user);
  await openConversation(page, friend);
  await submitMessage(page, 'Yes! Nine o’clock, by the bridge');
  await expect.poll(() => user.api.get(`/chats/${chatId}`)).toMatchObject({ unreadCount: 0 });
  await page.getByRole('button', { name: 'Back' }).click();
  await sendMessages(friend, chatId, ['Perfect', 'Can you send me that photo from last week?']);
  await openConversation(page, friend);
  await captureWithText(page, 'chat-unread', 'New messages');

  const libraryButton = page.getByRole('button', { name: 'Choose from library' });
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(libraryButton);
  await captureWithText(page, 'chat-photo-confirm', 'Send to Grace Lee?');
  await failRoute(page, 'POST /media');
  await page.getByRole('button', { name: 'Send photo' }).click();
  await captureWithText(page, 'chat-photo-failed', 'Not sent.');
  await setDeviceSwitch(page, 'mediaDenied', true);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await libraryButton.click();
  await captureWithText(page, 'chat-photo-denied', 'Allow photo access');
});

test('Messages and New message, offline with every kind of preview', async ({ openApp }) => {
  const { user, friend } = await createConversation([GREETING]);
  const displayNames = ['Pancake Club 🥞', '박지민', 'ليلى حداد'];
  for (const [index, displayName] of displayNames.entries()) {
    await sendDirectMessages(await createUser({ displayName }), user, [MULTILINGUAL_ITEMS[index]]);
  }
  const omar = await createUser({ displayName: 'Omar Haddad' });
  await sendDirectMessages(omar, user, [{ mediaId: (await uploadPhoto(omar)).id }]);
  const page = await openApp(user);
  await openConversation(page, friend);
  await page.getByRole('textbox', { name: 'Message' }).fill('Yes, and I was thinking');
  await page.getByRole('button', { name: 'Back' }).click();
  await openConversation(page, omar);
  await setOffline(page, true);
  await submitMessage(page, 'What a view');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureWithText(page, 'messages-offline', 'Offline');
  await page.getByRole('button', { name: 'New message' }).click();
  await captureWithText(page, 'new-message-offline', 'Suggested');
});

test('New message, from loading to no match', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openMessages(page);
  await captureLoadStates(page, 'new-message', 'GET /users/*/following', () =>
    page.getByRole('button', { name: 'New message' }).click(),
  );
  await page.getByRole('searchbox', { name: 'Search people' }).fill('Nobody by this name');
  await captureWithText(page, 'new-message-no-match', 'No one found');
});

test('a group chat, from offline to the longest content', async ({ openApp }) => {
  const user = await createUser();
  const community = await createCommunity(user, { name: LONGEST_COMMUNITY_NAME });
  const members = [];
  for (const displayName of [LONGEST_DISPLAY_NAME, '박지민', 'ليلى حداد']) {
    members.push(await createMember(community, user, displayName));
  }
  const page = await openApp(user);
  await stubRoute(page, 'GET /communities/*', { ...community, memberCount: 1234 });
  await openCommunity(page, community);
  await expect(page.getByText('1,234 members')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Group chat' }).click();
  await captureWithText(page, 'chat-group-offline', 'Offline');
  await setOffline(page, false);
  await captureWithText(page, 'chat-group-empty', 'Say hello');
  await sendMessages(user, community.chatGroupId, [LONGEST_MESSAGE]);
  for (const [index, member] of members.entries()) {
    await sendMessages(member, community.chatGroupId, [MULTILINGUAL_ITEMS[index]]);
  }
  await captureWithText(page, 'chat-group-longest', MULTILINGUAL_ITEMS[2]);
});

test('sending the longest thanks', async ({ openApp }) => {
  const user = await createUser();
  const friend = await createUser({
    displayName: LONGEST_DISPLAY_NAME,
    handle: createLongestHandle(),
  });
  await saveEntry(user, { items: [fillToLimit(limits.itemText)] });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Send as thanks' }).click();
  await captureWithText(page, 'thanks-empty', "Who's it for?");
  await pickRecipient(page, friend);
  await captureWithText(page, 'thanks-confirm-longest', 'will get this one gratitude');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await captureWithText(page, 'chat-thanks-longest', 'Sent');
});
