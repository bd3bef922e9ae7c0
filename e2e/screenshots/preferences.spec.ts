import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRoute } from '../support/routes';
import { createLongestHandle, LONGEST_BIO, LONGEST_DISPLAY_NAME } from '../support/sampleText';
import { openEditProfile, openSettings } from '../support/settings';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('Settings', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettings(page);
  await captureScreen(page, 'settings');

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

test('Edit profile', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openEditProfile(page);
  await captureScreen(page, 'edit-profile');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_DISPLAY_NAME);
  await page.getByRole('textbox', { name: 'Handle' }).fill(createLongestHandle());
  await page.getByRole('textbox', { name: 'Bio' }).fill(`${LONGEST_BIO} and more`);
  await expect(page.getByText('is available')).toBeVisible();
  await captureScreen(page, 'edit-profile-over-limit');

  await failRoute(page, 'PATCH /me');
  await page.getByRole('textbox', { name: 'Bio' }).fill(LONGEST_BIO);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Something went wrong').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'edit-profile-error');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'edit-profile-discard');
});
