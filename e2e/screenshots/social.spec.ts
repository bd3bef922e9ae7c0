import { captureScreen, captureWithText } from '../support/captureScreen';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import {
  createLongestHandle,
  LONGEST_BIO,
  LONGEST_COMMENT,
  LONGEST_COMMUNITY_NAME,
  LONGEST_DISPLAY_NAME,
  LONGEST_ITEMS,
} from '../support/sampleText';
import { openSettings } from '../support/settings';
import {
  addComment,
  createFollower,
  followUser,
  getButton,
  openFeed,
  openUserProfile,
} from '../support/social';
import { setOffline } from '../support/switches';
import { createHandle, createUser } from '../support/users';

test.slow();

const ITEMS = [
  'My daughter rode her bike alone',
  'A neighbor cleared our steps',
  'This sky on the way home',
];

async function createFriends() {
  const daniel = await createUser({ displayName: 'Daniel Okafor', handle: createHandle('dan') });
  const grace = await createFollower(daniel, {
    displayName: 'Grace Lee',
    handle: createHandle('grace'),
  });
  await followUser(daniel, grace);
  await daniel.api.patch('/me', { bio: 'Walks, soup and small wins.' });
  await saveEntry(daniel, { date: getPastDate(3), visibility: 'private' });
  await saveEntry(daniel, {
    date: getPastDate(2),
    emotion: 'calm',
    visibility: 'followers',
    items: ['Good news from the clinic'],
  });
  await saveEntry(daniel, {
    date: getPastDate(1),
    emotion: 'tired',
    items: ['Someone left tea in the break room with my name on it', 'The night shift is over'],
  });
  const photo = await uploadPhoto(daniel);
  const entry = await saveEntry(daniel, { items: ITEMS, emotion: 'joyful', mediaIds: [photo.id] });
  await grace.api.put(`/entries/${entry.id}/like`);
  await addComment(grace, entry, 'No training wheels already? Give her a high five from me.');
  await addComment(daniel, entry, 'Delivered!');
  return { daniel, grace };
}

function createLongestUser() {
  return createUser({ displayName: LONGEST_DISPLAY_NAME, handle: createLongestHandle() });
}

test('Feed and post', async ({ openApp }) => {
  const { daniel, grace } = await createFriends();
  const page = await openApp(grace);
  await openFeed(page);
  await captureWithText(page, 'feed', ITEMS[0]);
  await page.getByText(ITEMS[0]).click();
  await captureWithText(page, 'post', 'Delivered!');
  await getButton(page, 'See who liked').click();
  await captureWithText(page, 'post-likers', grace.handle);

  await saveEntry(daniel, { date: getPastDate(4) });
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureWithText(page, 'feed-new-posts', 'New posts');
  await setOffline(page, true);
  await captureWithText(page, 'feed-offline', 'Offline.');
  await page.getByText(ITEMS[0]).click();
  await captureWithText(page, 'post-offline', 'Delivered!');
});

test('Feed without posts', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const stopFailing = await failRoute(page, 'GET /feed');
  const releaseRequests = await holdRoute(page, 'GET /feed');
  await openFeed(page);
  await captureScreen(page, 'feed-loading');
  releaseRequests();
  await captureWithText(page, 'feed-error', "We couldn't load this");
  stopFailing();
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'feed-empty', 'Good things are better shared');
});

test('Post failures', async ({ openApp }) => {
  const page = await openApp((await createFriends()).grace);
  await openFeed(page);
  await page.getByText('The night shift is over').click();
  await failRoute(page, 'POST /entries/*/comments');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Sleep well!');
  await getButton(page, 'Send').click();
  await captureWithText(page, 'post-comment-error', 'Something went wrong');
  await getButton(page, 'Post options').click();
  await captureWithText(page, 'post-menu', 'Report');
  await getButton(page, /^Block @/).click();
  await captureWithText(page, 'post-block', 'Block Daniel Okafor?');
  await getButton(page, 'Block').click();
  await captureWithText(page, 'post-missing', "This isn't available");
});

