import { captureScreen, captureWithText } from '../support/captureScreen';
import { saveEntry, stubStreak } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { failRoute, holdRoute } from '../support/routes';
import { LONGEST_ITEMS } from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('Calendar with a month of entries', async ({ openApp }) => {
  const user = await createUser();
  const days = Array.from({ length: 23 }, (_, index) => index + 1);
  for (const day of days.filter(candidate => ![4, 10, 11].includes(candidate))) {
    await saveEntry(user, {
      date: `2026-01-${String(day).padStart(2, '0')}`,
      items: ['Good news from the clinic', 'An empty seat on the train'],
      emotion: 'hopeful',
      visibility: 'private',
    });
  }
  const page = await openApp(user, { now: new Date(2026, 0, 23, 19) });
  await page.getByRole('button', { name: 'January 21' }).click();
  await captureWithText(page, 'calendar', 'Current streak');

  await page.getByRole('button', { name: 'January 10' }).click();
  await captureScreen(page, 'calendar-missed-day', page.getByText('Write about this day'));
});

test('Calendar, empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('button', { name: 'Calendar' }).click();
  await captureWithText(page, 'calendar-empty', 'Current streak');
});

test('the month picker', async ({ openApp }) => {
  const page = await openApp(await createUser(), {
    beforeStart: newPage => stubStreak(newPage, 500),
  });
  await page.getByRole('button', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'choose a month' }).click();
  await captureScreen(page, 'calendar-month-picker');

  await page.getByRole('button', { name: 'Previous year' }).click();
  await captureScreen(page, 'calendar-month-picker-last-year');
});

test('Calendar with a five-year streak and the longest entry, then offline', async ({
  openApp,
}) => {
  const user = await createUser();
  await saveEntry(user, { items: LONGEST_ITEMS, emotion: 'grateful' });
  const page = await openApp(user, { beforeStart: newPage => stubStreak(newPage, 1826) });
  await page.getByRole('button', { name: 'Calendar' }).click();
  await captureWithText(page, 'calendar-longest', 'Current streak');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: / 15(, \d{4})?, written/ }).click();
  await captureScreen(page, 'calendar-offline', page.getByText('This entry is safe'));
});

test('Calendar, loading and error', async ({ openApp }) => {
  let releaseRequests!: () => void;
  const page = await openApp(await createUser(), {
    beforeStart: async newPage => {
      await failRoute(newPage, 'GET /me/entry-dates');
      releaseRequests = await holdRoute(newPage, 'GET /me/entry-dates');
    },
  });
  await page.getByRole('button', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar-loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'calendar-error');
});
