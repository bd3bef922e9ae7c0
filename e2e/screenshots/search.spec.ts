import { captureLoadStates } from '../support/captureLoadStates';
import { captureWithText } from '../support/captureScreen';
import { createCommunity } from '../support/communities';
import { test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { LONGEST_BIO, LONGEST_COMMUNITY_NAME } from '../support/sampleText';
import { followUser, getButton, openFeed } from '../support/social';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test.slow();

test('Search', async ({ openApp }) => {
  const user = await createUser();
  const leader = await createUser({ displayName: 'Wendy Morningside' });
  await followUser(user, leader);
  await followUser(user, await createUser({ displayName: 'Tom Morning', isPrivate: true }));
  await createUser({ displayName: 'Ada Morningstar' });
  const cover = await uploadPhoto(leader);
  await createCommunity(leader, { name: LONGEST_COMMUNITY_NAME, coverMediaId: cover.id });
  await createCommunity(user, { name: 'Morning Walkers', joinMode: 'open' });
  const page = await openApp(user);
  const input = page.getByRole('searchbox');
  await openFeed(page);
  await getButton(page, 'Find people').click();
  await captureWithText(page, 'search', 'Find your people');

  await captureLoadStates(page, 'search', 'GET /users', () => input.fill('morning'));
  await captureWithText(page, 'search-people', 'Tom Morning');
  await page.getByRole('radio', { name: 'Communities' }).click();
  await captureWithText(page, 'search-communities', 'Morning Walkers');
  await input.fill('xylophones');
  await captureWithText(page, 'search-empty', 'No community by that name');
  await input.fill(LONGEST_BIO);
  await captureWithText(page, 'search-over-limit', 'Find a community');
  await setOffline(page, true);
  await input.fill('choir');
  await captureWithText(page, 'search-offline', 'Retry');
});
