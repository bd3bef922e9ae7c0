import { limits } from '../../src/services/api/limits.generated';
import { captureScreen, captureTallSheet, captureWithText } from '../support/captureScreen';
import { startEntry } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { holdRoute } from '../support/routes';
import { fillToLimit } from '../support/sampleText';
import { getSuggestions, openSuggestions, submitNote } from '../support/suggestions';
import { setOffline } from '../support/switches';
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
  await captureTallSheet(page, 'suggestions-failed', () => openSuggestions(page));

  await page.getByRole('button', { name: 'Need support?' }).click();
  await captureScreen(page, 'suggestions-support');
});

test('a note over the limit, and offline', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, []);
  await openSuggestions(page);
  await submitNote(page, `${fillToLimit(limits.noteText)} And more.`);
  await captureWithText(page, 'suggestions-too-long', 'over the limit');

  await page.getByRole('textbox', { name: 'A note about your day' }).clear();
  await setOffline(page, true);
  await expect(page.getByText('Finish a sentence')).toBeVisible();
  await captureTallSheet(page, 'suggestions-offline', () => openSuggestions(page));
});

test('an exhausted quota', async ({ openApp }) => {
  const user = await createUser();
  for (let requestCount = 0; requestCount < 10; requestCount++) {
    await user.api.post('/ai/suggest', { note: NOTE });
  }
  const page = await openApp(user);
  await startEntry(page, []);
  await openSuggestions(page);
  await expect(page.getByText('0 left today')).toBeVisible();
  await captureTallSheet(page, 'suggestions-quota', () => openSuggestions(page));
});
