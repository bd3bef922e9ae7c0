import { captureScreen, captureWithText } from '../support/captureScreen';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import { KOREAN_TEXT, LONGEST_ITEMS } from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('a memory on Today, and journal search in each state', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, {
    date: getPastDate(7),
    items: ['The first snow, and nowhere to be', 'The corner café remembered my order'],
    emotion: 'calm',
  });
  await saveEntry(user, {
    date: getPastDate(400),
    items: ['Café au lait with Ana, two hours gone in a blink', KOREAN_TEXT],
    emotion: 'grateful',
    mediaIds: [(await uploadPhoto(user)).id],
  });
  const page = await openApp(user);
  await captureScreen(page, 'today-memory', page.getByRole('button', { name: 'One week ago' }));

  await page.getByRole('button', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Search your journal' }).click();
  await captureScreen(page, 'journal-search-initial');

  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByTestId('search-match')).toHaveCount(2);
  await captureScreen(page, 'journal-search-results');

  await page.getByRole('radio', { name: 'Joyful' }).click();
  await expect(page.getByText('No entries match')).toBeVisible();
  await captureScreen(page, 'journal-search-no-match');

  await setOffline(page, true);
  await page.getByRole('searchbox').fill('snow');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await captureScreen(page, 'journal-search-offline');
});

test('journal search, from loading to the longest result', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, { items: LONGEST_ITEMS, emotion: 'grateful' });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Search your journal' }).click();
  const restoreRoute = await failRoute(page, 'GET /me/entries');
  const releaseRequests = await holdRoute(page, 'GET /me/entries');
  await page.getByRole('searchbox').fill('커피');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'journal-search-loading');

  releaseRequests();
  await captureWithText(page, 'journal-search-error', 'Retry');

  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByTestId('search-match').first().waitFor();
  await captureScreen(page, 'journal-search-longest');
});

test('journal search, empty', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('button', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Search your journal' }).click();
  await captureWithText(page, 'journal-search-empty', 'Nothing to search yet');
});
