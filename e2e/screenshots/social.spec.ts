import { captureLoadStates } from '../support/captureLoadStates';
import { captureScreen, captureToast, captureWithText } from '../support/captureScreen';
import { createCommunity } from '../support/communities';
import { getPastDate, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { failRoute, stubRoute } from '../support/routes';
import {
  LONGEST_COMMENT,
  LONGEST_COMMUNITY_NAME,
  LONGEST_ITEMS,
  MULTILINGUAL_ITEMS,
} from '../support/sampleText';
import {
  addComment,
  createFollower,
  getButton,
  openFeed,
  openProfile,
  openUserProfile,
} from '../support/social';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';
import { createFriends, createLongestUser, createVariedUsers, ITEMS } from './socialData';

test.slow();

const LARGE_COUNTS = { likeCount: 9876, commentCount: 1234 };

test('Feed and post', async ({ openApp }) => {
  const { daniel, grace } = await createFriends();
  const page = await openApp(grace);
  await openFeed(page);
  await captureWithText(page, 'feed', ITEMS[0]);
  await captureScreen(page, 'feed-end', getButton(page, 'Find more people'));
  await page.getByText(ITEMS[0]).click();
  await captureWithText(page, 'post', 'Delivered!');

  await saveEntry(daniel, { date: getPastDate(4) });
  await getButton(page, 'Back').click();
  await openFeed(page);
  await captureWithText(page, 'feed-new-posts', 'New posts');
  await failRoute(page, 'PUT /entries/*/like');
  await captureToast(page, 'feed-like-failed', () =>
    getButton(page, 'Like, 0 likes').first().dispatchEvent('click'),
  );
  await setOffline(page, true);
  await captureWithText(page, 'feed-offline', 'Offline.');
  await page.getByText(ITEMS[0]).click();
  await captureWithText(page, 'post-offline', 'Delivered!');
});

test('Feed without posts', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await captureLoadStates(page, 'feed', 'GET /feed', () => openFeed(page));
  await captureWithText(page, 'feed-empty', 'Good things are better shared');
});

test('Feed whose next page fails, with tab badges', async ({ openApp }) => {
  const author = await createUser({ displayName: 'Daniel Okafor' });
  const entry = await saveEntry(author, { items: ITEMS });
  const page = await openApp(await createFollower(author), {
    beforeStart: newPage =>
      stubRoute(newPage, 'GET /me/badges', {
        unreadNotificationCount: 100,
        followRequestCount: 0,
        unreadConversationMessageCount: 3,
        unreadCommunityMessageCount: 100,
      }),
  });
  await failRoute(page, 'GET /feed');
  const firstPage = { results: [entry], nextCursor: 'next' };
  await page.route(/\/api\/feed\?cursor=$/, route => route.fulfill({ json: firstPage }));
  await openFeed(page);
  await captureWithText(page, 'feed-next-page-error', "We couldn't load more.");
});

test('Post that opens from a notification', async ({ openApp }) => {
  const author = await createUser({ displayName: 'Daniel Okafor' });
  const entry = await saveEntry(author, { date: getPastDate(90), items: ITEMS });
  await addComment(await createUser({ displayName: 'Grace Lee' }), entry, 'I remember this day!');
  // Without a cached copy, the post has to load.
  const page = await openApp(author, {
    beforeStart: newPage => stubRoute(newPage, 'GET /me/entries', { results: [] }),
  });
  await getButton(page, /^Notifications/).click();
  await captureLoadStates(page, 'post', 'GET /entries/*', () =>
    page.getByText('commented').click(),
  );
  await getButton(page, 'Post options').click();
  await captureWithText(page, 'post-own-menu', 'Share as image');
  await getButton(page, 'Cancel').click();
  await getButton(page, "Options for Grace Lee's comment").click();
  await captureWithText(page, 'post-comment-menu', 'Delete comment');
  await getButton(page, 'Delete comment').click();
  await captureWithText(page, 'post-comment-delete', 'Delete this comment?');
});

test('Comments that fail to load', async ({ openApp }) => {
  const author = await createUser({ displayName: 'Daniel Okafor' });
  await addComment(author, await saveEntry(author), 'And a slow breakfast.');
  const page = await openApp(await createFollower(author));
  await openFeed(page);
  await captureLoadStates(page, 'post-comments', 'GET /entries/*/comments', () =>
    getButton(page, '1 comment').click(),
  );
});

test('Post failures', async ({ openApp }) => {
  const page = await openApp((await createFriends()).grace);
  await openFeed(page);
  await page.getByText('The night shift is over').click();
  await captureWithText(page, 'post-comments-empty', 'No comments yet');
  const input = page.getByRole('textbox', { name: 'Comment' });
  await input.fill(`${LONGEST_COMMENT} And more.`);
  await captureWithText(page, 'post-comment-over-limit', 'over the limit');
  await failRoute(page, 'POST /entries/*/comments');
  await input.fill('Sleep well!');
  await getButton(page, 'Send').click();
  await captureWithText(page, 'post-comment-failed', 'Something went wrong');
  await input.clear();
  await getButton(page, 'Post options').click();
  await captureWithText(page, 'post-menu', 'Report');
  await getButton(page, /^Block @/).click();
  await captureWithText(page, 'post-block', 'Block Daniel Okafor?');
  await getButton(page, 'Block').click();
  await captureWithText(page, 'post-missing', "This isn't available");
});

test('Private entry', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, { items: ITEMS, emotion: 'calm', visibility: 'private' });
  const page = await openApp(user);
  await openProfile(page);
  await getButton(page, new RegExp(`Private, ${ITEMS[0]}`)).click();
  await captureWithText(page, 'post-private', 'Entry');
});

test('Longest content', async ({ openApp }) => {
  const author = await createLongestUser();
  const entry = await saveEntry(author, { items: LONGEST_ITEMS, emotion: 'grateful' });
  await addComment(author, entry, LONGEST_COMMENT);
  const page = await openApp(await createFollower(author));
  await stubRoute(page, 'GET /feed', { results: [{ ...entry, ...LARGE_COUNTS }] });
  await stubRoute(page, 'GET /entries/*', { ...entry, ...LARGE_COUNTS });
  await openFeed(page);
  await captureWithText(page, 'feed-longest', '9.8K');
  await getButton(page, '1,234 comments').click();
  const heading = page.getByRole('heading', { name: '1,234 comments' });
  await expect(heading).toBeAttached();
  await captureScreen(page, 'post-longest', heading);
});

test('Community post in several scripts', async ({ openApp }) => {
  const [grace, longest, seoyeon, layla, sunny] = await createVariedUsers();
  const name = LONGEST_COMMUNITY_NAME;
  const { id: communityId } = await createCommunity(layla, { name, joinMode: 'open' });
  const entry = await saveEntry(layla, {
    items: MULTILINGUAL_ITEMS,
    emotion: 'hopeful',
    visibility: 'community',
    communityId,
  });
  for (const member of [grace, longest, seoyeon, sunny]) {
    await member.api.put(`/communities/${communityId}/membership`);
  }
  for (const [index, commenter] of [sunny, seoyeon, layla].entries()) {
    await addComment(commenter, entry, MULTILINGUAL_ITEMS[index]);
  }
  const page = await openApp(grace);
  await stubRoute(page, 'GET /entries/*', { ...entry, ...LARGE_COUNTS });
  await openUserProfile(page, layla);
  await getButton(page, /Hopeful/).click();
  await captureWithText(page, 'post-multilingual', 'Author');
});
