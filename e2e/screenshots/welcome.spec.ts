import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Welcome', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();

  await captureScreen(page, 'welcome');
});
