import { captureScreen } from '../support/captureScreen';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { KOREAN_TEXT } from '../support/sampleText';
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
  await page.getByRole('button', { name: 'One week ago' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-memory');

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
