import type { Community } from '../../src/services/api/generated';
import { captureScreen } from '../support/captureScreen';
import { fillItems, pressSave, startEntry } from '../support/editor';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import {
  LONGEST_COMMUNITY_NAME,
  LONGEST_DISPLAY_NAME,
  LONGEST_ITEMS,
  MULTILINGUAL_ITEMS,
} from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

const ITEMS = [
  'Frost on the hills during my morning walk',
  'Mom called just to say hello',
  'Soup that lasted two days',
];

test('Today and the editor, from empty to draft', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('0-day streak')).toBeVisible();
  await captureScreen(page, 'today-empty');

  await page.getByRole('radio', { name: 'Calm' }).click();
  await fillItems(page, ITEMS.slice(0, 2));
  await captureScreen(page, 'editor');

  await setOffline(page, true);
  await pressSave(page);
  await expect(page.getByText('1-day streak')).toBeVisible();
  await captureScreen(page, 'today-offline-draft');

  await failRoute(page, 'PUT /me/entries/*');
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'today-failed-draft');
});

test('Today and Calendar with a month of entries', async ({ openApp }) => {
  const user = await createUser();
  const days = Array.from({ length: 22 }, (_, index) => index + 1).filter(
    day => ![4, 10, 11].includes(day),
  );
  for (const day of days) {
    const items = ['Good news from the clinic', 'An empty seat on the train'];
    await saveEntry(user, {
      date: `2026-01-${String(day).padStart(2, '0')}`,
      items,
      emotion: 'hopeful',
      visibility: 'private',
    });
  }
  const mediaIds = [(await uploadPhoto(user)).id];
  await saveEntry(user, {
    date: '2026-01-23',
    items: ITEMS,
    emotion: 'calm',
    visibility: 'followers',
    mediaIds,
  });
  const page = await openApp(user, { now: new Date(2026, 0, 23, 19) });
  await expect(page.getByText('12-day streak')).toBeVisible();
  await captureScreen(page, 'today-saved');

  await page.getByRole('button', { name: 'January 21' }).click();
  await expect(page.getByLabel('Current streak')).toBeVisible();
  await captureScreen(page, 'calendar');

  await page.getByRole('button', { name: 'January 10' }).click();
  await captureScreen(page, 'calendar-missed-day');

  await page.getByRole('button', { name: 'Write about this day' }).click();
  await fillItems(page, ITEMS);
  await failRoute(page, 'PUT /me/entries/*', { status: 403, code: 'not_a_member' });
  await pressSave(page);
  await page.getByRole('button', { name: 'choose a month' }).click();
  await captureScreen(page, 'calendar-month-picker');

  await page.reload();
  await captureScreen(page, 'today-earlier-draft', page.getByRole('button', { name: 'Fix' }));
});

test('the longest entry, in a community', async ({ openApp }) => {
  const user = await createUser({ displayName: LONGEST_DISPLAY_NAME });
  const { id } = await user.api.post<Community>('/communities', {
    name: LONGEST_COMMUNITY_NAME,
    description: '',
    joinMode: 'open',
  });
  await user.api.put(`/communities/${id}/prompt`, { text: 'Who helped you this week?' });
  await saveEntry(user, {
    items: MULTILINGUAL_ITEMS,
    emotion: 'grateful',
    visibility: 'community',
    communityId: id,
  });
  const page = await openApp(user);
  await expect(page.getByText('1-day streak')).toBeVisible();
  await captureScreen(page, 'today-multilingual');

  await page.getByRole('button', { name: 'Edit' }).click();
  await fillItems(page, [`${LONGEST_ITEMS[0]} And more.`]);
  await captureScreen(page, 'editor-too-long');

  await page.getByRole('radio', { name: 'Community' }).click();
  await captureScreen(page, 'editor-community-picker');
});

for (const [name, items] of [
  ['today-longest', LONGEST_ITEMS],
  ['today-large-counts', ITEMS],
] as const) {
  test(`${name}, with four-digit counts`, async ({ openApp }) => {
    const user = await createUser();
    const entry = { ...(await saveEntry(user, { items })), likeCount: 9876, commentCount: 1234 };
    const page = await openApp(user, {
      beforeStart: async newPage => {
        await newPage.route('**/api/me/entries*', route =>
          route.fulfill({ json: { results: [entry] } }),
        );
        await newPage.route(`**/api/me/entries/${getPastDate(0)}`, route =>
          route.fulfill({ json: entry }),
        );
      },
    });
    await captureScreen(page, name, page.getByText('9,876'));
  });
}

test('conflicts', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await startEntry(page, ITEMS.slice(0, 2));
  await saveEntry(user, { items: ITEMS.slice(2), emotion: 'joyful' });
  await pressSave(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'conflict');

  await page.getByRole('button', { name: 'Combine both' }).click();
  await user.api.delete(`/me/entries/${getPastDate(0)}`);
  await pressSave(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'conflict-deleted');
});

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
