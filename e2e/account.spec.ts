import { readFile } from 'node:fs/promises';

import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/settings';
import { openPostReport } from './support/social';
import { createUser, readSignInCode } from './support/users';

async function createAuthorAndFollower() {
  const [author, follower] = await Promise.all([
    createUser({ displayName: 'Sam Lee' }),
    createUser(),
  ]);
  await follower.api.put(`/users/${author.id}/follow`);
  await saveEntry(author, { items: ['Fresh bread'] });
  return { author, follower };
}

test("deleting an account signs out and removes its posts from others' feeds", async ({
  openApp,
}) => {
  const { author, follower } = await createAuthorAndFollower();
  const followerPage = await openApp(follower);
  await followerPage.getByRole('tab', { name: 'Feed' }).click();
  await expect(followerPage.getByText('Fresh bread')).toBeVisible();
  const authorPage = await openApp(author);

  await openSettingsRow(authorPage, 'Delete account');
  await authorPage.getByLabel('Type DELETE to confirm').fill('DELETE');
  await authorPage.getByRole('button', { name: 'Delete my account' }).click();

  await expect(authorPage.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await followerPage.reload();
  await followerPage.getByRole('tab', { name: 'Feed' }).click();
  await expect(followerPage.getByText('Good things are better shared')).toBeVisible();
  await expect(followerPage.getByText('Fresh bread')).toBeHidden();
});

test('an account can be deleted on the web without the app', async ({ page }) => {
  const user = await createUser();
  await page.goto(`http://${process.env.HTTP_ADDRESS}/delete-account`);

  await page.getByLabel('Email address').fill(user.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(user.email));
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('status=401');
});

test('the export reaches the share sheet as a ZIP archive', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, { visibility: 'private' });
  const page = await openApp(user);
  await openSettingsRow(page, 'Export my journal');
  const sharedFile = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Start export' }).click();

  const archive = await readFile(await (await sharedFile).path(), 'latin1');
  expect(archive).toMatch(/^PK.*journal\.json/s);
});

test('reporting a post and blocking its author removes it from the feed', async ({ openApp }) => {
  const { follower } = await createAuthorAndFollower();
  const page = await openApp(follower);
  await openPostReport(page);

  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('Sam Lee is blocked')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Good things are better shared')).toBeVisible();
});
