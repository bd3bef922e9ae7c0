import type { Page } from '@playwright/test';

import { openConversation, sendDirectMessages } from './support/chats';
import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';
import { setDeviceSwitch } from './support/switches';
import { createUser } from './support/users';

const SOCKET_CONNECT_PACKET_TYPE = '40';

/** Restarts the app, and waits until its token is registered and its socket is connected. */
async function restartApp(page: Page) {
  await Promise.all([
    page.waitForResponse(response => response.url().endsWith('/me/push-token')),
    page
      .waitForEvent('websocket', socket => socket.url().includes('/socket.io/'))
      .then(socket =>
        socket.waitForEvent('framereceived', ({ payload }) =>
          String(payload).startsWith(SOCKET_CONNECT_PACKET_TYPE),
        ),
      ),
    page.reload(),
  ]);
}

async function allowNotifications(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Allow' }).click();
  await restartApp(page);
}

test('a tap on a push opens its target', async ({ openApp }) => {
  const [author, friend] = await Promise.all([createUser(), createUser({ displayName: 'Rosa' })]);
  const entry = await saveEntry(author);
  const page = await openApp(author);
  await allowNotifications(page);

  await friend.api.post(`/entries/${entry.id}/comments`, {
    clientId: crypto.randomUUID(),
    text: 'So happy for you',
  });
  await page.getByTestId('system-notification').filter({ hasText: 'Rosa' }).click();

  await expect(page.getByText('So happy for you')).toBeVisible();
});

test('a tap on a push marks its notification as read', async ({ openApp }) => {
  const [user, friend] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user);
  await allowNotifications(page);
  await friend.api.put(`/users/${user.id}/follow`);

  await page.getByTestId('system-notification').click();

  await expect.poll(() => user.api.get('/me/badges')).toMatchObject({ unreadNotificationCount: 0 });
});

test('reading a chat dismisses its push', async ({ openApp }) => {
  const [user, friend] = await Promise.all([createUser(), createUser({ displayName: 'Rosa' })]);
  const page = await openApp(user, { now: new Date() });
  await allowNotifications(page);
  // The preview's banner would otherwise expire by itself.
  await page.clock.pauseAt(Date.now() + 5000);
  await sendDirectMessages(friend, user, ['Good morning']);
  const push = page.getByTestId('system-notification');
  await expect(push).toHaveText('Rosa sent you a message');

  await openConversation(await openApp(user), friend);

  await expect(push).toBeHidden();
});

test('a background fetch displays a push that the socket missed', async ({ openApp }) => {
  const [user, friend] = await Promise.all([createUser(), createUser({ displayName: 'Rosa' })]);
  const page = await openApp(user, { now: new Date() });
  await allowNotifications(page);
  await page.routeWebSocket(/\/socket\.io\//, socket => socket.close());
  await page.reload();
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  await friend.api.put(`/users/${user.id}/follow`);

  await page.clock.fastForward('15:00');

  await expect(page.getByTestId('system-notification')).toContainText('Rosa');
});

test('with the permission denied, a notification arrives in the app', async ({ openApp }) => {
  const [user, friend] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user);
  await openSettings(page);
  await setDeviceSwitch(page, 'notificationsDenied', true);
  await restartApp(page);

  await friend.api.put(`/users/${user.id}/follow`);

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await openSettings(page);
  await expect(page.getByText("Allow notifications in your phone's settings.")).toBeVisible();
});
