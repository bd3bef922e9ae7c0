import { captureLoadStates } from '../support/captureLoadStates';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { pressSave, startEntry } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { failRoute } from '../support/routes';
import { createLongestHandle, LONGEST_BIO, LONGEST_DISPLAY_NAME } from '../support/sampleText';
import { openEditProfile, openSettings, openSettingsRow } from '../support/settings';
import { setDeviceSwitch, setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('Settings', async ({ openApp }) => {
  const page = await openApp(await createUser({ isPrivate: true }));
  await captureLoadStates(page, 'settings', 'GET /me/notification-prefs', () => openSettings(page));
  await page.getByRole('switch', { name: 'Likes' }).click();
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-middle', page.getByRole('button', { name: 'Week starts' }));
  await captureScreen(page, 'settings-end', page.getByRole('button', { name: 'Contact us' }));

  await page.getByRole('switch', { name: 'Private account' }).click();
  await captureWithText(page, 'settings-go-public', 'Make your account public?');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'New entries are' }).click();
  await expect(page.getByRole('radio', { name: 'Public' })).toBeInViewport();
  await captureScreen(page, 'settings-default-visibility');
  await page.getByRole('radio', { name: 'Private' }).click();

  await setOffline(page, true);
  await expect(page.getByText('Some settings need a connection.')).toBeVisible();
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');
});

test('Settings, with notifications denied', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await setDeviceSwitch(page, 'notificationsDenied', true);
  await page.reload();
  await openSettings(page);
  const banner = page.getByText("Allow notifications in your phone's settings.");
  await captureScreen(page, 'settings-notifications-denied', banner);
});

test('Edit profile, with photo access denied', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await setDeviceSwitch(page, 'mediaDenied', true);
  await openEditProfile(page);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: /library/i }).click();
  await captureWithText(page, 'edit-profile-photo-denied', 'Allow photo access');
});

test('Sign-out with an unsent entry', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Soup']);
  await setOffline(page, true);
  await pressSave(page);
  await openSettingsRow(page, 'Sign out');
  await captureWithText(page, 'settings-sign-out-unsent', 'You have unsent drafts');
});

test('Edit profile', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openEditProfile(page);
  await captureScreen(page, 'edit-profile');

  await page.getByRole('textbox', { name: 'Handle' }).fill((await createUser()).handle);
  await captureWithText(page, 'edit-profile-handle-taken', 'is taken');
  await setOffline(page, true);
  await captureWithText(page, 'edit-profile-offline', 'Offline. Reconnect');
  await setOffline(page, false);

  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_DISPLAY_NAME);
  await page.getByRole('textbox', { name: 'Handle' }).fill(createLongestHandle());
  await page.getByRole('textbox', { name: 'Bio' }).fill(`${LONGEST_BIO} and more`);
  await expect(page.getByText('is available')).toBeVisible();
  await captureScreen(page, 'edit-profile-over-limit', page.getByRole('alert'));

  await failRoute(page, 'PATCH /me');
  await page.getByRole('textbox', { name: 'Bio' }).fill(LONGEST_BIO);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Something went wrong').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'edit-profile-error');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'edit-profile-discard');
});
