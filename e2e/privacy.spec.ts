import type { Entry } from '../src/services/api/generated';
import { getPastDate, saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';
import {
  addComment,
  createFollower,
  getButton,
  getVisibleText,
  openFeed,
  openProfile,
  openUserProfile,
} from './support/social';
import { setOffline } from './support/switches';
import { createUser, type TestUser } from './support/users';

const ITEM = 'Soup that lasted two days';

function changeVisibility(author: TestUser, entry: Entry, visibility: Entry['visibility']) {
  return saveEntry(author, { items: entry.items, baseRevision: entry.revision, visibility });
}

test('a stranger sees and counts only the public entries of a profile', async ({ openApp }) => {
  const author = await createUser();
  for (const [index, visibility] of (['public', 'followers', 'private'] as const).entries()) {
    await saveEntry(author, { date: getPastDate(index), items: [`For ${visibility}`], visibility });
  }
  const page = await openApp(await createUser());

  await openUserProfile(page, author);

  await expect(page.getByText(/^For /)).toHaveText(['For public']);
  await expect(page.getByLabel('Entry: 1')).toBeVisible();
});

test('a post that became private is gone once opened, also after an offline start', async ({
  openApp,
}) => {
  const author = await createUser();
  const entry = await saveEntry(author, { items: [ITEM] });
  const page = await openApp(await createFollower(author));
  await openFeed(page);
  await expect(page.getByText(ITEM)).toBeVisible();
  await changeVisibility(author, entry, 'private');

  await page.getByText(ITEM).click();

  await expect(page.getByText("This isn't available")).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await openFeed(page);
  await expect(page.getByText('Good things are better shared')).toBeVisible();
});

test("making a post public does not show its followers' comments", async ({ openApp }) => {
  const author = await createUser();
  const entry = await saveEntry(author, { items: [ITEM], visibility: 'followers' });
  await addComment(await createFollower(author), entry, 'Between us');
  await changeVisibility(author, entry, 'public');
  const page = await openApp(await createUser());
  await openUserProfile(page, author);

  await page.getByText(ITEM).click();

  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect(getButton(page, '0 comments')).toBeVisible();
});

test("a blocked user's like and comment leave another author's post", async ({ openApp }) => {
  const author = await createUser();
  const entry = await saveEntry(author, { items: [ITEM] });
  const commenter = await createUser({ displayName: 'Sam Lee' });
  await commenter.api.put(`/entries/${entry.id}/like`);
  await addComment(commenter, entry, 'Too salty');
  const page = await openApp(await createFollower(author));
  await openFeed(page);
  await page.getByText(ITEM).click();

  await getButton(page, "Options for Sam Lee's comment").click();
  await getButton(page, `Block @${commenter.handle}`).click();
  await getButton(page, 'Block').click();

  await expect(getVisibleText(page, 'No comments yet')).toBeVisible();
  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
});

test('going public approves the waiting requests', async ({ openApp }) => {
  const user = await createUser({ isPrivate: true });
  await createFollower(user);
  const page = await openApp(user);
  await openSettings(page);

  await page.getByRole('switch', { name: 'Private account' }).click();
  await getButton(page, 'Go public').click();

  await expect(page.getByRole('switch', { name: 'Private account' })).not.toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Follower: 1')).toBeVisible();
});

test('with follow notifications off, a request still shows on Profile', async ({ openApp }) => {
  const user = await createUser({ isPrivate: true });
  await user.api.patch('/me/notification-prefs', { follow: false });
  const page = await openApp(user);
  await expect(getButton(page, 'Notifications')).toBeVisible();
  await createFollower(user);

  await openProfile(page);

  await expect(getButton(page, 'Follow requests, 1 waiting')).toBeVisible();
});
