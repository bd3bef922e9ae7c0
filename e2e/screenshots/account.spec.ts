import {
  captureScreen,
  captureTallSheet,
  captureToast,
  captureWithText,
} from '../support/captureScreen';
import { saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { failRoute, holdRoute } from '../support/routes';
import { openSettingsRow } from '../support/settings';
import { openPostReport } from '../support/social';
import { setOffline } from '../support/switches';
import { createUser, readSignInCode } from '../support/users';

test('export', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettingsRow(page, 'Export my journal');
  await captureScreen(page, 'export');

  await setOffline(page, true);
  await captureWithText(page, 'export-offline', 'Offline. Reconnect');
  await setOffline(page, false);

  const restoreRoute = await failRoute(page, 'GET /me/export');
  const releaseRequests = await holdRoute(page, 'GET /me/export');
  await page.getByRole('button', { name: 'Start export' }).click();
  await captureScreen(page, 'export-downloading');
  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'export-failed');

  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await captureScreen(page, 'export-ready');
});

test('delete account', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettingsRow(page, 'Delete account');
  await captureScreen(page, 'delete-account');

  await setOffline(page, true);
  await captureWithText(page, 'delete-account-offline', 'Offline. Reconnect');
  await setOffline(page, false);

  const restoreRoute = await failRoute(page, 'DELETE /me');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await captureScreen(page, 'delete-account-failed', deleteButton);

  restoreRoute();
  await captureToast(page, 'delete-account-done', () => deleteButton.click());
});

test('licenses', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettingsRow(page, 'Licenses');
  await captureScreen(page, 'licenses');

  const openLicense = () => page.getByRole('button', { name: 'Pretendard' }).click();
  await openLicense();
  await captureTallSheet(page, 'licenses-text', openLicense);
});

test('privacy policy', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettingsRow(page, 'Privacy policy');
  await captureWithText(page, 'privacy-policy', 'Updated');
  await captureScreen(page, 'privacy-policy-end', page.getByText('Questions?'));
});

test('report', async ({ openApp }) => {
  const author = await createUser({ displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const reporter = await createUser();
  await reporter.api.put(`/users/${author.id}/follow`);
  await saveEntry(author);
  const page = await openApp(reporter);
  await openPostReport(page);
  await captureScreen(page, 'report');

  await setOffline(page, true);
  await captureWithText(page, 'report-offline', 'Offline. Reconnect');
  await setOffline(page, false);

  const restoreRoute = await failRoute(page, 'POST /reports');
  await page.getByRole('radio', { name: 'Violence or threats' }).click();
  await page.getByLabel('Details (optional)').fill('This is the third post like it this week.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureScreen(page, 'report-failed', page.getByLabel('Details (optional)'));

  restoreRoute();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await captureScreen(page, 'report-sent');

  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await captureWithText(page, 'report-blocked', 'is blocked');
});

test('web pages', async ({ page }) => {
  const { email } = await createUser();
  await page.goto(`http://${process.env.HTTP_ADDRESS}/privacy`);
  await captureScreen(page, 'web-privacy');

  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.getByLabel('Email address').fill(email);
  await captureScreen(page, 'web-deletion');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-deletion-code');
});
