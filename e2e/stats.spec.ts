import { getPastDate, saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

async function createUserWithEntries(items: string[]) {
  const user = await createUser();
  for (const [dayCount, item] of items.entries()) {
    await saveEntry(user, { date: getPastDate(dayCount), items: [item], emotion: 'calm' });
  }
  return user;
}

test('with two entries, Stats shows the empty state instead of charts', async ({ openApp }) => {
  const page = await openApp(await createUserWithEntries(['Coffee', 'Rain']));

  await page.getByRole('button', { name: 'Stats' }).click();

  await expect(page.getByText('Your patterns will show here')).toBeVisible();
  await expect(page.getByText('Entries per week')).toBeHidden();
});

test('with three entries, Stats shows bars, moods and top words', async ({ openApp }) => {
  const page = await openApp(await createUserWithEntries(['Coffee', 'The coffee', 'COFFEE']));

  await page.getByRole('button', { name: 'Stats' }).click();

  await expect(page.getByText('Entries per week')).toBeVisible();
  await expect(page.getByLabel('Calm: 100%, 3 entries')).toBeVisible();
  await expect(page.getByLabel('coffee, 3 times')).toBeVisible();
});
