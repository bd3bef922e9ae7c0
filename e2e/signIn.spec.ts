import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';
import { createWrongCode, requestSignInCode, signInWithCode } from './support/signIn';
import { createEmail, createHandle, createUser, readSignInCode } from './support/users';

test('a new user signs up with an emailed code and reaches Today', async ({ openApp }) => {
  const handle = createHandle();
  const page = await openApp();

  await signInWithCode(page, createEmail());
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Chen');
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await expect(page.getByText(`@${handle} is available.`)).toBeVisible();
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await page.getByRole('button', { name: 'Start my journal' }).click();

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('the right code, pasted with a space, signs in after a wrong one', async ({ openApp }) => {
  const { email } = await createUser();
  const page = await openApp();
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await createWrongCode(email));
  await expect(page.getByRole('alert')).toContainText("That code doesn't match.");

  const code = await readSignInCode(email);
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a restart keeps the session', async ({ openApp }) => {
  const { email, handle } = await createUser();
  const page = await openApp();
  await signInWithCode(page, email);
  await expect(page.getByRole('tablist')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText(`@${handle}`)).toBeVisible();
});

test('signing out returns to Welcome, also after a restart', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