test('Longest content', async ({ openApp }) => {
  const author = await createLongestUser();
  await author.api.patch('/me', { bio: LONGEST_BIO });
  const entry = await saveEntry(author, { items: LONGEST_ITEMS, emotion: 'grateful' });
  await addComment(author, entry, LONGEST_COMMENT);
  const page = await openApp(await createFollower(author));
  const popularEntry = { ...entry, likeCount: 9876, commentCount: 1234 };
  await page.route('**/api/feed*', route => route.fulfill({ json: { results: [popularEntry] } }));
  await openFeed(page);
  await captureWithText(page, 'feed-longest', '9,876');
  await getButton(page, '1,234 comments').click();
  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await page.mouse.wheel(0, 5000);
  await captureWithText(page, 'post-longest', 'Author');
  await getButton(page, /'s profile$/).click();
  await captureWithText(page, 'user-profile-longest', '+2 more');
});

test('Own profile', async ({ openApp }) => {
  const { daniel } = await createFriends();
  await followUser(await createLongestUser(), daniel);
  const page = await openApp(daniel);
  const releaseRequests = await holdRoute(page, 'GET /users/*/entries');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile-loading');
  releaseRequests();
  await captureWithText(page, 'profile', 'Good news from the clinic');
  await getButton(page, 'Followers: 2').click();
  await captureWithText(page, 'profile-followers', 'Remove');
});

test('New account', async ({ openApp }) => {
  const page = await openApp(await createUser({ isPrivate: true }));
  await getButton(page, 'Notifications').click();
  await captureWithText(page, 'notifications-empty', 'All quiet for now');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureWithText(page, 'profile-empty', 'Good things gather here');
  await getButton(page, 'Following: 0').click();
  await captureWithText(page, 'profile-following-empty', 'Not following anyone yet');
});

test('Other profiles', async ({ openApp }) => {
  const { daniel, grace } = await createFriends();
  const rosa = await createUser({
    displayName: 'Rosa Diaz',
    handle: createHandle('rosa'),
    isPrivate: true,
  });
  await rosa.api.patch('/me', { bio: 'Gardener. Grandmother of four.' });
  await followUser(grace, rosa);
  const page = await openApp(grace);
  const releaseRequests = await holdRoute(page, 'GET /users/*');
  await openUserProfile(page, daniel);
  await captureScreen(page, 'user-profile-loading');
  releaseRequests();
  await captureWithText(page, 'user-profile', 'Good news from the clinic');
  await openUserProfile(page, rosa);
  await captureWithText(page, 'user-profile-locked', 'This account is private');
});

test('Search', async ({ openApp }) => {
  const user = await createUser();
  const leader = await createUser({ displayName: 'Wendy Morningside' });
  await followUser(user, leader);
  await createUser({ displayName: 'Tom Morning', isPrivate: true });
  const cover = await uploadPhoto(leader);
  await leader.api.post('/communities', {
    name: LONGEST_COMMUNITY_NAME,
    description: '',
    joinMode: 'approval',
    coverMediaId: cover.id,
  });
  await user.api.post('/communities', {
    name: 'Morning Walkers',
    description: '',
    joinMode: 'open',
  });
  const page = await openApp(user);
  await openFeed(page);
  await getButton(page, 'Find people').click();
  await captureWithText(page, 'search', 'Find your people');
  await page.getByRole('searchbox').fill('morning');
  await captureWithText(page, 'search-people', 'Tom Morning');
  await page.getByRole('radio', { name: 'Communities' }).click();
  await captureWithText(page, 'search-communities', 'Morning Walkers');
  await page.getByRole('searchbox').fill('xylophones');
  await captureWithText(page, 'search-empty', 'No community by that name');
});

test('Notifications and privacy', async ({ openApp }) => {
  const { daniel } = await createFriends();
  await daniel.api.patch('/me', { isPrivate: true });
  await followUser(await createLongestUser(), daniel);
  await createFollower(daniel, { displayName: 'Omar Haddad' });
  await daniel.api.put(`/users/${(await createUser()).id}/block`);
  const page = await openApp(daniel);
  await getButton(page, /^Notifications/).click();
  await captureWithText(page, 'notifications', 'liked your entry');
  await getButton(page, /^Follow requests/).click();
  await captureWithText(page, 'follow-requests', 'Approve');
  await openSettings(page);
  await page.getByRole('switch', { name: 'Likes' }).click();
  await captureScreen(page, 'settings-notifications');
  await page.getByRole('switch', { name: 'Private account' }).click();
  await captureWithText(page, 'settings-go-public', 'Make your account public?');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Blocked users').click();
  await captureWithText(page, 'blocked-users', 'Unblock');
});

test('Announcement', async ({ openApp }) => {
  // Only the operator's command creates announcements, so both responses are stubbed.
  const announcement = {
    id: 'announcement-1',
    title: 'You can now export your whole journal',
    body: 'Your entries, photos and videos belong to you.\n\nOpen Settings and choose Export my journal to get all of them in one file.',
    createdAt: `${getPastDate(3)}T12:00:00Z`,
  };
  const { id, title: summary, createdAt } = announcement;
  const notification = {
    id: 'notification-1',
    type: 'news',
    action: 'announced',
    targetId: id,
    summary,
    createdAt,
  };
  const page = await openApp(await createUser());
  await page.route('**/api/notifications?*', route =>
    route.fulfill({ json: { results: [notification] } }),
  );
  await page.route('**/api/announcements/*', route => route.fulfill({ json: announcement }));
  await getButton(page, 'Notifications').click();
  await captureWithText(page, 'notifications-news', summary);
  await page.getByText(summary).click();
  await captureWithText(page, 'announcement', 'From Threefold');
});
