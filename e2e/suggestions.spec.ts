import { startEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { getSuggestions, openSuggestions, submitNote } from './support/suggestions';
import { setOffline } from './support/switches';
import { createUser } from './support/users';

test('a note gives three suggestions, and one fills the first empty item', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills']);
  await openSuggestions(page);

  await submitNote(page, 'Long day of meetings');
  await expect(getSuggestions(page)).toHaveCount(3);
  await expect(page.getByText('9 left today')).toBeVisible();
  await page.getByRole('button', { name: 'A quiet moment to catch my breath.' }).click();

  await expect(page.getByRole('textbox', { name: 'Gratitude 2' })).toHaveValue(
    'A quiet moment to catch my breath.',
  );
});

test("a model outage shows an error and keeps the entry's text", async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills']);
  await openSuggestions(page);

  await submitNote(page, 'Long day of meetings [fail]');

  await expect(page.getByText('Suggestions unavailable, try again.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Gratitude 1' })).toHaveValue(
    'Frost on the hills',
  );
});

test('Support opens offline and returns to the entry', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills']);
  await setOffline(page, true);
  await openSuggestions(page);

  await page.getByRole('button', { name: 'Need support?' }).click();
  await expect(page.getByText('Call or text 988')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('textbox', { name: 'Gratitude 1' })).toHaveValue(
    'Frost on the hills',
  );
});

test('after a writing prompt, typing finishes its sentence', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills']);
  await setOffline(page, true);
  await openSuggestions(page);
  const input = page.getByRole('textbox', { name: 'Gratitude 2' });

  await page.getByRole('group', { name: 'Writing prompts' }).getByRole('button').first().click();
  await expect(input).toBeFocused();
  await page.keyboard.type('Ana');

  await expect(input).toHaveValue(/\w Ana$/);
});
