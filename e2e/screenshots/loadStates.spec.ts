import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRoute, holdRoute } from '../support/routes';
import { createUser } from '../support/users';

const SCREENS = [
  {
    name: 'followers',
    endpoint: 'GET /users/*/followers',
    tab: 'Profile',
    buttons: [/^Followers/],
  },
  {
    name: 'blocked-users',
    endpoint: 'GET /me/blocks',
    tab: 'Profile',
    buttons: [/^Settings/, /^Blocked users/],
  },
  {
    name: 'notifications',
    endpoint: 'GET /notifications',
    tab: 'Today',
    buttons: [/^Notifications/],
  },
] as const;

for (const { name, endpoint, tab, buttons } of SCREENS) {
  test(`${name}, loading and error`, async ({ openApp }) => {
    const page = await openApp(await createUser());
    await failRoute(page, endpoint);
    const releaseRequests = await holdRoute(page, endpoint);
    await page.getByRole('tab', { name: tab }).click();
    for (const button of buttons) {
      await page.getByRole('button', { name: button }).click();
    }
    await captureScreen(page, `${name}-loading`);

    releaseRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
