import { fillItems, pressSave, startEntry } from './support/editor';
import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/switches';
import { createUser, type TestUser } from './support/users';

const MARCH_FIFTH = new Date(2026, 2, 5, 12);

async function createUserWhoMissedMarchFourth(): Promise<TestUser> {
  const user = await createUser();
  for (const date of ['2026-03-01', '2026-03-02', '2026-03-03']) {
    await saveEntry(user, { date });
  }
  return user;
}

test('a new account has an empty journal and a streak of 0', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await expect(page.getByText('Write your three gratitudes')).toBeVisible();
  await expect(page.getByText('0-day streak')).toBeVisible();
});

test('a saved entry shows on Today, as a heart and as a streak of 1', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await startEntry(page, ['Frost on the hills', 'Mom called']);
  await page.getByRole('radio', { name: 'Calm' }).click();
  await pressSave(page);

  await expect(page.getByText('1-day streak')).toBeVisible();
  for (const text of ['Frost on the hills', 'Mom called', 'Calm', 'Private']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Calendar' }).click();
  await expect(page.getByRole('button', { name: /^Today, / }).getByTestId('heart')).toBeVisible();
});

test('a missed day ends the current streak and keeps the longest', async ({ openApp }) => {
  const page = await openApp(await createUserWhoMissedMarchFourth(), { now: MARCH_FIFTH });

  await page.getByRole('button', { name: 'Calendar' }).click();

  await expect(page.getByLabel('Current streak: 0 days')).toBeVisible();
  await expect(page.getByLabel('Longest streak: 3 days')).toBeVisible();
});

test('writing a missed day restores the streak', async ({ openApp }) => {
  const page = await openApp(await createUserWhoMissedMarchFourth(), { now: MARCH_FIFTH });

  await page.getByRole('button', { name: 'March 4, no entry' }).click();
  await page.getByRole('button', { name: 'Write about this day' }).click();
  await fillItems(page, ['A long nap']);
  await pressSave(page);

  await expect(page.getByLabel('Current streak: 4 days')).toBeVisible();
});

test('a small screen scrolls to the chosen day', async ({ openApp }) => {
  const page = await openApp(await createUserWhoMissedMarchFourth(), { now: MARCH_FIFTH });
  await page.setViewportSize({ width: 320, height: 568 });

  await page.getByRole('button', { name: 'March 2, written' }).click();

  await expect(page.getByText('A quiet morning')).toBeInViewport();
});

test('an entry started before midnight keeps its date', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, { now: new Date(2026, 2, 5, 23, 50) });
  await startEntry(page, ['A late talk']);

  await page.clock.fastForward('20:00');
  await pressSave(page);

  await expect(page.getByText('Friday, March 6')).toBeVisible();
  await expect.poll(() => user.api.get('/me/entry-dates')).toEqual({ results: ['2026-03-05'] });
});

test('the entry and the streak survive a restart without the server', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Soup that lasted two days']);
  await pressSave(page);
  await expect(page.getByText('1-day streak')).toBeVisible();

  await page.route('**/api/**', route => route.abort());
  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByText('Soup that lasted two days')).toBeVisible();
  await expect(page.getByText('1-day streak')).toBeVisible();
});

test('unsaved text survives a restart', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Half a thou']);

  await page.reload();
  await page.getByRole('button', { name: 'Continue writing' }).click();

  await expect(page.getByRole('textbox', { name: 'Gratitude 1' })).toHaveValue('Half a thou');
});

test('the same day written on two devices can be combined', async ({ openApp }) => {
  const user = await createUser();
  const [phone, tablet] = [await openApp(user), await openApp(user)];
  await startEntry(phone, ['From the phone']);
  await setOffline(phone, true);
  await pressSave(phone);
  await startEntry(tablet, ['From the tablet']);
  await pressSave(tablet);
  await expect
    .poll(() => user.api.get('/me/entries'))
    .toMatchObject({ results: [{ items: ['From the tablet'] }] });

  await setOffline(phone, false);
  await phone.getByRole('button', { name: 'Review' }).click();
  await phone.getByRole('button', { name: 'Combine both' }).click();
  await pressSave(phone);

  await expect
    .poll(() => user.api.get('/me/entries'))
    .toMatchObject({ results: [{ items: ['From the phone', 'From the tablet'] }] });
});
