import type { Page } from '@playwright/test';

import { setAppState } from './support/appState';
import { startEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';
import { signInWithCode } from './support/signIn';
import { setDeviceSwitch } from './support/switches';
import { createUser } from './support/users';

const ITEM = 'A private thought';

async function typeWithLockOn(page: Page) {
  await openSettings(page);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await startEntry(page, [ITEM]);
}

test('the lock hides the editor and keeps its text', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await typeWithLockOn(page);
  await setDeviceSwitch(page, 'authenticationCancelled', true);

  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await expect(page.getByRole('heading', { name: 'Threefold is locked' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await setDeviceSwitch(page, 'authenticationCancelled', false);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('textbox', { name: 'Gratitude 1' })).toHaveValue(ITEM);
});

test('without a passcode, an emailed code restores unsaved text', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await typeWithLockOn(page);
  await setDeviceSwitch(page, 'noPasscode', true);
  await page.reload();

  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await signInWithCode(page, user.email);

  await page.getByRole('button', { name: /writing/ }).click();
  await expect(page.getByRole('textbox', { name: 'Gratitude 1' })).toHaveValue(ITEM);
});
