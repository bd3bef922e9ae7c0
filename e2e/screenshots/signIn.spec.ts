import { setAppState } from '../support/appState';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pickPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import { createLongestHandle, LONGEST_DISPLAY_NAME } from '../support/sampleText';
import { createWrongCode, requestSignInCode, signInWithCode } from '../support/signIn';
import { setOffline } from '../support/switches';
import { createEmail, createHandle, createUser } from '../support/users';

test('Welcome', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await captureScreen(page, 'welcome');
});

test('Welcome after a forced sign-out', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('tablist').waitFor();
  for (const endpoint of ['GET /me/entry-dates', 'POST /auth/refresh'] as const) {
    await failRoute(page, endpoint, { status: 401, code: 'unauthenticated' });
  }
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await captureWithText(page, 'welcome-signed-out', 'You were signed out');
});

test('Email', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await captureScreen(page, 'email');

  await failRoute(page, 'POST /auth/code', {
    status: 429,
    code: 'rate_limited',
    retryAfterSec: 1200,
  });
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'email-rate-limited');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureWithText(page, 'email-offline', "We can't reach Threefold");
});

test('Code', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await requestSignInCode(page, email);
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await codeInput.fill('482');
  await captureScreen(page, 'code');

  await codeInput.fill(await createWrongCode(email));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-wrong');

  await failRoute(page, 'POST /auth/verify', { status: 400, code: 'code_expired' });
  await codeInput.fill('135790');
  await expect(page.getByRole('alert')).toContainText('expired');
  await captureScreen(page, 'code-expired');
});

test('Code with a long address, while it is checked', async ({ openApp }) => {
  const page = await openApp();
  await requestSignInCode(page, `maximiliana.wolfeschlegelsteinhausen.${createEmail()}`);
  await holdRoute(page, 'POST /auth/verify');
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482913');
  await captureScreen(page, 'code-pending');
});

test('Profile setup', async ({ openApp }) => {
  const otherUser = await createUser();
  const page = await openApp();
  await signInWithCode(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
  await captureScreen(page, 'profile-setup');

  await page.getByRole('textbox', { name: 'Handle' }).fill(otherUser.handle);
  await expect(page.getByText('is taken')).toBeVisible();
  await page.getByRole('button', { name: 'Start my journal' }).click();
  await captureScreen(page, 'profile-setup-invalid');

  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Chen');
  await page.getByRole('textbox', { name: 'Handle' }).fill(createHandle('maya'));
  await page.getByRole('switch', { name: 'Private account' }).click();
  await page.getByRole('checkbox').click();
  await expect(page.getByText('is available')).toBeVisible();
  await captureScreen(page, 'profile-setup-complete');

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_DISPLAY_NAME);
  await page.getByRole('textbox', { name: 'Handle' }).fill(createLongestHandle());
  await expect(page.getByText('is available')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Start my journal' }).click();
  await captureScreen(page, 'profile-setup-longest-offline', page.getByRole('alert'));
});

test('an account that fails to load after the code', async ({ openApp }) => {
  const page = await openApp();
  await failRoute(page, 'GET /me');
  await signInWithCode(page, (await createUser()).email);
  await captureWithText(page, 'profile-setup-error', 'Retry');
});

test('Legal', async ({ openApp }) => {
  const page = await openApp({ email: createEmail() });
  const restoreRoute = await failRoute(page, 'GET /legal/terms');
  const releaseRequests = await holdRoute(page, 'GET /legal/terms');
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await captureScreen(page, 'legal-loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'legal-error');

  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Questions?' })).toBeAttached();
  await captureScreen(page, 'legal');
});
