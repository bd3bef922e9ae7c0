import { expect, test } from './support/fixtures';
import { createEmail, createUser, readSignInCode } from './support/users';

test.use({ viewport: { width: 1280, height: 900 } });

async function requestCode(page, email) {
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Continue with email' }).click();
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
}

test('a click on a test login signs in', async ({ page }) => {
  const { email, displayName } = await createUser();
  await page.route('/dev/logins', route => route.fulfill({ json: [{ email, displayName }] }));
  await page.goto('/');

  await page.getByRole('button', { name: displayName }).click();

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('the panel shows the sign-in code that the app requested', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');

  await requestCode(page, email);

  await expect(page.getByText(await readSignInCode(email), { exact: true })).toBeVisible();
});

test("the offline switch makes the app's requests fail", async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Offline').check();

  await requestCode(page, createEmail());

  await expect(page.frameLocator('iframe').getByText(/connection/)).toBeVisible();
});
