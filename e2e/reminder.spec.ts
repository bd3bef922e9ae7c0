import { setAppState } from './support/appState';
import { pressSave, startEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test("Monday's reminder, tapped after midnight, opens Monday's entry", async ({ openApp }) => {
  const page = await openApp(await createUser(), { now: new Date(2026, 0, 11, 12) });
  await startEntry(page, ['A slow Sunday']);
  await pressSave(page);
  await page.getByRole('button', { name: 'Remind me' }).click();
  await page.getByLabel('Reminder time').fill('23:50');
  await page.getByRole('button', { name: 'Back' }).click();

  await setAppState(page, 'background');
  await page.clock.fastForward('36:10:00');
  await page.getByTestId('system-notification').click();
  await setAppState(page, 'active');

  await expect(page.getByRole('heading', { name: 'Mon, Jan 12' })).toBeVisible();
});
