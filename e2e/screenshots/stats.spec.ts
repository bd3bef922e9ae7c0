import { EMOTIONS } from '../../src/utils/emotions';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { failRoute, holdRoute } from '../support/routes';
import { ARABIC_TEXT, KOREAN_TEXT } from '../support/sampleText';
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
const HISTORY_EMOTIONS = [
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
        emotion: HISTORY_EMOTIONS[dayIndex % HISTORY_EMOTIONS.length],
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
  const monthRows = page.getByRole('img', { name: /^\w+ \d{4}: / });
  await captureScreen(page, 'stats-year-grid', monthRows.nth(5));
  await captureScreen(page, 'stats-top-words', page.getByText('Top words'));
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
  await captureWithText(page, 'stats-offline', 'Moods and top words');
});

test('Stats, error', async ({ openApp }) => {
  const page = await openApp(await createUser(), {
    beforeStart: newPage => failRoute(newPage, 'GET /me/entry-dates'),
  });
  await page.getByRole('button', { name: 'Stats' }).click();
  await captureWithText(page, 'stats-error', "We couldn't load this");
});

test('Stats with every mood and long words in three scripts', async ({ openApp }) => {
  const user = await createUser();
  const items = ['Donaudampfschifffahrtsgesellschaftskapitänsmütze', KOREAN_TEXT, ARABIC_TEXT];
  for (const [dayIndex, emotion] of EMOTIONS.entries()) {
    await saveEntry(user, { date: getPastDate(dayIndex), items, emotion });
  }
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Stats' }).click();
  await captureScreen(page, 'stats-longest', page.getByText('Top words'));
});

test('Stats without moods or repeated words', async ({ openApp }) => {
  const user = await createUser();
  for (const dayIndex of [0, 1, 2]) {
    await saveEntry(user, { date: getPastDate(dayIndex), items: ['🙏'] });
  }
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Stats' }).click();
  await captureWithText(page, 'stats-sparse', 'Top words');
});
