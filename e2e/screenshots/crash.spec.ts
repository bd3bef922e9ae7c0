import { captureWithText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openFeed } from '../support/social';
import { createUser } from '../support/users';

test('the crash screen', async ({ openApp }) => {
  const page = await openApp(await createUser());
  // Rendering a post without an author throws.
  await page.route('**/api/feed*', route => route.fulfill({ json: { results: [{ id: '1' }] } }));
  await openFeed(page);
  await captureWithText(page, 'crash', 'Threefold ran into a problem');
});
