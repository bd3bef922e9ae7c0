import { captureLoadStates } from '../support/captureLoadStates';
import { captureScreen, captureToast, captureWithText } from '../support/captureScreen';
import { getPastDate, saveEntry } from '../support/entries';
import { test } from '../support/fixtures';
import { stubRoute } from '../support/routes';
import { LONGEST_ITEMS, MULTILINGUAL_ITEMS } from '../support/sampleText';
import {
  createFollower,
  followUser,
  getButton,
  openProfile,
  openUserProfile,
} from '../support/social';
import { setOffline } from '../support/switches';
import { createHandle, createUser, type TestUser } from '../support/users';
import { createFriends, createLongestUser } from './socialData';

test.slow();

const LARGE_COUNTS = { entryCount: 1826, followerCount: 9876, followingCount: 1234 };

async function createLongestAuthor(): Promise<TestUser> {
  const author = await createLongestUser();
  await saveEntry(author, { items: LONGEST_ITEMS, emotion: 'grateful' });
  for (const [index, item] of MULTILINGUAL_ITEMS.entries()) {
    await saveEntry(author, { date: getPastDate(index * 100 + 1), items: [item] });
  }
  return author;
}

async function buildPopularProfile(viewer: TestUser, user: TestUser): Promise<object> {
  return { ...(await viewer.api.get<object>(`/users/${user.id}`)), ...LARGE_COUNTS };
}

test('Own profile', async ({ openApp }) => {
  const page = await openApp((await createFriends()).daniel);
  await captureLoadStates(page, 'profile', 'GET /users/*/entries', () => openProfile(page));
  await captureWithText(page, 'profile', 'Good news from the clinic');
});

test('Own private profile, without entries and with a follow request', async ({ openApp }) => {
  const user = await createUser({ isPrivate: true });
  await createFollower(user);
  const page = await openApp(user);
  await openProfile(page);
  await captureWithText(page, 'profile-empty', 'Good things gather here');
});

test('Own profile, with the longest content', async ({ openApp }) => {
  const user = await createLongestAuthor();
  const page = await openApp(user);
  await stubRoute(page, 'GET /users/*', await buildPopularProfile(user, user));
  await openProfile(page);
  await page.getByText('+2 more').waitFor();
  await captureScreen(page, 'profile-longest-entries', page.getByText('+2 more'));
  await openProfile(page);
  await setOffline(page, true);
  await captureWithText(page, 'profile-longest-offline', 'Offline.');
});

test("A friend's profile", async ({ openApp }) => {
  const { daniel, grace } = await createFriends();
  const page = await openApp(grace);
  await captureLoadStates(page, 'user-profile', 'GET /users/*', () =>
    openUserProfile(page, daniel),
  );
  await captureWithText(page, 'user-profile', 'Good news from the clinic');
  await getButton(page, 'Profile options').click();
  await captureWithText(page, 'user-profile-menu', 'Remove follower');
  await getButton(page, 'Cancel').click();
  await setOffline(page, true);
  await captureWithText(page, 'user-profile-offline', 'Offline.');
  await daniel.api.put(`/users/${grace.id}/block`);
  await setOffline(page, false);
  await captureWithText(page, 'user-profile-missing', "This isn't available");
});

test("A follower's profile without entries", async ({ openApp }) => {
  const user = await createUser();
  const follower = await createFollower(user, { displayName: 'Omar Haddad' });
  const page = await openApp(user);
  await openUserProfile(page, follower);
  await captureWithText(page, 'user-profile-empty', 'Nothing shared yet');
});

test("Another user's profile, with the longest content", async ({ openApp }) => {
  const author = await createLongestAuthor();
  const viewer = await createUser();
  const page = await openApp(viewer);
  await stubRoute(page, 'GET /users/*', await buildPopularProfile(viewer, author));
  await openUserProfile(page, author);
  await captureWithText(page, 'user-profile-longest', '9,876');
  await getButton(page, 'Profile options').click();
  await getButton(page, /^Block @/).click();
  await captureWithText(page, 'user-profile-block-longest', "We won't tell them.");
  await captureToast(page, 'user-profile-blocked', () => getButton(page, 'Block').click());
});

test('A locked profile', async ({ openApp }) => {
  const handle = createHandle('rosa');
  const rosa = await createUser({ displayName: 'Rosa Diaz', handle, isPrivate: true });
  await rosa.api.patch('/me', { bio: 'Gardener. Grandmother of four.' });
  await followUser(rosa, await createUser());
  const viewer = await createUser();
  const page = await openApp(viewer);
  await openUserProfile(page, rosa);
  await captureWithText(page, 'user-profile-locked', 'Ask to follow');

  await followUser(viewer, rosa);
  await stubRoute(page, 'GET /users/*', await buildPopularProfile(viewer, rosa));
  await getButton(page, 'Follow Rosa Diaz').click();
  await page.getByText('9,876').waitFor();
  await captureScreen(page, 'user-profile-requested', page.getByText('9,876'));
});
