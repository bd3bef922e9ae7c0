import { expect, test } from './support/fixtures';

test('a signed-out user starts on Welcome', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByText('Three good things, every day.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
