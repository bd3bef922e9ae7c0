import { readFile } from 'node:fs/promises';

import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('an entry is shared as a PNG image', async ({ openApp }, testInfo) => {
  const user = await createUser();
  await saveEntry(user, { visibility: 'private' });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Share as image' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share image' }).click(),
  ]);

  const imagePath = testInfo.outputPath('entry.png');
  await download.saveAs(imagePath);
  const bytes = await readFile(imagePath);
  expect(bytes.subarray(1, 4).toString()).toBe('PNG');
});
