import type { Page } from '@playwright/test';

import { captureLoadStates } from '../support/captureLoadStates';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { sendDirectMessages } from '../support/chats';
import { createCommunity, createMember, createRequester } from '../support/communities';
import { saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { failRoute, stubRoute } from '../support/routes';
import {
  ARABIC_TEXT,
  EMOJI_TEXT,
  fillToLimit,
  LONGEST_COMMENT,
  LONGEST_COMMUNITY_NAME,
  LONGEST_DISPLAY_NAME,
} from '../support/sampleText';
import { addComment, createFollower } from '../support/social';
import { setOffline } from '../support/switches';
import { createUser, getDemoUser } from '../support/users';

function openNotifications(page: Page) {
  return page.getByRole('button', { name: /^Notifications/ }).click();
}

test('Notifications, loading, error and empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await captureLoadStates(page, 'notifications', 'GET /notifications', () =>
    openNotifications(page),
  );
  await captureWithText(page, 'notifications-empty', 'All quiet for now');
});

test('Notifications, longest content and offline', async ({ openApp }) => {
  const user = await createUser();
  const entry = await saveEntry(user);
  const community = await createCommunity(user, { name: LONGEST_COMMUNITY_NAME });
  const member = await createMember(community, user, '박지민');
  await sendDirectMessages(member, user, ['Hello']);
  await addComment(member, entry, EMOJI_TEXT);
  await addComment(await createUser({ displayName: 'ليلى حداد' }), entry, ARABIC_TEXT);
  const requester = await createRequester(community, LONGEST_DISPLAY_NAME);
  await addComment(requester, entry, LONGEST_COMMENT);
  await user.api.patch('/me', { isPrivate: true });
  await createFollower(user, { displayName: 'Omar Haddad' });
  const page = await openApp(user);
  await openNotifications(page);
  await expect(page.getByText('asked to follow you')).toBeVisible();
  await setOffline(page, true);
  await captureWithText(page, 'notifications-longest-offline', 'Offline');
});

test('Notifications and Announcement, content', async ({ openApp }) => {
  const page = await openApp(await getDemoUser());
  await openNotifications(page);
  await captureWithText(page, 'notifications', 'That soup recipe');
  const announcementRow = page.getByRole('button', { name: /^Threefold:/ });
  // The list renders only the rows near the screen.
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(announcementRow).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'notifications-earlier', announcementRow);

  await captureLoadStates(page, 'announcement', 'GET /announcements/*', () =>
    announcementRow.click(),
  );
  await captureWithText(page, 'announcement', 'From Threefold');
});

test('Announcement, longest, offline and missing', async ({ openApp }) => {
  // Only the operator's command creates announcements, so both responses are stubbed.
  const id = 'announcement-1';
  const title = fillToLimit({ maxLength: 100 });
  const createdAt = new Date().toISOString();
  const announcement = { id, title, body: fillToLimit({ maxLength: 4000 }), createdAt };
  const notification = {
    id,
    type: 'news',
    action: 'announced',
    targetId: id,
    summary: title,
    createdAt,
  };
  const page = await openApp(await createUser());
  await stubRoute(page, 'GET /notifications', { results: [notification] });
  await stubRoute(page, 'GET /announcements/*', announcement);
  await openNotifications(page);
  await page.getByRole('button', { name: /^Threefold:/ }).click();
  await expect(page.getByText('From Threefold')).toBeVisible();
  await setOffline(page, true);
  await captureWithText(page, 'announcement-longest-offline', 'Offline');
  await failRoute(page, 'GET /announcements/*', { status: 404, code: 'not_found' });
  await setOffline(page, false);
  await captureWithText(page, 'announcement-missing', "This isn't available");
});
