import { getPastDate, saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { uploadPhoto } from './support/photos';
import { LONGEST_ITEMS } from './support/sampleText';
import { openSettings } from './support/settings';
import {
  addComment,
  createFollower,
  getButton,
  getVisibleText,
  openFeed,
  openUserProfile,
} from './support/social';
import { setOffline } from './support/switches';
import { createUser } from './support/users';

const ITEM = 'Soup that lasted two days';

async function createFollowedAuthor() {
  const author = await createUser({ displayName: 'Rosa Diaz' });
  const photo = await uploadPhoto(author);
  const entry = await saveEntry(author, { items: [ITEM], mediaIds: [photo.id] });
  const reader = await createFollower(author, { displayName: 'Sam Lee' });
  return { author, entry, reader };
}

test("an approved follow request shows a private account's entries in Feed", async ({
  openApp,
}) => {
  const author = await createUser({ displayName: 'Rosa Diaz', isPrivate: true });
  await saveEntry(author, { items: [ITEM], visibility: 'followers' });
  const readerPage = await openApp(await createUser({ displayName: 'Sam Lee' }));
  const authorPage = await openApp(author);

  await openUserProfile(readerPage, author);
  await expect(readerPage.getByText('This account is private')).toBeVisible();
  await getButton(readerPage, 'Follow Rosa Diaz').click();
  await expect(getButton(readerPage, 'Requested Rosa Diaz')).toBeVisible();
  await expect(readerPage.getByText(ITEM)).toHaveCount(0);

  await getButton(authorPage, 'Notifications, 1 unread').click();
  await getButton(authorPage, 'Follow requests, 1 waiting').click();
  await getButton(authorPage, 'Approve Sam Lee').click();
  await expect(authorPage.getByText('No requests waiting')).toBeVisible();

  await expect(getButton(readerPage, 'Following Rosa Diaz')).toBeVisible();
  await openFeed(readerPage);
  await expect(readerPage.getByTestId('post-card').getByText(ITEM)).toBeVisible();
});

test('with likes turned off, a like causes no push or item, and a later comment does', async ({
  openApp,
}) => {
  const { author, entry, reader } = await createFollowedAuthor();
  await author.api.post('/notifications/read', {});
  const authorPage = await openApp(author);
  const readerPage = await openApp(reader);
  // The development push gateway prints every push that it receives.
  const consoleLines: string[] = [];
  authorPage.on('console', message => consoleLines.push(message.text()));
  await openSettings(authorPage);
  await getButton(authorPage, 'Allow').click();
  await authorPage.getByRole('switch', { name: 'Likes' }).click();
  await expect.poll(() => author.api.get('/me/notification-prefs')).toMatchObject({ like: false });

  await openFeed(readerPage);
  await getButton(readerPage, 'Like, 0 likes').click();
  await expect.poll(() => author.api.get(`/entries/${entry.id}`)).toMatchObject({ likeCount: 1 });
  await addComment(reader, entry, 'Recipe, please');

  await expect(authorPage.getByTestId('system-notification')).toContainText('commented');
  const entryPushes = consoleLines.filter(line => /^\[push\].*your entry/.test(line));
  expect(entryPushes).toEqual([expect.stringContaining('commented')]);
  await openFeed(authorPage);
  await getButton(authorPage, 'Notifications, 1 unread').click();
  await expect(getButton(authorPage, /^Sam Lee commented: “Recipe, please”/)).toBeVisible();
  await expect(authorPage.getByText('liked your entry')).toHaveCount(0);
});

test('a like and a comment on the post also show in Feed', async ({ openApp }) => {
  const page = await openApp((await createFollowedAuthor()).reader);
  await openFeed(page);
  await page.getByText(ITEM).click();

  await page.getByRole('textbox', { name: 'Comment' }).fill('Recipe, please');
  await getButton(page, 'Send').click();
  await getButton(page, 'Like, 0 likes').click();
  await expect(getButton(page, "Options for Sam Lee's comment")).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await expect(getButton(page, '1 comment')).toBeVisible();
});

test("a post's comment button opens it at its comments", async ({ openApp }) => {
  const author = await createUser();
  const entry = await saveEntry(author, { items: LONGEST_ITEMS });
  await addComment(author, entry, 'Recipe, please');
  const page = await openApp(await createFollower(author));
  await openFeed(page);

  await getButton(page, '1 comment').click();

  await expect(page.getByText('Recipe, please')).toBeInViewport();
});

test('a comment on a thread of several pages stays in view once sent', async ({ openApp }) => {
  const { author, entry, reader } = await createFollowedAuthor();
  for (let index = 0; index < 45; index++) {
    await addComment(index % 2 === 0 ? author : reader, entry, `Comment ${index}`);
  }
  const page = await openApp(reader);
  await openFeed(page);
  await page.getByText(ITEM).click();
  await expect(page.getByText('Comment 0')).toBeVisible();

  await page.getByRole('textbox', { name: 'Comment' }).fill('Recipe, please');
  await getButton(page, 'Send').click();

  await expect(page.getByText('Comment 20')).toBeAttached();
  await expect(page.getByText('Recipe, please')).toBeInViewport();
});

test('a block hides the posts, and unblocking restores no follow', async ({ openApp }) => {
  const { author, reader } = await createFollowedAuthor();
  const page = await openApp(reader);
  await openFeed(page);

  await getButton(page, 'Post options').click();
  await getButton(page, `Block @${author.handle}`).click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Good things are better shared')).toBeVisible();

  await openSettings(page);
  await getButton(page, 'Blocked users').click();
  await getButton(page, 'Unblock Rosa Diaz').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await openUserProfile(page, author);
  await expect(getButton(page, 'Follow Rosa Diaz')).toBeVisible();
});

test('a removed follower leaves the list and the count', async ({ openApp }) => {
  const page = await openApp((await createFollowedAuthor()).author);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Follower: 1').click();

  await getButton(page, 'Remove Sam Lee').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No followers yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Followers: 0')).toBeVisible();
});

test('an offline start shows the feed, with likes and comments disabled', async ({ openApp }) => {
  const page = await openApp((await createFollowedAuthor()).reader);
  const photo = page.getByTestId('media-carousel').locator('img');
  await openFeed(page);
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);

  await setOffline(page, true);
  await page.reload();
  await openFeed(page);

  await expect(getVisibleText(page, 'Offline.')).toBeVisible();
  await expect(getButton(page, 'Like, 0 likes')).toBeDisabled();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await page.getByText(ITEM).click();
  await expect(page.getByRole('textbox', { name: 'Comment' })).not.toBeEditable();
});

test('a preference appears on a second open device', async ({ openApp }) => {
  const user = await createUser();
  const firstPage = await openApp(user);
  const secondPage = await openApp(user);
  await openSettings(firstPage);
  await openSettings(secondPage);
  await expect(secondPage.getByRole('switch', { name: 'New followers' })).toBeChecked();

  await firstPage.getByRole('switch', { name: 'New followers' }).click();

  await expect(secondPage.getByRole('switch', { name: 'New followers' })).not.toBeChecked();
});

test('a press on the active tab scrolls its list to the top', async ({ openApp }) => {
  const { author, reader } = await createFollowedAuthor();
  for (const dayCount of [5, 4, 3, 2, 1]) {
    await saveEntry(author, { date: getPastDate(dayCount), items: [`Post ${dayCount}`] });
  }
  const page = await openApp(reader);
  await openFeed(page);
  await page.getByText('Post 1').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText(ITEM)).toBeInViewport();
  await expect(page.getByText('Post 1')).not.toBeInViewport();

  await openFeed(page);

  await expect(page.getByText('Post 1')).toBeInViewport();
});
