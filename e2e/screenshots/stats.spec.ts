import { captureScreen } from '../support/captureScreen';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { holdRoute } from '../support/routes';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

const ITEMS = [
  'A walk with Mom',
  'Coffee in the sunshine',
  'A long walk, then coffee with friends',
  'Sleep, at last',
  'Mom sent soup',
  'The evening walk',
];
const EMOTIONS = [
  'calm',
  'grateful',
  'joyful',
  'calm',
  'tired',
  'grateful',
  'calm',
  'sad',
] as const;

async function createUserWithHistory(dayCount: number) {
  const user = await createUser();
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    // Leaves irregular gaps, and two empty weeks in every hundred days.
    if ((dayIndex * dayIndex) % 23 < 13 && dayIndex % 100 < 86) {
      await saveEntry(user, {
        date: getPastDate(dayIndex),
        items: [ITEMS[dayIndex % ITEMS.length]],
        emotion: EMOTIONS[dayIndex % EMOTIONS.length],
      });
    }
  }
  return user;
}

test('Stats in each range', async ({ openApp }) => {
  const page = await openApp(await createUserWithHistory(320));
  await page.getByRole('button', { name: 'Stats' }).click();

  for (const range of ['30 days', '12 weeks', '12 months']) {
    await page.getByRole('radio', { name: range }).click();
    await expect(page.getByText('Top words')).toBeVisible();
    await captureScreen(page, `stats-${range.replace(' ', '-')}`);
  }
  await page
    .getByRole('img', { name: /^\w+ \d{4}: / })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-year-grid');

  await page
    .getByRole('button', { name: / times$/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-top-words');
});

test('Stats, empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByText('Your patterns will show here')).toBeVisible();
  await captureScreen(page, 'stats-empty');
});

test('Stats, loading and offline', async ({ openApp }) => {
  const page = await openApp(await createUserWithHistory(30));
  await holdRoute(page, 'GET /me/stats');
  await page.getByRole('button', { name: 'Stats' }).click();
  await captureScreen(page, 'stats-loading');

  await setOffline(page, true);
  await page.getByRole('radio', { name: '12 weeks' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'stats-offline');
});
