import type { Entry, MessagePage } from '../src/services/api/generated';
import {
  createConversation,
  openConversation,
  openMessages,
  pickRecipient,
  sendMessages,
  submitMessage,
} from './support/chats';
import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/photos';
import { holdRoute } from './support/routes';
import { setOffline } from './support/switches';
import { createUser } from './support/users';

test("a direct message updates the recipient's list with an unread count of 1", async ({
  openApp,
}) => {
  const [sender, recipient] = [await createUser({ displayName: 'Grace Lee' }), await createUser()];
  const recipientPage = await openApp(recipient);
  await openMessages(recipientPage);
  await expect(recipientPage.getByText('No messages yet')).toBeVisible();

  const senderPage = await openApp(sender);
  await openMessages(senderPage);
  await senderPage.getByRole('button', { name: 'New message' }).click();
  await pickRecipient(senderPage, recipient);
  await submitMessage(senderPage, 'Are we still on for tomorrow?');

  const row = recipientPage.getByRole('button', { name: 'Grace Lee, 1 unread' });
  await expect(row).toContainText('Are we still on for tomorrow?');
  await expect(recipientPage.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
});

test('reading on one device clears the unread count on another', async ({ openApp }) => {
  const { user, friend } = await createConversation();
  const otherDevice = await openApp(user);
  await expect(otherDevice.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();

  await openConversation(await openApp(user), friend);

  await expect(otherDevice.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a chat opens with a divider above its unread messages', async ({ openApp }) => {
  const { user, friend, chatId } = await createConversation(['Good morning']);
  const page = await openApp(user);
  await openConversation(page, friend);
  await expect.poll(() => user.api.get(`/chats/${chatId}`)).toMatchObject({ unreadCount: 0 });
  await page.getByRole('button', { name: 'Back' }).click();
  await sendMessages(friend, chatId, ['Are you up?']);

  await openConversation(page, friend);

  await expect(page.getByTestId('message-list')).toContainText('New messagesAre you up?');
});

test('messages queued offline arrive in order after a restart', async ({ openApp }) => {
  const { user, friend, chatId } = await createConversation();
  const page = await openApp(user);
  await openConversation(page, friend);
  await setOffline(page, true);
  await submitMessage(page, 'On the train');
  await submitMessage(page, 'In a tunnel');
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await page.reload();
  await openConversation(page, friend);
  await setOffline(page, false);

  await expect
    .poll(async () => (await friend.api.get<MessagePage>(`/chats/${chatId}/messages`)).results)
    .toMatchObject([{ text: 'In a tunnel' }, { text: 'On the train' }, { text: 'Good morning' }]);
});

test('a photo appears in the open chat of its recipient', async ({ openApp }) => {
  const { user, friend } = await createConversation();
  const [page, friendPage] = [await openApp(user), await openApp(friend)];
  await openConversation(page, friend);
  await openConversation(friendPage, user);

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('button', { name: 'Send photo' }).click();

  const photo = friendPage.getByRole('button', { name: 'Robin Park sent a photo' }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('an older page loads without moving the visible messages', async ({ openApp }) => {
  const texts = Array.from({ length: 70 }, (_, index) => `Step ${index + 1}`);
  const { user, friend } = await createConversation(texts);
  const page = await openApp(user);
  await openConversation(page, friend);
  const list = page.getByTestId('message-list');
  await expect(list.getByText('Step 70')).toBeVisible();
  const releaseOlderPage = await holdRoute(page, 'GET /chats/*/messages');
  await expect(async () => {
    await list.evaluate(element => (element.scrollTop = element.scrollHeight));
    await expect(list.getByRole('progressbar')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const expectedBox = await list.getByText('Step 22').boundingBox();

  releaseOlderPage();

  await expect(list.getByText('Step 20')).toBeVisible();
  expect(await list.getByText('Step 22').boundingBox()).toEqual(expectedBox);
});

test('thanks sends one item alone and leaves the entry private', async ({ openApp }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Grace Lee' })];
  const items = ['A quiet morning', 'Grace brought soup'];
  const { date } = await saveEntry(user, { items, visibility: 'private' });
  const page = await openApp(user);

  await page.getByRole('button', { name: 'Send as thanks' }).click();
  await page.getByRole('button', { name: 'Grace brought soup' }).click();
  await pickRecipient(page, friend);
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const friendPage = await openApp(friend);
  await openConversation(friendPage, user);
  const messages = friendPage.getByTestId('message-list').getByRole('button');
  await expect(messages).toHaveAccessibleName('Robin Park sent thanks: Grace brought soup');
  expect((await user.api.get<Entry>(`/me/entries/${date}`)).visibility).toBe('private');
});
