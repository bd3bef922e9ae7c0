import { getPastDate, saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('"cafe" finds and highlights "Café", and the result opens its entry', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, { date: getPastDate(90), items: ['Café with Ana'], visibility: 'private' });
  await saveEntry(user, { date: getPastDate(2), items: ['A long nap'] });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Search your journal' }).click();

  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByTestId('search-match')).toHaveText(['Café']);
  await expect(page.getByText('A long nap')).toBeHidden();
  await page.getByRole('button', { name: 'Café with Ana' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await expect(page.getByRole('textbox', { name: 'Gratitude 1' })).toHaveValue('Café with Ana');
});
