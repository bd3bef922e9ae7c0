import { openSettingsRow } from '../support/accountNavigation';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRoute, holdRoute } from '../support/routes';
import { createLongestHandle, LONGEST_BIO, LONGEST_DISPLAY_NAME } from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('Notifications, loading and error', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await failRoute(page, 'GET /notifications');
  const releaseRequests = await holdRoute(page, 'GET /notifications');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await captureScreen(page, 'notifications-loading');
  releaseRequests();
  await captureWithText(page, 'notifications-error', 'Retry');
});

test('Blocked users, empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettingsRow(page, 'Blocked users');
  await captureWithText(page, 'blocked-users-empty', "You haven't blocked anyone");
});

test('Own profile, with the longest text and four-digit counts, offline', async ({ openApp }) => {
  const user = await createUser({
    displayName: LONGEST_DISPLAY_NAME,
    handle: createLongestHandle(),
  });
  await user.api.patch('/me', { bio: LONGEST_BIO });
  const profile = await user.api.get<object>(`/users/${user.id}`);
  const json = { ...profile, entryCount: 1826, followerCount: 9876, followingCount: 1234 };
  const page = await openApp(user);
  await page.route(`**/api/users/${user.id}`, route => route.fulfill({ json }));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText('9,876').waitFor();
  await setOffline(page, true);
  await captureWithText(page, 'profile-longest-offline', 'Offline.');
});
