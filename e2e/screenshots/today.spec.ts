import { captureScreen, captureWithText } from '../support/captureScreen';
import { fillItems, finishLater, pressSave, startEntry } from '../support/editor';
import { getPastDate, SAMPLE_ITEMS, saveEntry, stubStreak } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import { LONGEST_DISPLAY_NAME, LONGEST_ITEMS, MULTILINGUAL_ITEMS } from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('Today, from empty to a failed draft', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await captureWithText(page, 'today-empty', '0-day streak');

  await startEntry(page, SAMPLE_ITEMS.slice(0, 2));
  await page.getByRole('radio', { name: 'Calm' }).click();
  await finishLater(page);
  await setOffline(page, true);
  await captureWithText(page, 'today-offline-unsaved', 'Continue writing');

  await page.getByRole('button', { name: 'Continue writing' }).click();
  await pressSave(page);
  await captureWithText(page, 'today-offline-draft', '1-day streak');

  await failRoute(page, 'PUT /me/entries/*');
  await setOffline(page, false);
  await captureWithText(page, 'today-failed-draft', 'Retry');
});

test('Today with an entry and a streak', async ({ openApp }) => {
  const user = await createUser();
  for (let day = 12; day < 23; day++) {
    await saveEntry(user, { date: `2026-01-${day}` });
  }
  await saveEntry(user, {
    date: '2026-01-23',
    items: SAMPLE_ITEMS,
    emotion: 'calm',
    visibility: 'followers',
    mediaIds: [(await uploadPhoto(user)).id],
  });
  const page = await openApp(user, { now: new Date(2026, 0, 23, 19) });
  await captureWithText(page, 'today-saved', '12-day streak');
  await captureScreen(page, 'today-streak', page.getByText('12-day streak'));
});

test('Today with unsaved changes and an earlier draft', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, { date: '2026-01-23', visibility: 'private' });
  const page = await openApp(user, { now: new Date(2026, 0, 23, 19) });
  await page.getByRole('button', { name: 'Edit' }).click();
  await fillItems(page, SAMPLE_ITEMS);
  await finishLater(page);

  await page.getByRole('button', { name: 'January 21' }).click();
  await page.getByRole('button', { name: 'Write about this day' }).click();
  await fillItems(page, SAMPLE_ITEMS);
  await failRoute(page, 'PUT /me/entries/*', { status: 403, code: 'not_a_member' });
  await pressSave(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen(page, 'today-earlier-draft', page.getByRole('button', { name: 'Fix' }));
});

test('Today with the longest name, in three scripts', async ({ openApp }) => {
  const user = await createUser({ displayName: LONGEST_DISPLAY_NAME.replaceAll(' ', '-') });
  await saveEntry(user, { items: MULTILINGUAL_ITEMS, emotion: 'grateful' });
  await captureWithText(await openApp(user), 'today-multilingual', '1-day streak');
});

for (const [name, items] of [
  ['today-longest', LONGEST_ITEMS],
  ['today-large-counts', SAMPLE_ITEMS],
] as const) {
  test(`${name}, with four-digit counts`, async ({ openApp }) => {
    const user = await createUser();
    const entry = { ...(await saveEntry(user, { items })), likeCount: 9876, commentCount: 1234 };
    const page = await openApp(user, {
      beforeStart: async newPage => {
        await stubStreak(newPage, 1826);
        await newPage.route('**/api/me/entries*', route =>
          route.fulfill({ json: { results: [entry] } }),
        );
        await newPage.route(`**/api/me/entries/${getPastDate(0)}`, route =>
          route.fulfill({ json: entry }),
        );
      },
    });
    await captureScreen(page, name, page.getByRole('button', { name: '9,876 likes' }));
  });
}

for (const [state, interceptRoute, expectedRole, expectedName] of [
  ['loading', holdRoute, 'progressbar', 'Loading'],
  ['error', failRoute, 'button', 'Retry'],
] as const) {
  test(`Today, ${state}`, async ({ openApp }) => {
    const page = await openApp(await createUser(), {
      beforeStart: newPage => interceptRoute(newPage, 'GET /me/entry-dates'),
    });
    await expect(page.getByRole(expectedRole, { name: expectedName }).first()).toBeVisible();

    await captureScreen(page, `today-${state}`);
  });
}
