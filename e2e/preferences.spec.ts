import { expect, test } from './support/fixtures';
import { openEditProfile, openSettings } from './support/settings';
import { createUser } from './support/users';

test('an edited profile shows on the Profile tab', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openEditProfile(page);

  await page.getByRole('textbox', { name: 'Bio' }).fill('Walks, soup and small wins.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByText('Walks, soup and small wins.')).toBeVisible();
});

test('the dark theme stays after a restart', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettings(page);

  await page.getByRole('button', { name: 'Theme, System' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeHidden();
  await page.reload();

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(15, 15, 22)');
});

test('the default visibility reaches another device', async ({ openApp }) => {
  const user = await createUser();
  const firstDevice = await openApp(user);
  await openSettings(firstDevice);
  await firstDevice.getByRole('button', { name: 'New entries are, Private' }).click();

  await firstDevice.getByRole('radio', { name: 'Followers' }).click();
  await expect.poll(() => user.api.get('/me')).toMatchObject({ defaultVisibility: 'followers' });

  const secondDevice = await openApp(user);
  await openSettings(secondDevice);
  await expect(
    secondDevice.getByRole('button', { name: 'New entries are, Followers' }),
  ).toBeVisible();
});

test('a dismissed sheet opens again', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettings(page);
  await page.getByRole('button', { name: 'Theme, System' }).click();
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeHidden();

  await page.getByRole('button', { name: 'Theme, System' }).click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
});
