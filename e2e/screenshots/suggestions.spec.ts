import { captureScreen } from '../support/captureScreen';
import { startEntry } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { holdRoute } from '../support/routes';
import { getSuggestions, openSuggestions, submitNote } from '../support/suggestions';
import { createUser } from '../support/users';

const NOTE = 'Long day of meetings, missed lunch, got home late in the rain.';

test('the suggestions sheet, from empty to replacing an item', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills during my morning walk', 'Mom called to say hello']);
  await openSuggestions(page);
  await expect(page.getByText('10 left today')).toBeVisible();
  await captureScreen(page, 'suggestions-empty');

  const releaseRequests = await holdRoute(page, 'POST /ai/suggest');
  await submitNote(page, NOTE);
  await captureScreen(page, 'suggestions-loading');

  releaseRequests();
  await getSuggestions(page).nth(1).click();
  await openSuggestions(page);
  await captureScreen(page, 'suggestions-results');

  await getSuggestions(page).first().click();
  await captureScreen(page, 'suggestions-replace');
});

test('a failed request, and Support', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, []);
  await openSuggestions(page);
  await submitNote(page, `${NOTE} [fail]`);
  await expect(page.getByText('Suggestions unavailable')).toBeVisible();
  await captureScreen(page, 'suggestions-failed');

  await page.getByRole('button', { name: 'Need support?' }).click();
  await captureScreen(page, 'suggestions-support');
});
