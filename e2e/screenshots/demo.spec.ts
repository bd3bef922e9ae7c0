import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getDemoUser } from '../support/users';

test('The first test login, with demo data', async ({ openApp }) => {
  const page = await openApp(await getDemoUser());
  await expect(page.getByText('12-day streak')).toBeVisible();
  await captureScreen(page, 'demo-today');
  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByText('Top words')).toBeVisible();
  await captureScreen(page, 'demo-stats');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Frost on the hills')).toBeVisible();
  await captureScreen(page, 'demo-profile');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('My daughter rode her bike alone')).toBeVisible();
  await captureScreen(page, 'demo-feed');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('That soup recipe')).toBeVisible();
  await captureScreen(page, 'demo-notifications');
});
